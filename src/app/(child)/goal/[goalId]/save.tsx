import type { ReactNode } from 'react';

import { SaveAmountScreen } from '@/features/goals/components/goal-amount-screen';
import { GoalRoute } from '@/features/goals/components/goal-route';

export default function Save(): ReactNode {
  return <GoalRoute screen={SaveAmountScreen} />;
}
