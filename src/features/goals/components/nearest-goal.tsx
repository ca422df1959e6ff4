import type { Child, Goal } from '@pataca/domain';
import type { ReactNode } from 'react';

import { GoalRow } from './goal-row';

const shareOf = ({ savedCents, targetCents }: Goal): number => savedCents / targetCents;

/** For the child's Home: the one goal that is fullest. */
export function NearestGoal({ child }: { child: Child }): ReactNode {
  const [goal] = [...child.goals].sort((one, other) => shareOf(other) - shareOf(one));
  return goal && <GoalRow goal={goal} />;
}
