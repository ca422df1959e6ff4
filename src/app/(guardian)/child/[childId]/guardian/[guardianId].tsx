import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { RemovalScreen } from '@/features/guardians/components/removal-screen';

export default function Removal(): ReactNode {
  return <ChildRoute screen={RemovalScreen} evenIfClosed />;
}
