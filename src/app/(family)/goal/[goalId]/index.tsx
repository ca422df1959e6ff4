import type { ReactNode } from 'react';

import { GoalRoute } from '@/features/goals/components/goal-route';
import { GuardianGoalScreen } from '@/features/goals/components/guardian-goal-screen';
import { MyGoalScreen } from '@/features/goals/components/my-goal-screen';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

export default function Goal(): ReactNode {
  return <GoalRoute screen={usePhoneState(selectIsGuardian) ? GuardianGoalScreen : MyGoalScreen} />;
}
