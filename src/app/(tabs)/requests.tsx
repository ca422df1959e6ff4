import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { GuardianRequestsScreen } from '@/features/requests/components/guardian-requests-screen';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

export default function Requests(): ReactNode {
  return usePhoneState(selectIsGuardian) ? <GuardianRequestsScreen /> : <Redirect href="/my-requests" />;
}
