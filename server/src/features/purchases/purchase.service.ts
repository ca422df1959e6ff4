import type { CardDecision, IssuerEvent } from '@pataca/domain';

import type { Core } from '../../core/core';
import { Outcomes } from '../../core/ledger/outcome.model';
import { listOf } from '../../platform/database/query';
import type { Deadline } from '../../platform/deadline';
import { found, Refusal } from '../../platform/refusal';
import { Cards, childOfCard } from '../cards/card.model';

import { addToPurchase, type PurchaseInHand } from './add-to-purchase';
import { purchaseFor, type ClearingOrCredit } from './clearing';
import { APPROVED, bookDecision, type CardRule, type PurchaseEvent } from './decision';
import { shopOfEvent } from './new-purchase';
import { isExplained } from './purchase-explanations';
import { Purchases } from './purchase.model';
import { bookReversal, forestallPurchase, type ReversalEvent } from './reversal';

const LATE: CardDecision = { status: 'declined', declineReason: 'late' };

export class PurchaseService {
  private readonly rules: CardRule[] = [];

  constructor(private readonly core: Core) {}

  addRule(rule: CardRule): void {
    this.rules.push(rule);
  }

  decide(event: PurchaseEvent, deadline?: Deadline): Promise<CardDecision> {
    const childId = childOfCard(event.cardId);
    const shop = shopOfEvent(event);
    return this.core.issuerLedger.book(
      (booking) => ({
        account: booking.child('system', childId),
        outcome: booking.outcome('issuer', event),
        card: Cards.one({ id: event.cardId }).map(found),
        clearedAlready: Purchases.count({ issuerEventId: event.id, cardId: event.cardId }),
        otherRules: listOf(this.rules.map((rule) => rule(childId, shop))),
      }),
      (facts) =>
        facts.outcome.once(() => {
          if (facts.outcome.hasPlaceholder) return LATE;
          return facts.clearedAlready ? APPROVED : bookDecision(facts, event, shop.shopName);
        }),
      deadline,
    );
  }

  /** Gives what the whole purchase is now charged. */
  clear(event: IssuerEvent<'purchase.cleared'>): Promise<number> {
    return this.withPurchaseFor(
      event,
      async (purchase) => (await addToPurchase(purchase, 'clearedCents', event.amountCents)).chargedCents,
    );
  }

  async credit(event: IssuerEvent<'card.credited'>): Promise<void> {
    await this.withPurchaseFor(
      event,
      async (purchase) => void (await addToPurchase(purchase, 'creditedCents', event.amountCents)),
    );
  }

  /** Gives the centavos credited. */
  reverse(event: ReversalEvent): Promise<number> {
    return this.core.issuerLedger.book(
      (booking) => ({
        // A repeat may add the card, and release 1 did not keep it.
        outcome: booking.outcome('issuer', { ...event, cardId: null }),
        idIsTaken: Outcomes.count({ scope: 'issuer', id: event.purchaseId }),
        purchase: Purchases.one(
          { issuerEventId: event.purchaseId },
          {
            // Of the purchases that share an id, at most one was authorised.
            orderBy: 'authorisedCents',
            descending: true,
            with: (row) => ({ account: booking.child('system', row.childId), explained: isExplained(row) }),
          },
        ),
      }),
      async ({ outcome, idIsTaken, purchase }, booking) => {
        const mayStillCome = !idIsTaken && !outcome.isRepeat && event.purchaseId !== event.id;
        // Another card's clearing may have named the id first.
        const isNamesake = mayStillCome && event.cardId !== null && event.cardId !== purchase?.cardId;
        if (purchase && !isNamesake) return outcome.once(() => bookReversal(purchase, event));
        if (mayStillCome && !(await forestallPurchase(booking, event)))
          return new Refusal('not_found', 'That purchase has not arrived');
        return outcome.once(() => 0);
      },
    );
  }

  private withPurchaseFor<Result>(
    event: ClearingOrCredit,
    book: (purchase: PurchaseInHand) => Promise<Result>,
  ): Promise<Result> {
    const { id, cardId, purchaseId } = event;
    return this.core.issuerLedger.book(
      (booking) => ({
        account: booking.child('system', childOfCard(cardId)),
        outcome: booking.outcome('issuer', event),
        card: Cards.one({ id: cardId }).map(found),
        namesakes: Purchases.all(
          { issuerEventId: { in: [purchaseId ?? id, id] } },
          { with: (row) => ({ explained: isExplained(row) }) },
        ),
      }),
      (facts) => facts.outcome.once(() => book(purchaseFor(facts, event))),
    );
  }
}
