import {
  judgePurchase,
  switchesAllowing,
  type CardDecision,
  type Channel,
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
import { cancelledCardLetters } from './purchase.letters';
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

type Judged = ReturnType<typeof judgePurchase> & { attempt: PurchaseRecord };

async function decline(account: ChildAccount, purchase: PurchaseRecord): Promise<void> {
  const onlyChecksTheCard = purchase.amountCents === 0;
  const entryId = onlyChecksTheCard ? null : account.post('card_decline', purchase.id, 0);
  account.booking.insert(Purchases, { ...purchase, entryId });
  if (purchase.cardState === 'cancelled')
    await mailGuardians(account, cancelledCardLetters(account.child.firstName, purchase.cardLast4), {
      topic: 'cancelled card',
      perHour: 1,
    });
}

function spendingRules({ account: { child, availableCents }, card, otherRules }: Facts): SpendingRules {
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
  return rules;
}

/** A guess at an unknown channel could get round a switch, so it must pass as both, unless a pass answers one. */
function judgeAsBoth(judgeAs: (channel: Channel) => Judged): Judged {
  const [inStore, online] = [judgeAs('in_store'), judgeAs('online')];
  const both = [inStore, online];
  return (
    both.find(({ usedPass }) => usedPass) ?? both.find(({ obstacles }) => obstacles.length > 0) ?? inStore
  );
}

export async function bookDecision(
  facts: Facts,
  event: PurchaseEvent,
  shopName: string,
): Promise<CardDecision> {
  const { account, card } = facts;
  function judgeAs(channel: Channel): Judged {
    const attempt = newPurchase(card, event, channel, spendingTime(account));
    return { attempt, ...judgePurchase(spendingRules(facts), { shopName, ...attempt }, attempt.createdAt) };
  }

  const { attempt, obstacles, usedPass } = event.channel ? judgeAs(event.channel) : judgeAsBoth(judgeAs);
  if (usedPass) account.change({ passes: account.child.passes.filter((pass) => pass !== usedPass) });
  const [declineReason] = obstacles;
  if (declineReason) {
    await decline(account, { ...attempt, status: 'declined', declineReason, obstacles });
    return { status: 'declined', declineReason };
  }
  const approved = { account, purchase: attempt, isNew: true, explained: false };
  await addToPurchase(approved, 'authorisedCents', event.amountCents);
  return APPROVED;
}
