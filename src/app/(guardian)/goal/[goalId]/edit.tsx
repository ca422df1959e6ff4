import type { ReactNode } from 'react';

import { GoalFormScreen } from '@/features/goals/components/goal-form-screen';
import { GoalRoute } from '@/features/goals/components/goal-route';

export default function EditGoal(): ReactNode {
  return <GoalRoute screen={GoalFormScreen} />;
}
