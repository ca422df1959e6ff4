import { MAX_PENDING_REQUESTS } from '@pataca/domain';

import { selectReachable } from '@/store/connection.slice';
import {
  selectQueue,
  selectQueuedItem,
  selectSetback,
  type Lane,
  type QueuedItem,
} from '@/store/outbox.slice';
import type { PhoneState } from '@/store/root-reducer';

export function laneOf({ accepted, posted, audio, photo }: QueuedItem): Lane {
  if (accepted) return 'catchingUp';
  return !posted && (audio?.keptName ?? photo?.keptName) ? 'files' : 'words';
}

export function shareEntry({ message: one }: QueuedItem, { message: other }: QueuedItem): boolean {
  return 'entryId' in one && 'entryId' in other && one.entryId === other.entryId;
}

/** What is said of one purchase goes in order, and a request follows a cancellation that may make room for it. */
function waitsFor(item: QueuedItem, other: QueuedItem, otherIsOlder: boolean): boolean {
  if (other.refusal || other.accepted) return false;
  if (item.message.kind === 'request') return other.cancelled && !item.cancelled;
  return otherIsOlder && shareEntry(item, other);
}

const claimsTask = ({ message }: QueuedItem): boolean =>
  message.kind === 'request' && message.about?.kind === 'task';

/** A task that is done stays done, so one that would be refused as too many waits until another is answered. */
export function selectWaitsForRoom(state: PhoneState, id: string): boolean {
  const item = selectQueuedItem(state, id);
  const isOnItsWay = (each: QueuedItem): boolean =>
    each.posted || state.outbox.sending.some((sent) => sent.id === each.id);
  if (!item || !claimsTask(item) || isOnItsWay(item) || item.refusal) return false;
  const ahead = [
    ...state.family.requests.filter(({ kind, status }) => kind === 'task' && status === 'pending'),
    ...selectQueue(state).filter((each) => claimsTask(each) && isOnItsWay(each)),
  ];
  return new Set(ahead.map((each) => each.id)).size >= MAX_PENDING_REQUESTS;
}

/** The oldest item that can go now. */
export function nextToSend(state: PhoneState): QueuedItem | undefined {
  if (state.session.role !== 'child' || !selectReachable(state)) return undefined;
  return selectQueue(state).find(
    (item, place, queue) =>
      !item.refusal &&
      !selectWaitsForRoom(state, item.id) &&
      !selectSetback(state, item.id)?.restMs &&
      !state.outbox.sending.some(({ id, lane }) => id === item.id || lane === laneOf(item)) &&
      !queue.some((other, otherPlace) => waitsFor(item, other, otherPlace < place)),
  );
}
