import { uploadPath, type Justification } from '@pataca/domain';

import type { JustificationRecord } from './justification.repository';

export function justificationView({
  text,
  picture,
  audioId,
  audioSeconds,
  photoId,
  updatedAt,
}: JustificationRecord): Justification {
  return {
    text,
    picture,
    audioPath: audioId && uploadPath(audioId),
    audioSeconds,
    photoPath: photoId && uploadPath(photoId),
    updatedAt: updatedAt.toISOString(),
  };
}
