import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { RestrictionsScreen } from '@/features/restrictions/components/restrictions-screen';

export default function Restrictions(): ReactNode {
  return <ChildRoute screen={RestrictionsScreen} />;
}
