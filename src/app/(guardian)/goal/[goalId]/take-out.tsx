import type { ReactNode } from 'react';

import { GoalRoute } from '@/features/goals/components/goal-route';
import { TakeOutScreen } from '@/features/goals/components/move-screen';

export default function TakeOut(): ReactNode {
  return <GoalRoute screen={TakeOutScreen} />;
}
