import { randomUUID } from 'node:crypto';

import {
  categoryOfPurchase,
  reasonToDecline,
  switchesAllowing,
  type CardDecision,
  type IssuerEvent,
} from '@pataca/domain';

import type { ChildRepository } from '../../core/families/child.repository';
import type { LedgerRepository, PurchaseRecord } from '../../core/ledger/ledger.repository';
import type { Ledger } from '../../core/ledger/ledger.service';
import type { LockedChild } from '../../core/ledger/locked-child';
import { found, Refusal } from '../../platform/refusal';
import type { CardRepository } from '../cards/card.repository';
import { lockBothSides, returnWholeBalance, type BothSides } from '../transfers/book-transfer';

import type { PurchaseRepository } from './purchase.repository';

type PurchaseEvent = Extract<IssuerEvent, { type: 'purchase.requested' }>;
type ReversalEvent = Extract<IssuerEvent, { type: 'purchase.reversed' }>;

interface Needs {
  ledger: Ledger;
  ledgerRows: LedgerRepository;
  children: ChildRepository;
  cards: CardRepository;
  purchases: PurchaseRepository;
}

function purchaseOf(event: PurchaseEvent, childId: string, decision: CardDecision): PurchaseRecord {
  const { cardId, mcc, channel, country, amountCents, originalAmount, originalCurrency } = event;
  return {
    id: randomUUID(),
    issuerEventId: event.id,
    childId,
    cardId,
    merchantName: event.merchant,
    mcc,
    category: categoryOfPurchase(mcc, channel),
    channel,
    country,
    amountCents,
    originalAmount,
    originalCurrency,
    reversedCents: 0,
    ...decision,
  };
}

function postPurchase(account: LockedChild, { id, status, amountCents }: PurchaseRecord): void {
  const onlyChecksTheCard = amountCents === 0;
  if (onlyChecksTheCard) return;
  if (status === 'declined') return account.post('card_decline', id, 0);
  account.post('card_purchase', id, -amountCents);
  account.countUnexplained(1);
}

export class PurchaseService {
  constructor(private readonly needs: Needs) {}

  decide(event: PurchaseEvent): Promise<CardDecision> {
    return this.needs.ledger.book(event.cardId, async (booking) => {
      const account = await booking.lockCardHolder(event.cardId);
      return booking.once('issuer', event, async () => {
        const { id, allowedCategories, allowAbroad, balanceCents } = account.child;
        const cardState = found(await this.needs.cards.find(event.cardId)).state;
        const declineReason = reasonToDecline(
          { cardState, categories: switchesAllowing(allowedCategories), allowAbroad, balanceCents },
          event,
        );
        const decision: CardDecision = { status: declineReason ? 'declined' : 'approved', declineReason };

        const purchase = purchaseOf(event, id, decision);
        booking.batch.purchases.push(purchase);
        postPurchase(account, purchase);
        return decision;
      });
    });
  }

  /** Gives the centavos credited. */
  async reverse(event: ReversalEvent): Promise<number> {
    const { ledger, purchases, children } = this.needs;
    const { childId } = found(await purchases.findByEvent(event.purchaseId));
    const { guardianId } = found(await children.find(childId));
    return ledger.book(guardianId, async (booking) => {
      // The guardian too, since on a closed account the credit passes straight on.
      const sides = await lockBothSides(booking, guardianId, childId);
      return booking.once('issuer', event, () => this.credit(sides, event));
    });
  }

  private async credit(sides: BothSides, event: ReversalEvent): Promise<number> {
    const { purchases, ledgerRows } = this.needs;
    const { account } = sides;
    const purchase = found(await purchases.findByEvent(event.purchaseId));
    if (purchase.status === 'declined') return 0;

    const remainingCents = purchase.amountCents - purchase.reversedCents;
    const creditedCents = event.amountCents ?? remainingCents;
    if (creditedCents > remainingCents) throw new Refusal('over_reversed');
    if (creditedCents === 0) return 0;

    const whole = creditedCents === remainingCents;
    await purchases.update(purchase.id, {
      reversedCents: purchase.reversedCents + creditedCents,
      status: whole ? 'reversed' : 'approved',
    });
    await ledgerRows.reviseEntries(account.child.id, purchase.id, account.revision);
    if (whole && !(await purchases.isExplained(purchase.id))) account.countUnexplained(-1);
    account.post('reversal', purchase.id, creditedCents);
    if (account.child.status === 'closed') returnWholeBalance(sides);
    return creditedCents;
  }
}
