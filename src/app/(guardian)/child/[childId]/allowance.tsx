import type { ReactNode } from 'react';

import { AllowanceScreen } from '@/features/allowances/components/allowance-screen';
import { ChildRoute } from '@/features/children/components/child-route';

export default function Allowance(): ReactNode {
  return <ChildRoute screen={AllowanceScreen} />;
}
