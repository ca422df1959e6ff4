import type { Attachment } from '@/store/drafts.slice';
import type { FileKind } from '@/store/outbox.slice';
import type { Thunk } from '@/store/phone-store';

import { fileNameOf } from './attachment';

/** Gives an address on the phone from which to show or play the file, downloading it once if need be. */
export function locateAttachment(kind: FileKind, attachment: Attachment): Thunk<Promise<string>> {
  return async (dispatch, getState, { api, phone: { files } }) => {
    if ('uri' in attachment) return attachment.uri;
    const name = fileNameOf(kind, attachment.uploadId);
    const onPhone =
      (attachment.keptName && (await files.keptUri(attachment.keptName))) ?? (await files.downloadUri(name));
    if (onPhone) return onPhone;
    const { erasures } = getState().family;
    const bytes = new Uint8Array(await api.download(attachment.uploadId));
    // It may have been erased while it was on its way.
    return erasures === getState().family.erasures
      ? files.saveDownload(name, bytes)
      : dispatch(locateAttachment(kind, attachment));
  };
}
