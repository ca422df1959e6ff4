import { uploadIdOf, type Justification } from '@pataca/domain';

import type { QueuedFile } from '@/store/outbox.slice';

/** A clip or photo that was just made and is still in the cache folder. */
interface FreshFile {
  uri: string;
  seconds: number | null;
}

export type Attachment = FreshFile | QueuedFile;
export type AttachmentKind = 'audio' | 'photo';
export type Attachments = Record<AttachmentKind, Attachment | null>;

export const NO_ATTACHMENTS: Attachments = { audio: null, photo: null };

/** iOS picks its audio decoder by the extension. */
export function fileNameOf(kind: AttachmentKind, uploadId: string): string {
  return `${uploadId}.${kind === 'audio' ? 'm4a' : 'jpg'}`;
}

/** Changes when the file moves, as it does once a queued one has been sent. */
export function attachmentKey(attachment: Attachment): string {
  return 'uri' in attachment ? attachment.uri : (attachment.keptName ?? attachment.uploadId);
}

export function attachmentsOf(justification: Justification | null): Attachments {
  if (!justification) return NO_ATTACHMENTS;
  const onServer = (path: string | null, seconds: number | null): Attachment | null =>
    path === null ? null : { uploadId: uploadIdOf(path), keptName: null, seconds };
  return {
    audio: onServer(justification.audioPath, justification.audioSeconds),
    photo: onServer(justification.photoPath, null),
  };
}
