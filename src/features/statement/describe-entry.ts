import { priceOf, type Child, type Entry, type Purchase } from '@pataca/domain';

import { CATEGORY_EMBLEMS, type Emblem } from '@/constants/icons';
import type { Ink } from '@/constants/tokens';
import { explanationOf, type ShownExplanation } from '@/features/explanations/explanation.selectors';
import { gistOf } from '@/features/explanations/gist';
import type { Texts } from '@/i18n/use-texts';
import type { QueuedItem } from '@/store/outbox.slice';

import { describeDecline } from './describe-decline';
import { nameTransfer } from './name-transfer';
import { isMainEntry, stepOf } from './purchase-steps';
import { shopTitle } from './shop-title';

export interface EntryWords {
  emblem: Emblem;
  title: string;
  detail: string | null;
  /** Empty when this version of the app doesn't know it. */
  status: string;
  /** Set when the status calls for attention. */
  statusInk?: Ink;
  /** How a child is shown that status. */
  statusSign?: Emblem;
  /** The detail is what the child said. */
  explained?: boolean;
  amount: { children: string; ink: Ink; struck: boolean };
}

function describePurchase(
  entry: Entry,
  purchase: Purchase,
  child: Child | undefined,
  { standing, said }: ShownExplanation,
  t: Texts,
): Omit<EntryWords, 'amount'> {
  const { statuses } = t.statement;
  const shop = { emblem: CATEGORY_EMBLEMS[purchase.category], title: shopTitle(purchase, t) };
  const decline = describeDecline(purchase, child, t);
  const laterStep = { ...shop, detail: t.purchases.steps[stepOf(entry)], status: statuses.completed };
  if (entry.kind === 'reversal') return { ...laterStep, emblem: { icon: 'undo', ink: 'moneyIn' } };
  if (entry.kind === 'card_purchase' && !isMainEntry(entry)) return laterStep;
  if (decline)
    return {
      ...shop,
      detail: decline.reason,
      status: statuses.declined,
      statusInk: 'danger',
      statusSign: { icon: 'no', ink: 'violet' },
    };

  const bought = {
    ...shop,
    explained: said !== null,
    detail: said ? gistOf(said, t) : t.restrictions.categories[purchase.category].name,
  };
  if (purchase.status === 'unknown' || entry.kind === 'unknown') return { ...bought, status: '' };
  if (standing === 'unsent') return { ...bought, status: t.outbox.refused.item, statusInk: 'danger' };
  if (standing === 'queued' || standing === 'removing')
    return { ...bought, status: t.explanations.standings[standing], statusInk: 'quiet' };
  if (purchase.status === 'reversed') return { ...bought, status: statuses.reversed };
  if (purchase.dispute?.status === 'open')
    return {
      ...bought,
      status: t.disputes.status.open,
      statusInk: 'blue',
      statusSign: { icon: 'clock', ink: 'blue' },
    };
  const partly = purchase.chargedCents < priceOf(purchase) ? statuses.partlyReversed : null;
  if (standing === 'none')
    return {
      ...shop,
      detail: partly,
      status: statuses.unexplained,
      statusInk: 'waiting',
      statusSign: { icon: 'tell', ink: 'waiting' },
    };
  return { ...bought, status: partly ?? statuses.approved };
}

/** How an entry reads, the same in its row, its page and its toast. */
export function describeEntry(
  entry: Entry,
  t: Texts,
  child: Child | undefined,
  queue: QueuedItem[] = [],
): EntryWords {
  const { purchase, transfer, amountCents } = entry;
  const ink = amountCents > 0 ? 'moneyIn' : 'moneyOut';
  const amount: EntryWords['amount'] = purchase?.declineReason
    ? { children: t.format.money(purchase.amountCents), ink: 'quiet', struck: true }
    : { children: t.format.signedMoney(amountCents), ink, struck: false };
  if (purchase)
    return { ...describePurchase(entry, purchase, child, explanationOf(entry, queue), t), amount };
  const known = entry.kind !== 'unknown' && transfer?.status !== 'unknown';
  return { ...nameTransfer(entry, child, t), status: known ? t.statement.statuses.completed : '', amount };
}

/** The ledger counts savings too, unlike the large figure. */
export function balanceAfter({ balanceAfterCents }: Entry, { savedCents }: Child, t: Texts): string {
  const balance = t.format.money(balanceAfterCents);
  return savedCents > 0 ? t.goals.withPiggyBank(balance) : balance;
}
