import { MAX_CLIP_SECONDS } from '@pataca/domain';
import { subWeeks } from 'date-fns/subWeeks';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';

import type { FamilyAccounts } from '../../core/families/account.service';
import type { Caller } from '../../core/sessions/caller';
import type { Clock } from '../../platform/clock';
import type { Transactions } from '../../platform/database/transactions';
import { digestOf } from '../../platform/digest';
import { KeyedQueue } from '../../platform/keyed-queue';
import type { RateLimits } from '../../platform/rate-limits';
import { found, Refusal } from '../../platform/refusal';

import type { CleanMedia, ClipReader } from './media';
import { PHOTO_TYPES, readPhoto } from './photo-reader';
import type { UploadFacts, UploadRepository } from './upload.repository';

const CLIP_GRACE_SECONDS = 1;

type UploadIdentity = Pick<UploadFacts, 'id' | 'childId' | 'fingerprint'>;

interface Needs {
  uploads: UploadRepository;
  accounts: FamilyAccounts;
  transactions: Transactions;
  limits: RateLimits;
  readClip: ClipReader;
  clock: Clock;
}

export class UploadService {
  /** A decoded photo can take hundreds of megabytes, so files are opened one at a time. */
  private readonly inTurn = pLimit(1);
  private readonly childsTurn = new KeyedQueue(1);

  constructor(private readonly needs: Needs) {}

  store(childId: string, id: string, load: () => Promise<Buffer>): Promise<void> {
    return this.childsTurn.take(childId, () => this.inTurn(async () => this.keep(childId, id, await load())));
  }

  private async keep(childId: string, id: string, original: Buffer): Promise<void> {
    const { uploads, limits, transactions, clock } = this.needs;
    const identity = { id, childId, fingerprint: digestOf(original) };
    if (await this.renewIfStored(identity)) return;

    await limits.refuseIfSpent('upload', childId);
    await limits.spend('fileOpened', childId);
    const media = await this.clean(original);
    await limits.spend('upload', childId);
    await transactions.run(async () => {
      if (!(await this.renewIfStored(identity)))
        await uploads.add({ ...identity, ...media, uploadedAt: clock.now() });
    });
  }

  async read(caller: Caller, id: string): Promise<{ contentType: string; content: Buffer }> {
    const { uploads, accounts } = this.needs;
    const { childId, contentType } = found(await uploads.find(id));
    await accounts.requireVisible(caller, childId);
    return { contentType, content: found(await uploads.content(id)) };
  }

  sweep(): Promise<void> {
    return this.needs.uploads.removeUnattached({ uploadedBefore: subWeeks(this.needs.clock.now(), 1) });
  }

  /** A file sent again is about to be attached, so its week starts over. */
  private async renewIfStored({ id, childId, fingerprint }: UploadIdentity): Promise<boolean> {
    const stored = await this.needs.uploads.find(id);
    if (!stored) return false;
    if (stored.childId !== childId || stored.fingerprint !== fingerprint) throw new Refusal('id_reused');
    await this.needs.uploads.renew(id, this.needs.clock.now());
    return true;
  }

  private async clean(original: Buffer): Promise<CleanMedia> {
    const mime = (await fileTypeFromBuffer(original).catch(() => undefined))?.mime ?? '';
    if (PHOTO_TYPES.includes(mime)) return readPhoto(original);

    const clip = await this.needs.readClip(original, mime);
    if (!clip) throw new Refusal('unsupported_media');
    if (clip.seconds > MAX_CLIP_SECONDS + CLIP_GRACE_SECONDS) throw new Refusal('audio_too_long');
    return clip;
  }
}
