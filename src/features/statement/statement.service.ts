import { awaitsExplanation, passesFilter, type Entry, type StatementFilter } from '@pataca/domain';
import { createSelector } from '@reduxjs/toolkit';

import { selectEntriesBeingExplained } from '@/features/explanations/explanation.selectors';
import { selectEntries } from '@/store/family.selectors';
import { olderPageReceived, received } from '@/store/family.slice';
import type { Thunk } from '@/store/phone-store';
import type { PhoneState } from '@/store/root-reducer';

/** Undefined until the child's first page has come. */
export function selectCompleteFrom(
  state: PhoneState,
  childId: string,
  filter: StatementFilter,
): number | undefined {
  return state.family.feeds[childId]?.completeFrom[filter];
}

/** Leaves out older entries that came on their own, since the ones between them are not here yet. */
export const selectStatement = createSelector(
  [
    selectEntries,
    selectCompleteFrom,
    (_state: PhoneState, _childId: string, filter: StatementFilter): StatementFilter => filter,
  ],
  (entries, completeFrom = Infinity, filter) =>
    entries.filter(({ sequence, kind }) => sequence >= completeFrom && passesFilter(kind, filter)),
);

/** Gives false when there was no older page. */
export function loadOlderEntries(childId: string, filter: StatementFilter): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { api }) => {
    const before = selectCompleteFrom(getState(), childId, filter);
    if (!before) return false;
    const wanted = { childId, filter, before };
    dispatch(olderPageReceived({ ...wanted, page: await api.statementPage(wanted) }));
    return true;
  };
}

export function loadEntry(id: string): Thunk<Promise<Entry>> {
  return async (dispatch, _getState, { api }) => {
    const { entry } = await api.entry(id);
    dispatch(received({ entries: [entry] }));
    const requestId = entry.transfer?.requestId;
    if (requestId) dispatch(received({ requests: [(await api.request(requestId)).request] }));
    return entry;
  };
}

/** The newest purchase that waits for an explanation, however far back it is. */
export function findUnexplained(childId: string): Thunk<Promise<Entry | undefined>> {
  return async (dispatch, getState) => {
    const alreadyQueued = selectEntriesBeingExplained(getState());
    do {
      const entry = selectEntries(getState(), childId).find(
        (each) => awaitsExplanation(each) && !alreadyQueued.includes(each.id),
      );
      if (entry) return entry;
    } while (await dispatch(loadOlderEntries(childId, 'out')));
    return undefined;
  };
}
