import { netCostOf, type PurchaseSums } from '@pataca/domain';

import { returnWholeBalance } from '../../core/ledger/book-transfer';
import type { ChildAccount } from '../../core/ledger/child-account';
import type { EntryRecord } from '../../core/ledger/entry.model';
import { mailGuardians } from '../../core/ledger/mail';
import { invalidFields } from '../../platform/refusal';
import { freeSavingsAboveBalance } from '../goals/savings';
import { countSpending } from '../limits/count-spending';

import { belowZeroLetters } from './purchase.letters';
import { Purchases, type PurchaseRecord } from './purchase.model';

/** A purchase as a booking found it, or made it. */
export interface PurchaseInHand {
  account: ChildAccount;
  purchase: PurchaseRecord;
  isNew: boolean;
  explained: boolean;
}

const CAUSES: Record<keyof PurchaseSums, EntryRecord['cause']> = {
  authorisedCents: null,
  reversedCents: null,
  clearedCents: 'clearing',
  creditedCents: 'credit',
};

/** All that follows when a purchase moves a balance. */
async function afterBalanceMoved(account: ChildAccount, gainCents: number): Promise<void> {
  const { firstName, balanceCents, status } = account.child;
  await freeSavingsAboveBalance(account);
  if (status === 'closed') await returnWholeBalance(account);
  if (balanceCents < 0 && balanceCents - gainCents >= 0)
    await mailGuardians(account, belowZeroLetters(firstName, -balanceCents), {
      topic: 'below zero',
      perHour: 5,
    });
}

/** The one way that a purchase's cost changes: it adds to one of its sums, and posts the difference that this makes. */
export async function addToPurchase(
  { account, purchase: before, isNew, explained }: PurchaseInHand,
  sum: keyof PurchaseSums,
  cents: number,
): Promise<PurchaseRecord> {
  const purchase = { ...before, [sum]: before[sum] + cents };
  if (!Number.isSafeInteger(purchase[sum]))
    throw invalidFields({ amountCents: "The purchase's total would be too large to keep exactly" });
  purchase.chargedCents = Math.max(0, netCostOf(purchase));
  purchase.status = purchase.chargedCents > 0 ? 'approved' : 'reversed';
  countSpending(account, purchase, purchase.chargedCents - before.chargedCents);

  const { id } = purchase;
  const gainCents = netCostOf(before) - netCostOf(purchase);
  if (gainCents !== 0) {
    const entryId = account.post(gainCents < 0 ? 'card_purchase' : 'reversal', id, gainCents, CAUSES[sum]);
    if (gainCents < 0) purchase.entryId ??= entryId;
    await afterBalanceMoved(account, gainCents);
  }
  if (!explained && purchase.chargedCents > 0 !== before.chargedCents > 0)
    account.count('unexplainedCount', purchase.chargedCents > 0 ? 1 : -1);

  if (isNew) account.booking.insert(Purchases, purchase);
  else {
    const { chargedCents, status, entryId } = purchase;
    account.booking.update(Purchases, { id }, { [sum]: purchase[sum], chargedCents, status, entryId });
    account.reviseEntries(id);
  }
  return purchase;
}
