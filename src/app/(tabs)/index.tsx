import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { ChildHome } from '@/features/home/components/child-home';
import { GuardianHome } from '@/features/home/components/guardian-home';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

export default function Home(): ReactNode {
  return usePhoneState(selectIsGuardian) ? <GuardianHome /> : <ChildRoute screen={ChildHome} />;
}
