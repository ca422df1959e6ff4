import { roomInGoal, type Goal } from '@pataca/domain';

import { selectOwnAccount } from '@/store/family.selectors';
import type { PhoneState } from '@/store/root-reducer';
import { selectIsSeen } from '@/store/seen.slice';

/** Names the news that a goal is reached. With a new target it can be news again. */
export function reachedKey(goal: Goal): string | undefined {
  return roomInGoal(goal) === 0 ? `reached ${goal.id} ${goal.targetCents}` : undefined;
}

export function selectIsNewlyReached(state: PhoneState, goal: Goal): boolean {
  const key = reachedKey(goal);
  return key !== undefined && !selectIsSeen(state, key);
}

export const selectNewlyReachedCount = (state: PhoneState): number =>
  selectOwnAccount(state)?.goals.filter((goal) => selectIsNewlyReached(state, goal)).length ?? 0;
