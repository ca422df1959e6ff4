import {
  allowedCategories,
  canCorrectBirthDate,
  qualifiesByAge,
  switchesAllowing,
  type Child,
  type ChildEditInput,
  type NewChildInput,
  type PairingCode,
  type RestrictionsInput,
} from '@pataca/domain';

import type { FamilyAccounts } from '../../core/families/account.service';
import type { ChildRecord, ChildRepository } from '../../core/families/child.repository';
import type { Ledger } from '../../core/ledger/ledger.service';
import type { LockedChild } from '../../core/ledger/locked-child';
import type { Caller } from '../../core/sessions/caller';
import type { SessionService } from '../../core/sessions/session.service';
import type { Clock } from '../../platform/clock';
import { Refusal } from '../../platform/refusal';
import type { CardService } from '../cards/card.service';
import type { PairingService } from '../pairing/pairing.service';
import type { RequestService } from '../requests/request.service';
import { lockBothSides, returnWholeBalance } from '../transfers/book-transfer';

/** The card works nowhere until the guardian chooses. */
const NEW_ACCOUNT: Omit<ChildRecord, keyof NewChildInput | 'guardianId' | 'createdAt'> = {
  status: 'active',
  balanceCents: 0,
  allowAbroad: false,
  allowedCategories: [],
  newestCardId: null,
  unexplainedCount: 0,
  lastSequence: 0,
  rulesRevision: 0,
  revision: 0,
};

interface Needs {
  ledger: Ledger;
  accounts: FamilyAccounts;
  children: ChildRepository;
  pairingService: PairingService;
  cardService: CardService;
  requestService: RequestService;
  sessionService: SessionService;
  clock: Clock;
}

export class ChildService {
  constructor(private readonly needs: Needs) {}

  async open(caller: Caller, input: NewChildInput): Promise<{ child: Child; pairingCode: PairingCode }> {
    const { ledger, children, pairingService, accounts, clock } = this.needs;
    const { guardianId } = caller;
    await ledger.book(guardianId, (booking) =>
      booking.once('child', { ...input, guardianId }, async () => {
        const createdAt = clock.now();
        if (!qualifiesByAge(input.birthDate, createdAt)) throw new Refusal('age_out_of_range');
        await children.add({ ...NEW_ACCOUNT, ...input, guardianId, createdAt });
        const account = await booking.lockChild(caller, input.id);
        await pairingService.issueCode(account);
        account.revise();
      }),
    );
    return {
      child: await accounts.child(guardianId, input.id),
      pairingCode: await pairingService.newestCode(input.id),
    };
  }

  edit(caller: Caller, childId: string, edits: ChildEditInput): Promise<Child> {
    return this.change(caller, childId, (account) => {
      if (edits.birthDate && !canCorrectBirthDate(edits.birthDate, account.child.createdAt, account.now))
        throw new Refusal('age_out_of_range');
      account.revise(edits);
    });
  }

  restrict(
    caller: Caller,
    { childId, categories, allowAbroad, rulesRevision }: RestrictionsInput,
  ): Promise<Child> {
    return this.change(caller, childId, (account) => {
      account.reviseRules({ rulesRevision });
      account.revise({
        allowAbroad: allowAbroad ?? account.child.allowAbroad,
        allowedCategories: allowedCategories({
          ...switchesAllowing(account.child.allowedCategories),
          ...categories,
        }),
      });
    });
  }

  async close({ guardianId }: Caller, childId: string): Promise<Child> {
    const { ledger, cardService, requestService, sessionService, accounts } = this.needs;
    await ledger.book(guardianId, async (booking) => {
      const sides = await lockBothSides(booking, guardianId, childId);
      if (sides.account.child.status === 'closed') return;
      returnWholeBalance(sides);
      await cardService.cancelCardOf(sides.account);
      await requestService.cancelAllOf(sides.account);
      await sessionService.endAllOf({ guardianId, childId });
      sides.account.revise({ status: 'closed' });
    });
    return accounts.child(guardianId, childId);
  }

  private async change(
    caller: Caller,
    childId: string,
    apply: (account: LockedChild) => void,
  ): Promise<Child> {
    await this.needs.ledger.book(caller.guardianId, async (booking) => {
      const account = await booking.lockChild(caller, childId);
      account.requireOpen();
      apply(account);
    });
    return this.needs.accounts.child(caller.guardianId, childId);
  }
}
