import { readAacClip } from '@pataca/server/features/uploads/aac-clip-reader';
import type { ClipReader } from '@pataca/server/features/uploads/media';
import { parseBuffer } from 'music-metadata';

/** Chromium cannot record AAC, so this also takes its Opus in WebM. */
export const readAacOrOpusClip: ClipReader = async (content, mime) => {
  if (mime !== 'video/webm') return readAacClip(content, mime);
  const { format } = await parseBuffer(content, 'audio/webm');
  return format.duration && !format.hasVideo
    ? { kind: 'audio', contentType: 'audio/webm', seconds: format.duration, content }
    : null;
};
