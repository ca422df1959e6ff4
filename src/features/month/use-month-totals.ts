import type { StatementTotals } from '@pataca/domain';

import { useFetched, type Fetched } from '@/hooks/use-fetched';
import { selectChild } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import type { Month } from './months';

/** Follows the child's revision and not their entries, since saving writes none. */
export function useMonthTotals(childId: string, { from, to }: Month): Fetched<StatementTotals> {
  return useFetched(
    (_dispatch, _getState, { api }) => api.totals({ childId, from, to }),
    `${childId} ${from.getTime()}`,
    usePhoneState((state) => selectChild(state, childId)?.revision),
  );
}
