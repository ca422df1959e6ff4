import { isTransfer, type Dispute, type DisputeInput, type IssuerEvent } from '@pataca/domain';

import type { Core } from '../../core/core';
import type { Caller } from '../../core/families/access';
import type { ChildAccount } from '../../core/ledger/child-account';
import { Entries } from '../../core/ledger/entry.model';
import { mailGuardians } from '../../core/ledger/mail';
import { found, invalidFields, Refusal } from '../../platform/refusal';
import { notifyIssuer } from '../notices/notify-issuer';
import { Purchases, type PurchaseRecord } from '../purchases/purchase.model';

import { disputeDecidedLetters } from './dispute.letters';
import { Disputes, type DisputeRecord } from './dispute.model';
import { disputeView } from './dispute.view';

function openDispute(
  account: ChildAccount,
  purchase: PurchaseRecord,
  { id, reason, note }: DisputeInput,
): DisputeRecord {
  const { booking, child } = account;
  const amountCents = purchase.chargedCents;
  const dispute: DisputeRecord = {
    id,
    childId: child.id,
    purchaseId: purchase.id,
    guardianId: account.signerId,
    amountCents,
    reason,
    note,
    status: 'open',
    createdAt: booking.now,
  };
  booking.insert(Disputes, dispute);
  account.reviseEntries(purchase.id);
  notifyIssuer(booking, purchase.cardId, {
    type: 'dispute.opened',
    disputeId: id,
    purchaseId: purchase.issuerEventId,
    amountCents,
    reason,
  });
  return dispute;
}

export class DisputeService {
  constructor(private readonly core: Core) {}

  /** A repeat gets the dispute as it now stands. */
  open(caller: Caller, input: DisputeInput): Promise<Dispute> {
    const named = { id: input.entryId };
    const purchaseId = Entries.value('refId', named);
    return this.core.ledger.book(
      (booking) => ({
        account: booking.child(caller, Entries.value('childId', named)),
        outcome: booking.outcome('dispute', input),
        kind: Entries.value('kind', named).map(found),
        purchase: Purchases.one({ id: purchaseId }),
        earlier: Disputes.one({ purchaseId }),
      }),
      ({ account, outcome, kind, purchase, earlier }) => {
        if (outcome.isRepeat) return disputeView(found(earlier), found(purchase).chargedCents);
        outcome.store();
        if (isTransfer(kind) || !purchase)
          throw invalidFields({ entryId: 'Only a purchase can be disputed' });
        if (earlier) throw new Refusal('already_asked', 'This purchase has already been disputed');
        if (purchase.chargedCents === 0) throw invalidFields({ entryId: 'This purchase costs nothing' });
        return disputeView(openDispute(account, purchase, input), purchase.chargedCents);
      },
    );
  }

  decide(event: IssuerEvent<'dispute.decided'>): Promise<Dispute> {
    const { disputeId: id, outcome: status } = event;
    return this.core.issuerLedger.book(
      (booking) => ({
        account: booking.child('system', Disputes.value('childId', { id })),
        outcome: booking.outcome('issuer', event),
        dispute: Disputes.one({ id }).map(found),
        chargedCents: Purchases.value('chargedCents', { id: Disputes.value('purchaseId', { id }) }).map(
          found,
        ),
      }),
      ({ account, outcome, dispute, chargedCents }, booking) =>
        outcome.once(async () => {
          if (dispute.status === status) return disputeView(dispute, chargedCents);
          // Events carry no time, so a second verdict could not be told from an overtaken one.
          if (dispute.status !== 'open')
            throw new Refusal('request_decided', `The dispute is already ${dispute.status}`);
          // A late charge on an erased account can be disputed, and the note stays only while the issuer needs it.
          booking.update(Disputes, { id }, { status, note: account.child.erasedAt ? null : dispute.note });
          account.reviseEntries(dispute.purchaseId);
          const letters = disputeDecidedLetters(account.child.firstName, dispute.amountCents, status);
          await mailGuardians(account, letters, { topic: 'dispute', perHour: 10 });
          return disputeView({ ...dispute, status }, chargedCents);
        }),
    );
  }
}
