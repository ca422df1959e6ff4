import { MAX_CLIP_SECONDS } from '@pataca/domain';
import { subWeeks } from 'date-fns/subWeeks';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';

import type { Core } from '../../core/core';
import type { Caller } from '../../core/families/access';
import { Children } from '../../core/families/child.model';
import { digestOf } from '../../platform/digest';
import type { StoredFile } from '../../platform/http/send-range';
import { found, Refusal } from '../../platform/refusal';
import { oneAtATime } from '../../platform/share';

import type { CleanMedia, ClipReader } from './media';
import { PHOTO_TYPES, readPhoto } from './photo-reader';
import { MAX_UPLOAD_BYTES, type LoadFile } from './receive-file';
import { Uploads, type UploadRecord } from './upload.model';

const CLIP_GRACE_SECONDS = 1;

type UploadIdentity = Pick<UploadRecord, 'id' | 'childId' | 'fingerprint'>;

export class UploadService {
  /** A decoded photo can take hundreds of megabytes, so files are opened one at a time. */
  private readonly inTurn = pLimit(1);
  /** Each file in turn is read into this, since dropped buffers would pile up beside the decoder's memory. */
  private readonly workspace = Buffer.alloc(MAX_UPLOAD_BYTES);
  private readonly childsTurn = oneAtATime();
  /** All downloads together get two connections, and so little of each turn of the event loop. */
  private readonly reading = pLimit(2);

  constructor(
    private readonly core: Core,
    private readonly readClip: ClipReader,
  ) {}

  /** Asked before the file is received. Sending a stored one again takes nothing from the day's quota. */
  async requireRoom(childId: string, id: string | undefined): Promise<void> {
    const { database, rateLimits } = this.core;
    if (id && (await database.read(Uploads.count({ id, childId }))) > 0) return;
    await Promise.all([
      rateLimits.refuseIfSpent('upload', childId),
      rateLimits.refuseIfSpent('fileOpened', childId),
    ]);
  }

  store(childId: string, id: string, load: LoadFile): Promise<void> {
    return this.childsTurn.take(childId, () =>
      this.inTurn(async () => this.keep(childId, id, await load(this.workspace))),
    );
  }

  private async keep(childId: string, id: string, original: Buffer): Promise<void> {
    const { database, rateLimits, clock } = this.core;
    const identity = { id, childId, fingerprint: digestOf(original) };
    if (await this.renewIfStored(identity)) return;

    await rateLimits.refuseIfSpent('upload', childId);
    await rateLimits.spend('fileOpened', childId);
    const media = await this.clean(original);
    await rateLimits.spend('upload', childId);
    const upload = {
      ...identity,
      ...media,
      size: media.content.length,
      uploadedAt: clock.now(),
      attached: false,
    };
    if (!(await database.repository(Uploads).insert(upload))) await this.renewIfStored(identity);

    // A slow file may arrive after the account was closed and its files were erased.
    if ((await database.read(Children.value('status', { id: childId }))) === 'active') return;
    await database.repository(Uploads).remove({ id, attached: false });
    throw new Refusal('account_closed');
  }

  async open(caller: Caller, id: string): Promise<StoredFile> {
    const childId = Uploads.value('childId', { id });
    return this.fileOf(found(await this.core.accounts.readFor(caller, childId, Uploads.one({ id }))));
  }

  fileOf({ id, contentType, size }: UploadRecord): StoredFile {
    const { database } = this.core;
    return {
      contentType,
      size,
      read: (start, length) =>
        this.reading(() => database.repository(Uploads).bytes({ id }, 'content', start, length)).then(found),
    };
  }

  sweep(now: Date): Promise<void> {
    return this.core.database
      .repository(Uploads)
      .remove({ attached: false, uploadedAt: { lt: subWeeks(now, 1) } });
  }

  /** A file sent again is about to be attached, so its week starts over. */
  private async renewIfStored({ id, childId, fingerprint }: UploadIdentity): Promise<boolean> {
    const { database, clock } = this.core;
    const stored = await database.read(Uploads.one({ id }));
    if (!stored) return false;
    if (stored.childId !== childId || stored.fingerprint !== fingerprint) throw new Refusal('id_reused');
    await database.repository(Uploads).update({ id }, { uploadedAt: clock.now() });
    return true;
  }

  private async clean(original: Buffer): Promise<CleanMedia> {
    const mime = (await fileTypeFromBuffer(original).catch(() => undefined))?.mime ?? '';
    if (PHOTO_TYPES.includes(mime)) return readPhoto(original);

    // A clip may keep the bytes that it is given, and the next file overwrites these.
    const clip = await this.readClip(Buffer.from(original), mime);
    if (!clip) throw new Refusal('unsupported_media');
    if (clip.seconds > MAX_CLIP_SECONDS + CLIP_GRACE_SECONDS) throw new Refusal('audio_too_long');
    return clip;
  }
}
