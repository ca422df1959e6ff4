import { namedCreditOf, type Entry } from '@pataca/domain';

import type { Texts } from '@/i18n/use-texts';

import { stepOf } from './purchase-steps';

/** An entry as one sentence for a child to hear. `title` is its row's. */
export function tellEntry(entry: Entry, title: string, t: Texts, now: Date): string {
  const { purchase, amountCents, occurredAt } = entry;
  const { spoken, format } = t;
  const day = format.day(occurredAt, now);
  const amount = format.money(Math.abs(amountCents));
  if (!purchase) return spoken.transfer(day, namedCreditOf(entry.transfer) ? `${title}:` : title, amount);
  if (purchase.declineReason) return spoken.declined(day, format.money(purchase.amountCents), title);
  if (stepOf(entry) === 'chargedLater') return t.purchases.chargedMore(day, amount, title);
  return (amountCents > 0 ? spoken.cameBack : spoken.spent)(day, amount, title);
}
