import type { MoneyRequest } from '@pataca/domain';
import { createSelector } from '@reduxjs/toolkit';

import { isUnseenAnswer, received } from '@/store/family.slice';
import type { Thunk } from '@/store/phone-store';
import type { PhoneState } from '@/store/root-reducer';

export const selectRequests = ({ family }: PhoneState): MoneyRequest[] => family.requests;
export const selectRequest = (state: PhoneState, id: string | null | undefined): MoneyRequest | undefined =>
  selectRequests(state).find((request) => request.id === id);

export const selectPendingRequests = createSelector(selectRequests, (requests) =>
  requests.filter(({ status }) => status === 'pending'),
);
export const selectAnsweredRequests = createSelector(selectRequests, (requests) =>
  requests.filter(({ status }) => status !== 'pending'),
);

/** Reads on until a page brings something new. Gives where the next page starts, or null after the last. */
export function loadOlderRequests(before?: number): Thunk<Promise<number | null>> {
  return async (dispatch, getState, { api }) => {
    const { requests, nextBefore } = await api.requests({ before });
    const held = selectRequests(getState()).length;
    dispatch(received({ requests }));
    return nextBefore !== null && selectRequests(getState()).length === held
      ? dispatch(loadOlderRequests(nextBefore))
      : nextBefore;
  };
}

export const selectUnseenAnswers = createSelector(
  [selectRequests, ({ family }: PhoneState) => family.feeds],
  (requests, feeds) => requests.filter((request) => isUnseenAnswer(request, feeds[request.childId])),
);
