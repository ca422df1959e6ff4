import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { PiggyBankScreen } from '@/features/goals/components/piggy-bank-screen';

export default function PiggyBank(): ReactNode {
  return <ChildRoute screen={PiggyBankScreen} />;
}
