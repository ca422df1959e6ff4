import { uploadPath, type Justification } from '@pataca/domain';

import type { Operand, Query } from '../../platform/database/query';

import { Justifications, type JustificationRecord, type Target } from './justification.model';

export function justificationView(justification: JustificationRecord): Justification {
  const { text, picture, audioId, audioSeconds, photoId, erased, updatedAt } = justification;
  return {
    text,
    picture,
    audioPath: audioId && uploadPath(audioId),
    audioSeconds,
    photoPath: photoId && uploadPath(photoId),
    erased,
    updatedAt: updatedAt.toISOString(),
  };
}

export function justificationOf(
  targetType: Target['targetType'],
  targetId: Operand<string>,
): Query<Justification | null> {
  return Justifications.one({ targetType, targetId }).map((row) => row && justificationView(row));
}
