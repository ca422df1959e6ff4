import { uploadIdOf, type JustificationInput } from '@pataca/domain';

import type { ChildAccount } from '../../core/ledger/child-account';
import { invalidFields, Refusal } from '../../platform/refusal';
import { Uploads, type UploadRecord } from '../uploads/upload.model';

import { Justifications, type JustificationRecord, type Target } from './justification.model';

async function attachUpload(
  account: ChildAccount,
  kind: UploadRecord['kind'],
  path: string | null,
): Promise<UploadRecord | null> {
  if (path === null) return null;
  const { booking, child } = account;
  const field = `${kind}Path`;
  const upload = await booking.read(Uploads.one({ id: uploadIdOf(path), childId: child.id }));
  if (!upload) throw new Refusal('not_found', `${field}: No such upload`, { [field]: 'No such upload' });
  if (upload.kind !== kind)
    throw invalidFields({ [field]: `Expected ${kind}, but the upload is ${upload.kind}` });
  booking.update(Uploads, { id: upload.id }, { attached: true });
  if (!upload.attached) account.count(`${kind}Count`, 1);
  return upload;
}

/** Deletes the files of the target's explanation, except those that are kept or that another explanation uses. */
async function dropFiles(account: ChildAccount, target: Target, kept: (string | null)[]): Promise<void> {
  const { booking } = account;
  const old = await booking.read(
    Justifications.one(target, {
      with: ({ audioId, photoId }) => ({
        audioUses: Justifications.count({ audioId }),
        photoUses: Justifications.count({ photoId }),
      }),
    }),
  );
  for (const kind of ['audio', 'photo'] as const) {
    const id = old?.[`${kind}Id`];
    if (!id || old[`${kind}Uses`] > 1 || kept.includes(id)) continue;
    booking.remove(Uploads, { id });
    account.count(`${kind}Count`, -1);
  }
}

/** Gives an entry or a request its explanation, in place of any that it had. */
export async function saveJustification(
  account: ChildAccount,
  { targetType, targetId, text, picture, audioPath, photoPath }: Omit<JustificationInput, 'id'>,
): Promise<JustificationRecord> {
  const { booking } = account;
  const audio = await attachUpload(account, 'audio', audioPath);
  const photo = await attachUpload(account, 'photo', photoPath);
  const justification = {
    targetType,
    targetId,
    childId: account.child.id,
    text,
    picture,
    audioId: audio?.id ?? null,
    audioSeconds: audio?.seconds ?? null,
    photoId: photo?.id ?? null,
    erased: false,
    updatedAt: booking.now,
  };
  await dropFiles(account, { targetType, targetId }, [justification.audioId, justification.photoId]);
  booking.save(Justifications, justification);
  return justification;
}

export async function removeJustification(
  account: ChildAccount,
  { targetType, targetId }: Target,
): Promise<void> {
  await dropFiles(account, { targetType, targetId }, []);
  account.booking.remove(Justifications, { targetType, targetId });
}
