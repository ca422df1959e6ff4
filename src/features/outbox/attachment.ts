import { uploadIdOf, type Justification } from '@pataca/domain';

import type { Attachment, Attachments } from '@/store/drafts.slice';
import type { FileKind } from '@/store/outbox.slice';

export const NO_ATTACHMENTS: Attachments = { audio: null, photo: null };

/** iOS picks its audio decoder by the extension. */
export function fileNameOf(kind: FileKind, uploadId: string): string {
  return `${uploadId}.${kind === 'audio' ? 'm4a' : 'jpg'}`;
}

/** Changes when the file moves, as it does once a queued one has been sent. */
export function attachmentKey(attachment: Attachment): string {
  return 'uri' in attachment ? attachment.uri : (attachment.keptName ?? attachment.uploadId);
}

export const fileOnServer = (path: string | null, seconds: number | null = null): Attachment | null =>
  path === null ? null : { uploadId: uploadIdOf(path), keptName: null, seconds };

export function attachmentsOf(justification: Justification | null): Attachments {
  if (!justification) return NO_ATTACHMENTS;
  return {
    audio: fileOnServer(justification.audioPath, justification.audioSeconds),
    photo: fileOnServer(justification.photoPath),
  };
}
