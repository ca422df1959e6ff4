import type { MoneyRequest } from '@pataca/domain';

import type { ProblemCode } from '@/api/problem';
import { selectReachable } from '@/store/connection.slice';
import type { Attachments } from '@/store/drafts.slice';
import {
  itemMarked,
  itemQueued,
  itemRemoved,
  restEnded,
  selectQueue,
  selectQueuedItem,
  selectSetback,
  UNSENT,
  type FileKind,
  type QueuedItem,
  type QueuedMessage,
} from '@/store/outbox.slice';
import type { Thunk } from '@/store/phone-store';
import type { PhoneState } from '@/store/root-reducer';

import { NO_ATTACHMENTS } from './attachment';
import { shareEntry } from './queue-order';
import { keepFile, removeFilesOf, removeItem } from './queued-files';
import { sendQueue } from './send-queue';

function add(item: QueuedItem): Thunk {
  return async (dispatch, getState, { save }) => {
    const older = selectQueue(getState());
    dispatch(itemQueued(item));
    await save('queue').catch(async (error: unknown) => {
      dispatch(itemRemoved(item.id));
      await dispatch(removeFilesOf(item));
      throw error;
    });
    // One that the server may have is settled first, or it could arrive late and undo this one.
    for (const each of older)
      if (shareEntry(item, each) && !mayBeOnServer(getState(), each.id)) await dispatch(removeItem(each));
    void dispatch(sendQueue());
  };
}

/** Release 1 left `posted` set on a refused item. */
export function mayBeOnServer(state: PhoneState, id: string): boolean {
  const item = selectQueuedItem(state, id);
  return item !== undefined && item.posted && !item.refusal;
}

/** Gives the item's id once it and its files are stored on the phone. Sending follows by itself. */
export function enqueue(
  childId: string,
  message: QueuedMessage,
  attachments: Attachments = NO_ATTACHMENTS,
): Thunk<Promise<string>> {
  return async (dispatch, _getState, { phone }) => {
    const id = phone.crypto.newId();
    const audio = await dispatch(keepFile('audio', attachments.audio));
    const photo = await dispatch(keepFile('photo', attachments.photo));
    await dispatch(
      add({ ...UNSENT, id, childId, createdAt: new Date().toISOString(), message, audio, photo }),
    );
    return id;
  };
}

/** For a request that the server has. */
export function enqueueCancellation({
  id,
  childId,
  createdAt,
  amountCents,
  reason,
  picture,
}: MoneyRequest): Thunk {
  const message = { kind: 'request', amountCents, reason, picture } as const;
  return add({
    ...UNSENT,
    id,
    childId,
    createdAt,
    message,
    audio: null,
    photo: null,
    posted: true,
    cancelled: true,
  });
}

export function retryItem(id: string): Thunk {
  return (dispatch) => {
    dispatch(itemMarked({ id, refusal: null, refusedFile: null }));
    dispatch(restEnded(id));
    return dispatch(sendQueue());
  };
}

/** A request that the server may already have stays queued, to be cancelled there. */
export function withdrawItem(id: string): Thunk {
  return async (dispatch, getState, { save }) => {
    const item = selectQueuedItem(getState(), id);
    if (!item) return;
    if (!mayBeOnServer(getState(), id)) return dispatch(removeItem(item));
    dispatch(itemMarked({ id, cancelled: item.message.kind === 'request' }));
    await save('queue');
    void dispatch(retryItem(id));
  };
}

/** At each sign-in or pairing: the queue resumes for the child who made it and is wiped for anyone else. */
export function keepQueueOnlyFor(childId: string | null): Thunk {
  return async (dispatch, getState) => {
    for (const item of selectQueue(getState()))
      if (item.childId !== childId) await dispatch(removeItem(item));
  };
}

export interface Trouble {
  problem: ProblemCode;
  file: FileKind | null;
  /** It will not be tried again unless the child asks. */
  refused: boolean;
}

/** What is worth telling the child of an item that has not gone. One stumble isn't, nor is being offline. */
export function selectTrouble(state: PhoneState, id: string | undefined): Trouble | null {
  const item = selectQueuedItem(state, id);
  if (!item || item.accepted) return null;
  if (item.refusal) return { problem: item.refusal, file: item.refusedFile, refused: true };
  const setback = selectSetback(state, item.id);
  const lasting = setback && (setback.tries > 1 || setback.problem === 'rate_limited');
  return lasting && selectReachable(state)
    ? { problem: setback.problem, file: setback.file, refused: false }
    : null;
}
