import type { ReactNode } from 'react';

import { WithdrawAmountScreen } from '@/features/goals/components/goal-amount-screen';
import { GoalRoute } from '@/features/goals/components/goal-route';

export default function Withdraw(): ReactNode {
  return <GoalRoute screen={WithdrawAmountScreen} />;
}
