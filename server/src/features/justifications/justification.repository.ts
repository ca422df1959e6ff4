import type { Picture } from '@pataca/domain';

export interface JustificationTarget {
  targetType: 'request' | 'entry';
  targetId: string;
}

export interface JustificationRecord extends JustificationTarget {
  text: string | null;
  picture: Picture | null;
  audioId: string | null;
  audioSeconds: number | null;
  photoId: string | null;
  updatedAt: Date;
}

export interface JustificationRepository {
  find(target: JustificationTarget): Promise<JustificationRecord | null>;
  /** Replaces the target's. */
  save(justification: JustificationRecord): Promise<void>;
  remove(target: JustificationTarget): Promise<void>;
}
