import { randomUUID } from 'node:crypto';

import {
  PAIRING_ALPHABET,
  PAIRING_CODE_LENGTH,
  PAIRING_CODE_MINUTES,
  type Child,
  type PairedDevice,
  type PairingCode,
  type PairInput,
} from '@pataca/domain';
import { addMinutes } from 'date-fns/addMinutes';

import type { FamilyAccounts } from '../../core/families/account.service';
import type { ChildRepository } from '../../core/families/child.repository';
import type { Ledger } from '../../core/ledger/ledger.service';
import type { LockedChild } from '../../core/ledger/locked-child';
import type { Caller, ChildCaller } from '../../core/sessions/caller';
import type { SessionRepository } from '../../core/sessions/session.repository';
import type { SessionService } from '../../core/sessions/session.service';
import type { Clock } from '../../platform/clock';
import { digestOf, randomCode } from '../../platform/digest';
import { KeyedQueue } from '../../platform/keyed-queue';
import type { RateLimits } from '../../platform/rate-limits';
import { found, Refusal } from '../../platform/refusal';

import type { PairingCodeRecord, PairingCodeRepository } from './pairing-code.repository';

interface Needs {
  ledger: Ledger;
  accounts: FamilyAccounts;
  children: ChildRepository;
  pairingCodes: PairingCodeRepository;
  sessions: SessionRepository;
  sessionService: SessionService;
  limits: RateLimits;
  clock: Clock;
}

interface CodeOffer {
  code: string;
  pinHash?: string;
}

interface AcceptedCode {
  record: PairingCodeRecord;
  owner: ChildCaller;
}

function invalidCode(why: 'used' | 'replaced' | 'unknown'): Refusal {
  return new Refusal('code_invalid', `The code is ${why}`, { code: why });
}

export class PairingService {
  /** An address guesses one code at a time, so that a burst cannot outrun the count. */
  private readonly guesses = new KeyedQueue(1);

  constructor(private readonly needs: Needs) {}

  async issueCode({ child, now }: LockedChild): Promise<void> {
    const { pairingCodes } = this.needs;
    const earlier = await pairingCodes.find({ childId: child.id, replaced: false });
    if (earlier) await pairingCodes.save({ ...earlier, replaced: true });
    await pairingCodes.save({
      code: randomCode(PAIRING_ALPHABET, PAIRING_CODE_LENGTH),
      childId: child.id,
      expiresAt: addMinutes(now, PAIRING_CODE_MINUTES),
      replaced: false,
      usedAt: null,
      deviceId: null,
    });
  }

  async newestCode(childId: string): Promise<PairingCode> {
    const { code, expiresAt } = found(await this.needs.pairingCodes.find({ childId, replaced: false }));
    return { code, expiresAt: expiresAt.toISOString() };
  }

  regenerate(caller: Caller, childId: string): Promise<PairingCode> {
    return this.needs.ledger.book(caller.guardianId, async (booking) => {
      const account = await booking.lockChild(caller, childId);
      account.requireOpen();
      await this.issueCode(account);
      return this.newestCode(childId);
    });
  }

  check(offer: CodeOffer, address: string): Promise<AcceptedCode> {
    return this.guesses.take(address, () => this.countedCheck(offer, address));
  }

  private async countedCheck(offer: CodeOffer, address: string): Promise<AcceptedCode> {
    const { limits } = this.needs;
    await limits.refuseIfSpent('pairingCode', address);
    return this.accept(offer).catch(async (error: unknown) => {
      if (error instanceof Refusal) await limits.spend('pairingCode', address);
      throw error;
    });
  }

  async pair(input: PairInput, address: string): Promise<{ token: string; child: Child }> {
    const { ledger, pairingCodes, sessionService, accounts } = this.needs;
    const { owner } = await this.check(input, address);
    const token = await ledger.book(owner.guardianId, async (booking) => {
      const account = await booking.lockChild(owner, owner.childId);
      // Again under the lock, so that of two phones with one code only the first pairs.
      const { record } = await this.accept(input);
      if (record.deviceId) return sessionService.offerNewToken(record.deviceId);
      const deviceId = randomUUID();
      await pairingCodes.save({ ...record, usedAt: account.now, deviceId });
      account.revise();
      return sessionService.open(owner, { ...input, id: deviceId });
    });
    return { token, child: await accounts.child(owner.guardianId, owner.childId) };
  }

  async devices(caller: Caller, childId: string): Promise<PairedDevice[]> {
    await this.needs.accounts.requireVisible(caller, childId);
    const sessions = await this.needs.sessions.listOf({ guardianId: caller.guardianId, childId });
    return sessions.map(({ id, deviceLabel, createdAt, lastUsedAt }) => ({
      id,
      deviceLabel: deviceLabel ?? '',
      pairedAt: createdAt.toISOString(),
      lastUsedAt: lastUsedAt.toISOString(),
    }));
  }

  async unpair(caller: Caller, deviceId: string): Promise<void> {
    const { ledger, sessions, sessionService, accounts } = this.needs;
    const childId = await ledger.book(caller.guardianId, async (booking) => {
      const device = await sessions.find(deviceId);
      const account = device && (await booking.lockChild(caller, found(device.childId)));
      return booking.once('unpairing', { id: deviceId }, async () => {
        await sessionService.end([found(device)]);
        found(account).revise();
        return found(account).child.id;
      });
    });
    await accounts.requireVisible(caller, childId);
  }

  /** A used code is accepted only from the device that it paired, whose reply may have been lost. */
  private async accept({ code, pinHash }: CodeOffer): Promise<AcceptedCode> {
    const { pairingCodes, children, sessions, clock } = this.needs;
    const record = await pairingCodes.find({ code });
    const child = record && (await children.find(record.childId));
    if (!record || child?.status !== 'active') throw invalidCode('unknown');
    const expired = record.expiresAt <= clock.now();
    if (record.usedAt) {
      const device = record.deviceId ? await sessions.find(record.deviceId) : null;
      if (expired || !pinHash || device?.pinDigest !== digestOf(pinHash)) throw invalidCode('used');
    } else if (record.replaced) throw invalidCode('replaced');
    if (expired) throw new Refusal('code_expired');
    return { record, owner: { guardianId: child.guardianId, childId: child.id } };
  }
}
