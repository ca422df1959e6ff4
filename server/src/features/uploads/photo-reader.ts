import { PHOTO_LONGEST_SIDE } from '@pataca/domain';
import sharp from 'sharp';

import type { CleanMedia } from './media';
import { Refusal } from '../../refusal';

export const PHOTO_TYPES: readonly string[] = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_PIXELS = 50_000_000;

// One thread and no cache leave the cores and the memory to card decisions.
sharp.concurrency(1);
sharp.cache(false);

function refuseDamaged(): never {
  throw new Refusal('unsupported_media', 'The photo is damaged and cannot be read');
}

/** Encodes the photo afresh and upright, which leaves its location and all other metadata behind. */
export async function readPhoto(original: Buffer): Promise<CleanMedia> {
  const photo = sharp(original, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height } = await photo.metadata().catch(refuseDamaged);
  if (width * height > MAX_PIXELS) throw new Refusal('too_large', 'The photo has more than 50 megapixels');

  const content = await photo
    .resize(PHOTO_LONGEST_SIDE, PHOTO_LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseDamaged);
  return { kind: 'photo', contentType: 'image/jpeg', seconds: null, content };
}
