import type { ProblemCode } from '@/api/problem';

import { selectReachable } from './connection.slice';
import { selectPendingCount } from './family.selectors';
import type { PhoneState } from './root-reducer';

type Measure = (state: PhoneState, childId?: string) => number | boolean | undefined;

/** For each problem that passes by itself, the measures whose rise ends it. */
const REMEDIES: Partial<Record<ProblemCode, Measure[]>> = {
  no_answer: [selectReachable],
  unavailable: [selectReachable],
  internal: [selectReachable],
  too_many_pending: [(state) => -selectPendingCount(state)],
  insufficient_balance: [
    ({ family }) => family.guardian?.balanceCents,
    ({ family }, childId) =>
      family.children
        .filter(({ id }) => id === (childId ?? id))
        .reduce((sum, child) => sum + child.availableCents, 0),
  ],
};

/** Whether this change of state took away the problem's cause, so that its message must go. */
export function isOutlived(
  { problem, childId }: { problem?: ProblemCode; childId?: string },
  before: PhoneState,
  after: PhoneState,
): boolean {
  const remedies = (problem && REMEDIES[problem]) ?? [];
  return remedies.some((measure) => Number(measure(after, childId)) > Number(measure(before, childId)));
}
