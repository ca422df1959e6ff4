import {
  judgePurchase,
  switchesAllowing,
  type CardDecision,
  type IssuerEvent,
  type AtAShop,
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

/** The rules that another feature keeps. The query joins the decision's one read. */
export type CardRule = (
  childId: Query<string | null>,
  shop: Pick<AtAShop, 'shopName' | 'country'>,
) => Query<Partial<SpendingRules>>;

interface Facts {
  account: ChildAccount;
  card: CardRecord;
  otherRules: Partial<SpendingRules>[];
}

async function decline(account: ChildAccount, purchase: PurchaseRecord): Promise<void> {
  const onlyChecksTheCard = purchase.amountCents === 0;
  const entryId = onlyChecksTheCard ? null : account.post('card_decline', purchase.id, 0);
  account.booking.insert(Purchases, { ...purchase, entryId });
  if (purchase.cardState === 'cancelled')
    await mailGuardians(account, lostCardLetters(account.child.firstName, purchase.cardLast4), {
      topic: 'cancelled card',
      perHour: 1,
    });
}

export async function bookDecision(
  { account, card, otherRules }: Facts,
  event: PurchaseEvent,
  shopName: string,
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
  Object.assign(rules, ...otherRules);

  const attempt = newPurchase(card, event, spendingTime(account));
  const { obstacles, usedPass } = judgePurchase(rules, { shopName, ...attempt }, attempt.createdAt);
  if (usedPass) account.change({ passes: child.passes.filter((pass) => pass !== usedPass) });
  const [declineReason] = obstacles;
  if (declineReason) {
    await decline(account, { ...attempt, status: 'declined', declineReason, obstacles });
    return { status: 'declined', declineReason };
  }
  const approved = { account, purchase: attempt, isNew: true, explained: false };
  await addToPurchase(approved, 'authorisedCents', event.amountCents);
  return APPROVED;
}
