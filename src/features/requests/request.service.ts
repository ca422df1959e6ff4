import { enqueueCancellation, withdrawItem } from '@/features/outbox/outbox.service';
import { received } from '@/store/family.slice';
import { selectQueuedItem } from '@/store/outbox.slice';
import type { Thunk } from '@/store/phone-store';

import { selectRequests } from './request.selectors';
import { selectShownRequest } from './shown-request';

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

export function loadRequest(id: string): Thunk {
  return async (dispatch, getState, { api }) => {
    if (!selectShownRequest(getState(), id))
      dispatch(received({ requests: [(await api.request(id)).request] }));
  };
}

export function cancelRequest(id: string): Thunk {
  return async (dispatch, getState) => {
    await dispatch(withdrawItem(id));
    const request = selectShownRequest(getState(), id)?.onServer;
    if (request?.status === 'pending' && !selectQueuedItem(getState(), id))
      await dispatch(enqueueCancellation(request));
  };
}
