import { CallFailure, isFinalRefusal, problemOf } from '@/api/problem';
import type { StopWatching } from '@/device/signals.adapter';
import { catchUp } from '@/features/sync/catch-up';
import { selectReachable } from '@/store/connection.slice';
import {
  FILE_KINDS,
  itemMarked,
  itemSetBack,
  restEnded,
  selectQueue,
  selectQueuedItem,
  selectSetback,
  sendingEnded,
  sendingStarted,
  type QueuedItem,
} from '@/store/outbox.slice';
import type { Thunk } from '@/store/phone-store';

import { cancelOnServer, deliver, UploadFailure } from './deliver';
import { laneOf, nextToSend, shareEntry } from './queue-order';
import { removeItem, removeUnnamedFiles } from './queued-files';

const FIRST_REST_MS = 250;
/** A file costs the family's data at each try. */
const LONGEST_REST_MS = { file: 120_000, words: 15_000 };

function retireAccepted(): Thunk {
  return async (dispatch, getState) => {
    const accepted = selectQueue(getState()).filter((item) => item.accepted);
    if (!(await dispatch(catchUp()))) throw new CallFailure('no_answer');
    for (const item of accepted) await dispatch(removeItem(item));
  };
}

function settle(item: QueuedItem): Thunk {
  return async (dispatch, getState) => {
    const { id, message, accepted, cancelled } = item;
    if (accepted) return dispatch(retireAccepted());
    if (!cancelled) await dispatch(deliver(item));
    if (message.kind !== 'request') return void dispatch(itemMarked({ id, accepted: true }));
    // Read again, since the child may have cancelled it while it was being sent.
    if (selectQueuedItem(getState(), id)?.cancelled) await dispatch(cancelOnServer(id));
    await dispatch(removeItem(item));
  };
}

/** A refusal sets the item aside for the child to mend. Anything else makes it rest, for longer each time. */
function noteFailure(item: QueuedItem, failure: unknown): Thunk {
  return async (dispatch, getState, { phone }) => {
    const { id } = item;
    const error = failure instanceof UploadFailure ? failure.reason : failure;
    const { fields = {}, retryAfterSeconds = 0 } = error instanceof CallFailure ? error : {};
    const file =
      failure instanceof UploadFailure
        ? failure.file
        : (FILE_KINDS.find((kind) => `${kind}Path` in fields) ?? null);
    const problem = problemOf(error);
    const earlier = selectSetback(getState(), id);
    if (problem === 'on_phone' && earlier?.problem !== 'on_phone') phone.reportCrash(error);

    const queue = selectQueue(getState());
    const place = queue.findIndex((each) => each.id === id);
    // It was withdrawn or cancelled meanwhile.
    if (queue[place]?.cancelled !== item.cancelled) return;

    if (isFinalRefusal(problem)) {
      if (queue.slice(place + 1).some((newer) => shareEntry(item, newer))) await dispatch(removeItem(item));
      else dispatch(itemMarked({ id, posted: false, refusal: problem, refusedFile: file }));
      return;
    }
    const tries = (earlier?.tries ?? 0) + 1;
    const backOffMs = Math.min(FIRST_REST_MS * 3 ** (tries - 1), LONGEST_REST_MS[file ? 'file' : 'words']);
    dispatch(
      itemSetBack({ id, problem, file, tries, restMs: Math.max(backOffMs, retryAfterSeconds * 1000) }),
    );
  };
}

/** Resolves once nothing more can be sent for now. */
export function sendQueue(): Thunk {
  return async (dispatch, getState, { phone }) => {
    const item = nextToSend(getState());
    if (!item) return;
    dispatch(sendingStarted({ id: item.id, lane: laneOf(item) }));
    const otherLanes = dispatch(sendQueue());
    await dispatch(settle(item))
      .catch((failure: unknown) => dispatch(noteFailure(item, failure)))
      .catch(phone.reportCrash);
    dispatch(sendingEnded(item.id));
    await Promise.all([otherLanes, dispatch(sendQueue())]);
  };
}

/** Runs the queue now, on reconnecting, on coming to the foreground and whenever an item has rested. */
export function keepSending(): Thunk<StopWatching> {
  return (dispatch, _getState, { phone, listeners }) => {
    function send(restedId?: string): void {
      dispatch(restEnded(restedId));
      void dispatch(sendQueue());
    }
    const stopWatchingForeground = phone.signals.onForeground((inFront) => inFront && send());
    const listening = [
      listeners.startListening({
        predicate: (_action, state, before) => selectReachable(state) && !selectReachable(before),
        effect: () => send(),
      }),
      // An answer may make room for a task.
      listeners.startListening({
        predicate: (_action, { family }, before) => family.requests !== before.family.requests,
        effect: () => dispatch(sendQueue()),
      }),
      listeners.startListening({
        actionCreator: itemSetBack,
        async effect({ payload: { id, restMs } }, { condition }) {
          const endedSooner = await condition((_action, state) => !selectSetback(state, id)?.restMs, restMs);
          if (!endedSooner) send(id);
        },
      }),
    ];
    dispatch(removeUnnamedFiles()).catch(phone.reportCrash);
    send();
    return () => {
      stopWatchingForeground();
      listening.forEach((stop) => stop({ cancelActive: true }));
    };
  };
}
