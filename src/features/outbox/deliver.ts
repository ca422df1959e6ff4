import { uploadPath, type RequestInput } from '@pataca/domain';

import { CallFailure, isFinalRefusal, problemOf } from '@/api/problem';
import { received } from '@/store/family.slice';
import {
  FILE_KINDS,
  itemMarked,
  selectQueuedItem,
  type FileKind,
  type QueuedItem,
} from '@/store/outbox.slice';
import type { Thunk } from '@/store/phone-store';

export class UploadFailure extends Error {
  constructor(
    readonly file: FileKind,
    readonly reason: unknown,
  ) {
    super(`The ${file} was not uploaded.`);
  }
}

/** Uploads on every try. The server stores an id once, and this covers an upload that it has since deleted. */
function upload(item: QueuedItem, kind: FileKind): Thunk {
  return async (_dispatch, _getState, { api, phone }) => {
    const file = item[kind];
    if (!file?.keptName) return;
    try {
      const part = await phone.files.keptAsFormPart(file.keptName);
      if (!part) throw new CallFailure('unsupported_media');
      await api.upload(file.uploadId, part);
    } catch (error) {
      throw new UploadFailure(kind, error);
    }
  };
}

function post({ id, message, audio, photo }: QueuedItem): Thunk {
  return async (dispatch, _getState, { api }) => {
    const paths = {
      audioPath: audio && uploadPath(audio.uploadId),
      photoPath: photo && uploadPath(photo.uploadId),
    };
    if (message.kind === 'request') {
      const { about, ...wish } = message;
      const input = { id, ...wish, ...paths, kind: 'money', ...about } as RequestInput;
      const { request, child } = await api.ask(input);
      // A saving is in no list of requests. It shows in the account that comes with it.
      dispatch(received({ children: child && [child], requests: request.kind === 'save' ? [] : [request] }));
      return;
    }
    const target = { id, targetType: 'entry', targetId: message.entryId } as const;
    if (message.kind === 'removal') await api.removeExplanation(target);
    else await api.explain({ ...target, text: message.text, picture: message.picture, ...paths });
  };
}

/** Resolves once the server has the item, or the child has withdrawn it. */
export function deliver(item: QueuedItem): Thunk {
  return async (dispatch, getState, { save }) => {
    const { id } = item;
    if (item.posted) {
      // If the server has it, its files need not go again.
      try {
        return await dispatch(post(item));
      } catch (error) {
        if (!isFinalRefusal(problemOf(error))) throw error;
        dispatch(itemMarked({ id, posted: false }));
      }
    }
    for (const kind of FILE_KINDS) await dispatch(upload(item, kind));
    const standing = selectQueuedItem(getState(), id);
    if (!standing || standing.cancelled) return;
    dispatch(itemMarked({ id, posted: true }));
    await save('queue');
    await dispatch(post(item));
  };
}

/** Stores the request as the server has it, which may be answered first. One that is not there can no longer arrive. */
export function cancelOnServer(id: string): Thunk {
  return async (dispatch, _getState, { api }) => {
    const reply = await api.cancelRequest(id).catch((error: unknown) => {
      if (problemOf(error) === 'request_decided') return api.request(id);
      if (problemOf(error) !== 'not_found') throw error;
      return null;
    });
    if (reply) dispatch(received({ requests: [reply.request] }));
  };
}
