import type { Attachment } from '@/store/drafts.slice';
import {
  itemRemoved,
  selectQueue,
  type FileKind,
  type QueuedFile,
  type QueuedItem,
} from '@/store/outbox.slice';
import { readUnreadableQueue } from '@/store/persistence';
import type { Thunk } from '@/store/phone-store';

import { fileNameOf } from './attachment';
import { locateAttachment } from './locate-attachment';

function keptNamesOf({ audio, photo }: QueuedItem): string[] {
  return [audio, photo].flatMap((file) => file?.keptName ?? []);
}

/** Each item gets a copy of its own, so that removing one never takes another's file. */
export function keepFile(kind: FileKind, attachment: Attachment | null): Thunk<Promise<QueuedFile | null>> {
  return async (dispatch, _getState, { phone }) => {
    if (attachment === null || ('keptName' in attachment && attachment.keptName === null)) return attachment;
    const uploadId = phone.crypto.newId();
    const keptName = fileNameOf(kind, uploadId);
    await phone.files.keep(keptName, await dispatch(locateAttachment(kind, attachment)));
    return { uploadId, keptName, seconds: attachment.seconds };
  };
}

export function removeFilesOf(item: QueuedItem): Thunk {
  return async (_dispatch, _getState, { phone }) => {
    for (const name of keptNamesOf(item)) await phone.files.removeKept(name).catch(phone.reportCrash);
  };
}

export function removeItem(item: QueuedItem): Thunk {
  return async (dispatch, _getState, { save }) => {
    dispatch(itemRemoved(item.id));
    await save('queue');
    await dispatch(removeFilesOf(item));
  };
}

/** Closing the app between writing a file and writing the queue leaves a file that no item names. */
export function removeUnnamedFiles(): Thunk {
  return async (_dispatch, getState, { phone: { files, storage } }) => {
    const [kept, unreadable] = await Promise.all([files.keptNames(), readUnreadableQueue(storage)]);
    const named = selectQueue(getState()).flatMap(keptNamesOf);
    for (const name of kept)
      if (!named.includes(name) && !unreadable?.includes(name)) await files.removeKept(name);
  };
}
