import { PHOTO_LONGEST_SIDE } from '@pataca/domain';
import sharp, { type Metadata } from 'sharp';

import { Refusal } from '../../platform/refusal';

import type { CleanMedia } from './media';

export const PHOTO_TYPES: readonly string[] = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_PIXELS = 50_000_000;
const MAX_SIDE = 20_000;
const MAX_DECODED_BYTES = 300_000_000;

// One thread and no cache leave the cores and the memory to card decisions.
sharp.concurrency(1);
sharp.cache(false);

function refuseDamaged(): never {
  throw new Refusal('unsupported_media', 'The photo is damaged and cannot be read');
}

/** A progressive file is held whole while it is decoded. Any other goes a strip at a time. */
function bytesHeldFor({ width, height, channels, format, depth, isProgressive }: Metadata): number {
  const bytesPerSample = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  return isProgressive ? width * height * channels * bytesPerSample : 0;
}

function requireDecodable(metadata: Metadata): void {
  const { width, height } = metadata;
  if (width * height > MAX_PIXELS) throw new Refusal('too_large', 'The photo has more than 50 megapixels');
  if (Math.max(width, height) > MAX_SIDE)
    throw new Refusal('too_large', 'The photo has a side above 20,000 pixels');
  if (bytesHeldFor(metadata) > MAX_DECODED_BYTES)
    throw new Refusal('too_large', 'The photo would take more than 300 MB to decode');
}

/** Encodes the photo afresh and upright, which leaves its location and all other metadata behind. */
export async function readPhoto(original: Buffer): Promise<CleanMedia> {
  const photo = sharp(original, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const metadata = await photo.metadata().catch(refuseDamaged);
  requireDecodable(metadata);

  const content = await photo
    .resize(PHOTO_LONGEST_SIDE, PHOTO_LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseDamaged);
  return { kind: 'photo', contentType: 'image/jpeg', seconds: null, content };
}
