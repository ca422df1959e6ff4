import { uploadPath } from '@pataca/domain';

import { CallFailure, isFinalRefusal, problemOf } from '@/api/problem';
import type { StopWatching } from '@/device/signals.adapter';
import { catchUp } from '@/features/sync/catch-up';
import { selectReachable } from '@/store/connection.slice';
import { received } from '@/store/family.slice';
import {
  itemMarked,
  itemRemoved,
  selectQueue,
  selectQueuedItem,
  sendingChanged,
  type QueuedFile,
  type QueuedItem,
} from '@/store/outbox.slice';
import type { Thunk } from '@/store/phone-store';
import type { PhoneState } from '@/store/root-reducer';

const RETRY_MS = 15_000;

export function removeItem({ id, audio, photo }: QueuedItem): Thunk {
  return async (dispatch, _getState, { phone, save }) => {
    dispatch(itemRemoved(id));
    await save('queue');
    for (const file of [audio, photo]) if (file?.keptName) await phone.files.removeKept(file.keptName);
  };
}

/** Uploads on every try. The server stores an id once, and this covers an upload that it has since deleted. */
function upload(file: QueuedFile | null): Thunk<Promise<string | null>> {
  return async (_dispatch, _getState, { api, phone }) => {
    if (file?.keptName) {
      const part = await phone.files.keptAsFormPart(file.keptName);
      if (!part) throw new CallFailure('unsupported_media');
      await api.upload(file.uploadId, part);
    }
    return file && uploadPath(file.uploadId);
  };
}

function deliver({ id, message, audio, photo }: QueuedItem): Thunk {
  return async (dispatch, getState, { api, save }) => {
    const paths = {
      picture: null,
      audioPath: await dispatch(upload(audio)),
      photoPath: await dispatch(upload(photo)),
    };
    if (!selectQueuedItem(getState(), id)) return;
    dispatch(itemMarked({ id, posted: true }));
    await save('queue');

    if (message.kind === 'explanation') {
      await api.explain({ id, targetType: 'entry', targetId: message.entryId, text: message.text, ...paths });
      // The entry shows the queued copy until the server's has come.
      await dispatch(catchUp());
      return;
    }
    const { request } = await api.ask({
      id,
      amountCents: message.amountCents,
      reason: message.reason,
      ...paths,
    });
    dispatch(received({ requests: [request] }));
  };
}

function cancelIfItArrived({ id }: QueuedItem): Thunk {
  return async (dispatch, _getState, { api }) => {
    try {
      dispatch(received({ requests: [(await api.cancelRequest(id)).request] }));
    } catch (error) {
      if (!isFinalRefusal(problemOf(error))) throw error;
    }
  };
}

function nextToSend(state: PhoneState): QueuedItem | undefined {
  const canSend = state.session.role === 'child' && selectReachable(state);
  return canSend ? selectQueue(state).find(({ refusal }) => refusal === null) : undefined;
}

/** Sends one item at a time, in order. Silence stops the run, and a refusal sets only that item aside. */
export function sendQueue(): Thunk {
  return async (dispatch, getState) => {
    if (getState().outbox.sending || !nextToSend(getState())) return;
    dispatch(sendingChanged(true));
    for (let item = nextToSend(getState()); item; item = nextToSend(getState())) {
      try {
        if (!item.cancelled) await dispatch(deliver(item));
        // Read again, since the child may have cancelled it while it was being sent.
        if (selectQueuedItem(getState(), item.id)?.cancelled) await dispatch(cancelIfItArrived(item));
        await dispatch(removeItem(item));
      } catch (error) {
        const refusal = problemOf(error);
        if (!isFinalRefusal(refusal)) break;
        dispatch(itemMarked({ id: item.id, refusal }));
      }
    }
    dispatch(sendingChanged(false));
  };
}

/** Runs the queue now, on reconnecting, on coming to the foreground and on a timer. */
export function keepSending(): Thunk<StopWatching> {
  return (dispatch, _getState, { phone, listeners }) => {
    const send = (): void => void dispatch(sendQueue());
    send();
    const timer = setInterval(send, RETRY_MS);
    const watchers = [
      phone.signals.onForeground((inFront) => inFront && send()),
      listeners.startListening({
        predicate: (_action, state, before) => selectReachable(state) && !selectReachable(before),
        effect: send,
      }),
    ];
    return () => {
      clearInterval(timer);
      watchers.forEach((stop) => stop());
    };
  };
}
