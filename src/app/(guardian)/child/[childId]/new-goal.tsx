import type { ReactNode } from 'react';

import { ChildRoute } from '@/features/children/components/child-route';
import { GoalFormScreen } from '@/features/goals/components/goal-form-screen';

export default function NewGoal(): ReactNode {
  return <ChildRoute screen={GoalFormScreen} />;
}
