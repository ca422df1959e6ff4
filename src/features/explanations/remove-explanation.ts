import type { Entry } from '@pataca/domain';

import { enqueue, mayBeOnServer, withdrawItem } from '@/features/outbox/outbox.service';
import { selectQueue } from '@/store/outbox.slice';
import type { Thunk } from '@/store/phone-store';

import { queuedFor } from './explanation.selectors';

/** One that never left the phone is gone at once. */
export function removeExplanation({ id: entryId, childId, justification }: Entry): Thunk {
  return async (dispatch, getState) => {
    const queued = queuedFor(entryId, selectQueue(getState()));
    if (justification ?? queued.some(({ id }) => mayBeOnServer(getState(), id)))
      await dispatch(enqueue(childId, { kind: 'removal', entryId }));
    else await Promise.all(queued.map(({ id }) => dispatch(withdrawItem(id))));
  };
}
