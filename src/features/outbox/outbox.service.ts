import {
  itemMarked,
  itemQueued,
  itemRemoved,
  selectQueue,
  selectQueuedItem,
  type QueuedFile,
  type QueuedMessage,
} from '@/store/outbox.slice';
import type { Thunk } from '@/store/phone-store';

import { fileNameOf, type Attachment, type AttachmentKind, type Attachments } from './attachment';
import { locateAttachment } from './locate-attachment';
import { removeItem, sendQueue } from './send-queue';

/** Each item gets a copy of its own, so that removing one never takes another's file. */
function keepFile(kind: AttachmentKind, attachment: Attachment | null): Thunk<Promise<QueuedFile | null>> {
  return async (dispatch, _getState, { phone }) => {
    if (attachment === null || ('keptName' in attachment && attachment.keptName === null)) return attachment;
    const uploadId = phone.crypto.newId();
    const keptName = fileNameOf(kind, uploadId);
    await phone.files.keep(keptName, await dispatch(locateAttachment(kind, attachment)));
    return { uploadId, keptName, seconds: attachment.seconds };
  };
}

function replaces(newer: QueuedMessage, older: QueuedMessage): boolean {
  return newer.kind === 'explanation' && older.kind === 'explanation' && newer.entryId === older.entryId;
}

/** Resolves once the item and its files are stored on the phone. Sending follows by itself. */
export function enqueue(childId: string, message: QueuedMessage, attachments: Attachments): Thunk {
  return async (dispatch, getState, { phone, save }) => {
    const id = phone.crypto.newId();
    const audio = await dispatch(keepFile('audio', attachments.audio));
    const photo = await dispatch(keepFile('photo', attachments.photo));
    dispatch(
      itemQueued({
        id,
        childId,
        createdAt: new Date().toISOString(),
        message,
        audio,
        photo,
        posted: false,
        cancelled: false,
        refusal: null,
      }),
    );
    await save('queue').catch((error: unknown) => {
      dispatch(itemRemoved(id));
      throw error;
    });
    for (const older of selectQueue(getState()))
      if (older.id !== id && replaces(message, older.message)) await dispatch(removeItem(older));
    void dispatch(sendQueue());
  };
}

export function retryItem(id: string): Thunk {
  return (dispatch) => {
    dispatch(itemMarked({ id, refusal: null }));
    return dispatch(sendQueue());
  };
}

/** A request that the server may already have stays queued, to be cancelled there. */
export function withdrawItem(id: string): Thunk {
  return async (dispatch, getState, { save }) => {
    const item = selectQueuedItem(getState(), id);
    if (!item) return;
    if (!item.posted || item.refusal) return dispatch(removeItem(item));
    dispatch(itemMarked({ id, cancelled: true }));
    await save('queue');
    void dispatch(sendQueue());
  };
}

/** At each sign-in or pairing: the queue resumes for the child who made it and is wiped for anyone else. */
export function keepQueueOnlyFor(childId: string | null): Thunk {
  return async (dispatch, getState) => {
    for (const item of selectQueue(getState()))
      if (item.childId !== childId) await dispatch(removeItem(item));
  };
}
