import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { DataScreen } from '@/features/privacy/components/data-screen';

export default function Data(): ReactNode {
  return <ChildRoute screen={DataScreen} evenIfClosed />;
}
