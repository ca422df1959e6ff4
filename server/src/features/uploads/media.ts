import type { UploadRecord } from './upload.model';

/** A file as it will be kept: checked, and without its metadata. */
export type CleanMedia = Pick<UploadRecord, 'kind' | 'contentType' | 'seconds'> & { content: Buffer };

/** Gives null for a file that is not a clip it takes. `mime` comes from the file's content. */
export type ClipReader = (
  content: Buffer,
  mime: string,
) => Promise<(CleanMedia & { seconds: number }) | null>;
