import { randomUUID } from 'node:crypto';

import {
  categoryOfPurchase,
  reasonToDecline,
  switchesAllowing,
  type CardDecision,
  type CardState,
  type IssuerEvent,
  type SpendingRules,
} from '@pataca/domain';

import type { ChildAccount } from '../../core/ledger/child-account';
import type { Query } from '../../platform/database/query';

import { Purchases, type PurchaseRecord } from './purchase.model';

export type PurchaseEvent = Extract<IssuerEvent, { type: 'purchase.requested' }>;

/** What another feature brings to one decision. */
interface RulePart {
  rules: Partial<SpendingRules>;
  /** Runs in the decision's booking, whether the purchase was approved or declined. */
  onDecided?: (account: ChildAccount, purchase: PurchaseRecord) => void | Promise<void>;
}

/** The query joins the decision's one read. */
export type CardRule = (childId: Query<string | null>, event: PurchaseEvent) => Query<RulePart>;

export async function bookDecision(
  { account, cardState, parts }: { account: ChildAccount; cardState: CardState; parts: RulePart[] },
  event: PurchaseEvent,
): Promise<CardDecision> {
  const { child, booking, availableCents } = account;
  const rules: SpendingRules = {
    cardState,
    categories: switchesAllowing(child.allowedCategories),
    allowAbroad: child.allowAbroad,
    balanceCents: availableCents,
  };
  for (const part of parts) Object.assign(rules, part.rules);
  const declineReason = reasonToDecline(rules, event);
  const status = declineReason ? 'declined' : 'approved';

  const { cardId, mcc, channel, country, amountCents, originalAmount, originalCurrency } = event;
  const purchase: PurchaseRecord = {
    id: randomUUID(),
    issuerEventId: event.id,
    childId: child.id,
    cardId,
    merchantName: event.merchant,
    mcc,
    category: categoryOfPurchase(mcc, channel),
    channel,
    country,
    amountCents,
    originalAmount,
    originalCurrency,
    status,
    declineReason,
    reversedCents: 0,
  };
  booking.insert(Purchases, purchase);
  postPurchase(account, purchase);
  for (const { onDecided } of parts) await onDecided?.(account, purchase);
  return { status, declineReason };
}

function postPurchase(account: ChildAccount, { id, status, amountCents }: PurchaseRecord): void {
  const onlyChecksTheCard = amountCents === 0;
  if (onlyChecksTheCard) return;
  if (status === 'declined') return account.post('card_decline', id, 0);
  account.post('card_purchase', id, -amountCents);
  account.countUnexplained(1);
}
