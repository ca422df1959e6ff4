import { uploadIdOf, type JustificationInput } from '@pataca/domain';

import type { LockedChild } from '../../core/ledger/locked-child';
import { invalidFields, Refusal } from '../../platform/refusal';
import type { UploadFacts, UploadRepository } from '../uploads/upload.repository';

import type {
  JustificationRecord,
  JustificationRepository,
  JustificationTarget,
} from './justification.repository';

interface Needs {
  justifications: JustificationRepository;
  uploads: UploadRepository;
}

/** Attaches text, a clip and a photo to a request or an entry, and deletes the files that they replace. */
export class JustificationWriter {
  constructor(private readonly needs: Needs) {}

  async replace(
    { child, now }: LockedChild,
    { targetType, targetId, text, picture, audioPath, photoPath }: Omit<JustificationInput, 'id'>,
  ): Promise<void> {
    const { justifications } = this.needs;
    const audio = await this.ownUpload(child.id, 'audio', audioPath);
    const photo = await this.ownUpload(child.id, 'photo', photoPath);
    const replaced = await justifications.find({ targetType, targetId });
    await justifications.save({
      targetType,
      targetId,
      text,
      picture,
      audioId: audio?.id ?? null,
      audioSeconds: audio?.seconds ?? null,
      photoId: photo?.id ?? null,
      updatedAt: now,
    });
    await this.dropFilesOf(replaced);
  }

  async remove(target: JustificationTarget): Promise<void> {
    const removed = await this.needs.justifications.find(target);
    await this.needs.justifications.remove(target);
    await this.dropFilesOf(removed);
  }

  private async dropFilesOf(gone: JustificationRecord | null): Promise<void> {
    if (gone)
      await this.needs.uploads.removeUnattached({
        ids: [gone.audioId, gone.photoId].filter((id) => id !== null),
      });
  }

  private async ownUpload(
    childId: string,
    kind: UploadFacts['kind'],
    path: string | null,
  ): Promise<UploadFacts | null> {
    if (path === null) return null;
    const field = `${kind}Path`;
    const upload = await this.needs.uploads.find(uploadIdOf(path));
    if (upload?.childId !== childId)
      throw new Refusal('not_found', `${field}: No such upload`, { [field]: 'No such upload' });
    if (upload.kind !== kind)
      throw invalidFields({ [field]: `Expected ${kind}, but the upload is ${upload.kind}` });
    return upload;
  }
}
