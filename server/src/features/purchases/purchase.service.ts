import type { CardDecision } from '@pataca/domain';

import type { Core } from '../../core/core';
import { Outcomes } from '../../core/ledger/outcome.model';
import { listOf } from '../../platform/database/query';
import type { Deadline } from '../../platform/deadline';
import { found, Refusal } from '../../platform/refusal';
import { Cards, childOfCard } from '../cards/card.model';

import { bookDecision, type CardRule, type PurchaseEvent } from './decision';
import { isExplained } from './purchase-explanations';
import { Purchases } from './purchase.model';
import { bookReversal, forestallPurchase, type ReversalEvent } from './reversal';

export class PurchaseService {
  private readonly rules: CardRule[] = [];

  constructor(private readonly core: Core) {}

  addRule(rule: CardRule): void {
    this.rules.push(rule);
  }

  decide(event: PurchaseEvent, deadline?: Deadline): Promise<CardDecision> {
    const childId = childOfCard(event.cardId);
    return this.core.issuerLedger.book(
      (booking) => ({
        account: booking.child('system', childId),
        outcome: booking.outcome('issuer', event),
        cardState: Cards.value('state', { id: event.cardId }).map(found),
        parts: listOf(this.rules.map((rule) => rule(childId, event))),
      }),
      (facts) => facts.outcome.once(() => bookDecision(facts, event)),
      deadline,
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
            with: ({ id, childId }) => ({
              account: booking.child('system', childId),
              explained: isExplained(id),
            }),
          },
        ),
      }),
      async ({ outcome, idIsTaken, purchase }, booking) => {
        if (purchase) return outcome.once(() => bookReversal(purchase, event));
        const cannotCome =
          idIsTaken || event.purchaseId === event.id || (await forestallPurchase(booking, event));
        return cannotCome ? outcome.once(() => 0) : new Refusal('not_found', 'That purchase has not arrived');
      },
    );
  }
}
