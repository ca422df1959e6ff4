import type { MoneyRequest } from '@pataca/domain';
import { createSelector } from '@reduxjs/toolkit';

import type { PatacaApi } from '@/api/pataca-api';
import { catchUp } from '@/features/sync/catch-up';
import { received } from '@/store/family.slice';
import { selectQueue } from '@/store/outbox.slice';
import type { Thunk } from '@/store/phone-store';
import type { PhoneState } from '@/store/root-reducer';

export const selectRequests = ({ family }: PhoneState): MoneyRequest[] => family.requests;
export const selectPendingRequests = createSelector(selectRequests, (requests) =>
  requests.filter(({ status }) => status === 'pending'),
);
export const selectAnsweredRequests = createSelector(selectRequests, (requests) =>
  requests.filter(({ status }) => status !== 'pending'),
);

/** Newest first, without those whose copy has already come back from the server. */
export const selectQueuedRequests = createSelector([selectQueue, selectRequests], (queue, requests) =>
  queue
    .filter(({ id, message }) => message.kind === 'request' && !requests.some((request) => request.id === id))
    .reverse(),
);

/** Queued requests count toward the limit too. */
export function selectWaitingCount(state: PhoneState): number {
  return (
    selectPendingRequests(state).length +
    selectQueuedRequests(state).filter(({ cancelled, refusal }) => !cancelled && !refusal).length
  );
}

/** Catches up after a refusal too, since the other side may have got there first. */
function settling(call: (api: PatacaApi) => Promise<{ request: MoneyRequest }>): Thunk {
  return async (dispatch, _getState, { api }) => {
    const { request } = await call(api).finally(() => void dispatch(catchUp()));
    dispatch(received({ requests: [request] }));
  };
}

export const cancelRequest = (id: string): Thunk => settling((api) => api.cancelRequest(id));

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

/** Answers that came since the child last looked at My requests. */
export function selectUnseenAnswerCount({ family }: PhoneState): number {
  const answers = family.requests.filter(({ status }) => status === 'approved' || status === 'declined');
  return answers.filter(
    ({ childId, revision }) => revision > (family.feeds[childId]?.answersSeen ?? Infinity),
  ).length;
}
