import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { ClaimScreen } from '@/features/tasks/components/claim-screen';

export default function Claim(): ReactNode {
  return <ChildRoute screen={ClaimScreen} />;
}
