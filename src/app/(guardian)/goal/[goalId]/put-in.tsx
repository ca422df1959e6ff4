import type { ReactNode } from 'react';

import { GoalRoute } from '@/features/goals/components/goal-route';
import { PutInScreen } from '@/features/goals/components/move-screen';

export default function PutIn(): ReactNode {
  return <GoalRoute screen={PutInScreen} />;
}
