import type { ReactNode } from 'react';

import { AllowancesScreen } from '@/features/allowances/components/allowances-screen';
import { ChildRoute } from '@/features/children/components/child-route';

export default function Allowances(): ReactNode {
  return <ChildRoute screen={AllowancesScreen} />;
}
