import {
  judgePurchase,
  shopNameOf,
  switchesAllowing,
  type CardDecision,
  type IssuerEvent,
  type SpendingRules,
} from '@pataca/domain';

import type { ChildAccount } from '../../core/ledger/child-account';
import { mailGuardians } from '../../core/ledger/mail';
import type { Query } from '../../platform/database/query';
import type { CardRecord } from '../cards/card.model';
import { spendingTime } from '../limits/count-spending';

import { addToPurchase } from './add-to-purchase';
import { newPurchase } from './new-purchase';
import { lostCardLetters } from './purchase.letters';
import { Purchases, type PurchaseRecord } from './purchase.model';

export type PurchaseEvent = IssuerEvent<'purchase.requested'>;

export const APPROVED: CardDecision = { status: 'approved', declineReason: null };

/** What another feature brings to one decision. */
interface RulePart {
  rules: Partial<SpendingRules>;
  /** Runs in the decision's booking, whether the purchase was approved or declined. */
  onDecided?: (account: ChildAccount, purchase: PurchaseRecord) => void | Promise<void>;
}

/** The query joins the decision's one read. */
export type CardRule = (childId: Query<string | null>, event: PurchaseEvent) => Query<RulePart>;

async function decline(account: ChildAccount, purchase: PurchaseRecord): Promise<PurchaseRecord> {
  const onlyChecksTheCard = purchase.amountCents === 0;
  const declined = {
    ...purchase,
    entryId: onlyChecksTheCard ? null : account.post('card_decline', purchase.id, 0),
  };
  account.booking.insert(Purchases, declined);
  if (purchase.cardState === 'cancelled')
    await mailGuardians(account, lostCardLetters(account.child.firstName, purchase.cardLast4), {
      topic: 'cancelled card',
      perHour: 1,
    });
  return declined;
}

export async function bookDecision(
  { account, card, parts }: { account: ChildAccount; card: CardRecord; parts: RulePart[] },
  event: PurchaseEvent,
): Promise<CardDecision> {
  const { child, availableCents } = account;
  const rules: SpendingRules = {
    cardState: card.state,
    categories: switchesAllowing(child.allowedCategories),
    allowAbroad: child.allowAbroad,
    abroadUntil: child.abroadUntil,
    availableCents,
    limits: child.limits,
    shops: [],
    passes: child.passes,
  };
  for (const part of parts) Object.assign(rules, part.rules);

  const attempt = newPurchase(card, event, spendingTime(account));
  const { obstacles, usedPass } = judgePurchase(
    rules,
    { ...attempt, shopName: shopNameOf(attempt) },
    attempt.createdAt,
  );
  if (usedPass) account.change({ passes: child.passes.filter((pass) => pass !== usedPass) });
  const [declineReason] = obstacles;
  const decision: CardDecision = declineReason ? { status: 'declined', declineReason } : APPROVED;
  const purchase = await (declineReason
    ? decline(account, { ...attempt, status: 'declined', declineReason, obstacles })
    : addToPurchase(
        { account, purchase: attempt, isNew: true, explained: false },
        'authorisedCents',
        event.amountCents,
      ));
  for (const { onDecided } of parts) await onDecided?.(account, purchase);
  return decision;
}
