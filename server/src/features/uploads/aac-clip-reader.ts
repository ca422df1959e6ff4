import { parseBuffer } from 'music-metadata';

import type { ClipReader } from './media';
import { blankMp4Metadata } from './mp4-metadata';

// Android's recorder writes a brand that films use too, so the tracks decide.
const MP4_TYPES = ['audio/mp4', 'audio/x-m4a', 'video/mp4'];

export const readAacClip: ClipReader = async (content, mime) => {
  if (!MP4_TYPES.includes(mime) || !blankMp4Metadata(content)) return null;
  const format = await parseBuffer(content, 'audio/mp4').then(
    (metadata) => metadata.format,
    () => null,
  );
  if (!format?.duration || format.hasVideo || format.codec !== 'MPEG-4/AAC') return null;
  return { kind: 'audio', contentType: 'audio/mp4', seconds: format.duration, content };
};
