import type { Entry, Purchase } from '@pataca/domain';

import { CATEGORY_EMBLEMS, type Emblem } from '@/constants/icons';
import type { Ink } from '@/constants/tokens';
import { explanationOf, type ShownExplanation } from '@/features/explanations/explanation.selectors';
import { gistOf } from '@/features/explanations/gist';
import type { Texts } from '@/i18n/use-texts';
import type { QueuedItem } from '@/store/outbox.slice';

export interface EntryWords {
  emblem: Emblem;
  title: string;
  detail: string | null;
  status: string;
  /** Set when the status calls for attention. */
  statusInk?: Ink;
  amount: { children: string; ink: Ink; struck: boolean };
}

function describePurchase(
  entry: Entry,
  purchase: Purchase,
  { standing, said }: ShownExplanation,
  t: Texts,
): Omit<EntryWords, 'amount'> {
  const { statuses, declineReasons, kinds } = t.statement;
  const shop = { emblem: CATEGORY_EMBLEMS[purchase.category], title: purchase.merchantName };
  if (entry.kind === 'reversal')
    return {
      ...shop,
      emblem: { icon: 'undo', ink: 'moneyIn' },
      detail: kinds.reversal,
      status: statuses.completed,
    };
  if (purchase.declineReason)
    return {
      ...shop,
      detail: declineReasons[purchase.declineReason],
      status: statuses.declined,
      statusInk: 'danger',
    };

  const detail = said ? gistOf(said, t) : t.restrictions.categories[purchase.category].name;
  if (standing === 'unsent') return { ...shop, detail, status: t.explanations.notSent, statusInk: 'danger' };
  if (standing === 'queued' || standing === 'removing')
    return { ...shop, detail, status: t.explanations.standings[standing], statusInk: 'quiet' };
  if (purchase.status === 'reversed') return { ...shop, detail, status: statuses.reversed };
  const partly = purchase.reversedCents > 0 ? statuses.partlyReversed : null;
  if (standing === 'none')
    return { ...shop, detail: partly, status: statuses.unexplained, statusInk: 'waiting' };
  return { ...shop, detail, status: partly ?? statuses.approved };
}

/** How an entry reads, the same in its row, its page and its toast. */
export function describeEntry(entry: Entry, t: Texts, queue: QueuedItem[] = []): EntryWords {
  const { purchase, transfer, amountCents } = entry;
  const ink = amountCents > 0 ? 'moneyIn' : 'moneyOut';
  const amount: EntryWords['amount'] = purchase?.declineReason
    ? { children: t.format.money(purchase.amountCents), ink: 'quiet', struck: true }
    : { children: t.format.signedMoney(amountCents), ink, struck: false };
  if (purchase) return { ...describePurchase(entry, purchase, explanationOf(entry, queue), t), amount };
  return {
    emblem: { icon: ink, ink },
    title: t.statement.kinds[amountCents > 0 ? 'transfer_in' : 'transfer_out'],
    detail: transfer?.requestId ? t.statement.approvedRequest : (transfer?.note ?? null),
    status: t.statement.statuses.completed,
    amount,
  };
}
