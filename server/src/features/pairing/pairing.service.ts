import { randomUUID } from 'node:crypto';

import type { Child, PairedDevice, PairingCode, PairInput } from '@pataca/domain';

import type { Core } from '../../core/core';
import type { Caller } from '../../core/families/access';
import { endSession, offerNewToken, openSession } from '../../core/sessions/session-changes';
import { Sessions } from '../../core/sessions/session.model';
import { found, Refusal } from '../../platform/refusal';
import { oneAtATime } from '../../platform/share';

import { PairingCodes, type PairingCodeRecord } from './pairing-code.model';
import { acceptedCode, issuePairingCode, type CodeOffer } from './pairing-codes';

export class PairingService {
  /** An address guesses one code at a time, so that a burst cannot outrun the count. */
  private readonly guesses = oneAtATime();

  constructor(private readonly core: Core) {}

  /** A repeat of `id` gets the same code, so one that arrives late does not void it. */
  regenerate(caller: Caller, childId: string, id?: string | null): Promise<PairingCode> {
    const { guardianId } = caller;
    return this.core.ledger.book(
      (booking) => ({
        account: booking.child(caller, childId),
        outcome: booking.outcome('pairing code', { id: id ?? randomUUID(), childId, guardianId }),
      }),
      ({ account, outcome }) => {
        account.requireOpen();
        return outcome.once(() => issuePairingCode(account, guardianId));
      },
    );
  }

  check(offer: CodeOffer, address: string): Promise<PairingCodeRecord> {
    const { rateLimits, database, clock } = this.core;
    return this.guesses.take(address, async () => {
      await rateLimits.refuseIfSpent('pairingCode', address);
      return database.read(acceptedCode(offer, clock.now())).catch(async (error: unknown) => {
        if (error instanceof Refusal && error.code !== 'too_many')
          await rateLimits.spend('pairingCode', address);
        throw error;
      });
    });
  }

  async pair(input: PairInput, address: string): Promise<{ token: string; child: Child }> {
    const { ledger, accounts } = this.core;
    const { childId } = await this.check(input, address);
    const token = await ledger.book(
      // Again with the account, so that of two phones with one code only the first pairs.
      (booking) => ({ account: booking.child('system', childId), code: acceptedCode(input, booking.now) }),
      ({ code }, booking) => {
        if (code.deviceId) return offerNewToken(booking, code.deviceId);
        const device = openSession(booking, code, input);
        booking.update(PairingCodes, { code: input.code }, { usedAt: booking.now, deviceId: device.id });
        return device.token;
      },
    );
    return { token, child: await accounts.child('system', childId) };
  }

  async devices(caller: Caller, childId: string): Promise<PairedDevice[]> {
    const paired = Sessions.all({ childId }, { orderBy: 'createdAt' });
    const sessions = await this.core.accounts.readFor(caller, childId, paired);
    return sessions.map(({ id, deviceLabel, createdAt, guardianId, lastUsedAt }) => ({
      id,
      deviceLabel: deviceLabel ?? '',
      pairedAt: createdAt.toISOString(),
      pairedBy: guardianId,
      lastUsedAt: lastUsedAt.toISOString(),
    }));
  }

  unpair(caller: Caller, id: string): Promise<void> {
    return this.core.ledger.book(
      (booking) => ({
        pairedTo: Sessions.value('childId', { id }),
        outcome: booking.outcome('unpairing', { id }),
      }),
      async ({ pairedTo, outcome }, booking) => {
        // The outcome says whose device it was, for a repeat that comes when the row is gone.
        const childId = await outcome.once(() => found(pairedTo));
        await booking.read(booking.child(caller, childId));
        if (!outcome.isRepeat) endSession(booking, id);
      },
    );
  }
}
