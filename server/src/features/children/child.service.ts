import {
  canCorrectBirthDate,
  MAX_ACCOUNTS,
  qualifiesByAge,
  type Child,
  type ChildEditInput,
  type NewChildInput,
  type PairingCode,
} from '@pataca/domain';

import { changeOpenChild } from '../../core/change-child';
import type { Core } from '../../core/core';
import type { Caller } from '../../core/families/access';
import { Children } from '../../core/families/child.model';
import { Guardianships } from '../../core/families/guardianship.model';
import { coverDebt, returnWholeBalance } from '../../core/ledger/book-transfer';
import type { ChildAccount } from '../../core/ledger/child-account';
import type { GuardianAccount } from '../../core/ledger/guardian-account';
import { together } from '../../platform/database/query';
import { Refusal } from '../../platform/refusal';
import { issuePairingCode, newestPairingCode } from '../pairing/pairing-codes';

/** Closed accounts are bounded too, since every list of a guardian's children carries them. */
function requireRoom(held: Record<keyof typeof MAX_ACCOUNTS, number>): void {
  if (held.open >= MAX_ACCOUNTS.open)
    throw new Refusal('too_many', `A guardian may hold ${MAX_ACCOUNTS.open} open accounts`);
  if (held.ever >= MAX_ACCOUNTS.ever)
    throw new Refusal('too_many', `A guardian may open ${MAX_ACCOUNTS.ever} accounts, counting closed ones`);
}

/** The card works nowhere until the guardian chooses. */
function openAccount({ booking, guardian }: GuardianAccount, input: NewChildInput): ChildAccount {
  const {
    id,
    firstName,
    birthDate,
    avatarColor,
    picture = null,
    nickname = null,
    earlyReader = null,
  } = input;
  const createdAt = booking.now;
  if (!qualifiesByAge(birthDate, createdAt)) throw new Refusal('age_out_of_range');
  booking.insert(Guardianships, { childId: id, guardianId: guardian.id, nickname, createdAt });
  return booking.addChild({
    id,
    holderId: guardian.id,
    firstName,
    birthDate,
    avatarColor,
    picture,
    earlyReader,
    status: 'active',
    balanceCents: 0,
    savedCents: 0,
    allowAbroad: false,
    abroadUntil: null,
    allowedCategories: [],
    limits: [],
    passes: [],
    newestCardId: null,
    unexplainedCount: 0,
    explanationCount: 0,
    requestCount: 0,
    audioCount: 0,
    photoCount: 0,
    lastSequence: 0,
    rulesRevision: 0,
    rulesChangedBy: null,
    rulesSeries: null,
    revision: 0,
    createdAt,
    consentedAt: input.consent ? createdAt : null,
    consentedBy: input.consent ? guardian.id : null,
    mediaErasedAt: null,
    erasedAt: null,
  });
}

export class ChildService {
  constructor(private readonly core: Core) {}

  async open(
    { guardianId }: Caller,
    input: NewChildInput,
    nameAsTyped = input.firstName,
  ): Promise<{ child: Child; pairingCode: PairingCode }> {
    const { ledger, database, accounts } = this.core;
    await ledger.book(
      (booking) => ({
        holder: booking.guardian(guardianId),
        outcome: booking.outcome(
          'child',
          { ...input, guardianId },
          { ...input, guardianId, firstName: nameAsTyped },
        ),
        open: Children.count({ holderId: guardianId, status: 'active' }),
        ever: Children.count({ holderId: guardianId }),
      }),
      ({ holder, outcome, ...held }) =>
        outcome.once(() => {
          requireRoom(held);
          issuePairingCode(openAccount(holder, input), guardianId);
        }),
    );
    return database.read(
      together({ child: accounts.childView(input.id), pairingCode: newestPairingCode(input.id) }),
    );
  }

  edit(caller: Caller, childId: string, { nickname, consent, ...edits }: ChildEditInput): Promise<Child> {
    return changeOpenChild(this.core, caller, childId, (account, booking) => {
      if (edits.birthDate && !canCorrectBirthDate(edits.birthDate, account.child.createdAt, booking.now))
        throw new Refusal('age_out_of_range');
      account.change(edits);
      if (consent && !account.child.consentedAt)
        account.change({ consentedAt: booking.now, consentedBy: caller.guardianId });
      booking.update(Guardianships, { childId, guardianId: caller.guardianId }, { nickname });
    });
  }

  async close(caller: Caller, childId: string): Promise<Child> {
    const { ledger, onClosing, accounts } = this.core;
    await ledger.book(
      (booking) => ({ account: booking.child(caller, childId, 'holder') }),
      async ({ account }) => {
        if (account.child.status === 'closed') return;
        for (const step of onClosing) await step(account);
        await coverDebt(account);
        await returnWholeBalance(account);
        account.change({ status: 'closed' });
      },
    );
    return accounts.child(caller, childId);
  }
}
