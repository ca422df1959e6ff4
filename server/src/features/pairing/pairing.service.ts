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

import type { Clock } from '../../clock';
import { randomCode } from '../../digest';
import { found, Refusal } from '../../refusal';
import { Turns } from '../../turns';
import type { FamilyAccounts } from '../accounts/account.service';
import type { ChildRepository } from '../accounts/child.repository';
import type { Ledger } from '../ledger/ledger.service';
import type { LockedChild } from '../ledger/locked-child';
import type { RateLimits } from '../limits/rate-limits';
import type { Caller, ChildCaller } from '../sessions/caller';
import type { SessionRepository } from '../sessions/session.repository';
import type { SessionService } from '../sessions/session.service';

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

export class PairingService {
  /** An address guesses one code at a time, so that a burst cannot outrun the count. */
  private readonly guesses = new Turns(1);

  constructor(private readonly needs: Needs) {}

  async issueCode({ child, now }: LockedChild): Promise<void> {
    const code = randomCode(PAIRING_ALPHABET, PAIRING_CODE_LENGTH);
    await this.needs.pairingCodes.save({
      childId: child.id,
      code,
      expiresAt: addMinutes(now, PAIRING_CODE_MINUTES),
      usedAt: null,
    });
  }

  async newestCode(childId: string): Promise<PairingCode> {
    const { code, expiresAt } = found(await this.needs.pairingCodes.find({ childId }));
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

  /** Gives whose code it is. */
  check(code: string, address: string): Promise<ChildCaller> {
    return this.guesses.take(address, () => this.countedCheck(code, address));
  }

  private async countedCheck(code: string, address: string): Promise<ChildCaller> {
    const { limits } = this.needs;
    await limits.refuseIfSpent('pairingCode', address);
    try {
      const { guardianId, record } = await this.requireUsable(code);
      return { guardianId, childId: record.childId };
    } catch (error) {
      if (error instanceof Refusal) await limits.spend('pairingCode', address);
      throw error;
    }
  }

  async pair({ code, ...device }: PairInput, address: string): Promise<{ token: string; child: Child }> {
    const { ledger, pairingCodes, sessionService, accounts } = this.needs;
    const owner = await this.check(code, address);
    const token = await ledger.book(owner.guardianId, async (booking) => {
      const account = await booking.lockChild(owner, owner.childId);
      // Again under the lock, so that of two phones with one code only the first pairs.
      const { record } = await this.requireUsable(code);
      await pairingCodes.save({ ...record, usedAt: account.now });
      account.revise();
      return sessionService.open(owner, device);
    });
    return { token, child: await accounts.child(owner.guardianId, owner.childId) };
  }

  async devices(caller: Caller, childId: string): Promise<PairedDevice[]> {
    await this.needs.accounts.requireVisible(caller, childId);
    const sessions = await this.needs.sessions.listOf({ guardianId: caller.guardianId, childId });
    return sessions.map(({ id, deviceLabel, createdAt }) => ({
      id,
      deviceLabel: deviceLabel ?? '',
      pairedAt: createdAt.toISOString(),
    }));
  }

  unpair(caller: Caller, deviceId: string): Promise<void> {
    return this.needs.ledger.book(caller.guardianId, async (booking) => {
      const device = found(await this.needs.sessions.find(deviceId));
      const account = await booking.lockChild(caller, found(device.childId));
      await this.needs.sessionService.end([device]);
      account.revise();
    });
  }

  private async requireUsable(code: string): Promise<{ record: PairingCodeRecord; guardianId: string }> {
    const { pairingCodes, children, clock } = this.needs;
    const record = await pairingCodes.find({ code });
    const child = record && (await children.find(record.childId));
    if (!record || record.usedAt || child?.status !== 'active') throw new Refusal('code_invalid');
    if (record.expiresAt <= clock.now()) throw new Refusal('code_expired');
    return { record, guardianId: child.guardianId };
  }
}
