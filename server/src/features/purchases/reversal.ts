import { costOf, type IssuerEvent } from '@pataca/domain';
import { milliseconds } from 'date-fns/milliseconds';

import type { Booking } from '../../core/ledger/booking';
import type { ChildAccount } from '../../core/ledger/child-account';
import { Outcomes, PLACEHOLDER } from '../../core/ledger/outcome.model';
import { Refusal } from '../../platform/refusal';
import { childOfCard } from '../cards/card.model';

import { addToPurchase } from './add-to-purchase';
import type { PurchaseRecord } from './purchase.model';

export type ReversalEvent = IssuerEvent<'purchase.reversed'>;

const WAIT_FOR_PURCHASE_MS = milliseconds({ minutes: 1 });

/** Gives the centavos credited. */
export async function bookReversal(
  { account, explained, ...purchase }: PurchaseRecord & { account: ChildAccount; explained: boolean },
  { amountCents }: ReversalEvent,
): Promise<number> {
  if (purchase.status === 'declined' || purchase.clearedCents > 0) return 0;
  const remainingCents = costOf(purchase);
  const creditedCents = amountCents ?? remainingCents;
  if (creditedCents > remainingCents) throw new Refusal('over_reversed');
  if (creditedCents > 0)
    await addToPurchase({ account, purchase, explained, isNew: false }, 'reversedCents', creditedCents);
  return creditedCents;
}

/** A reversal that names no card of ours may have overtaken a purchase that is only slow, so it waits a while. */
async function stopsWaiting(
  booking: Booking,
  { purchaseId, cardId, amountCents }: ReversalEvent,
): Promise<boolean> {
  if (amountCents !== null) return false;
  if (cardId !== null && (await booking.read(childOfCard(cardId)))) return true;
  const firstDelivery = await booking.read(booking.outcome('awaited purchase', { id: purchaseId }));
  const nowMs = booking.now.getTime();
  return nowMs - (await firstDelivery.once(() => nowMs)) >= WAIT_FOR_PURCHASE_MS;
}

/**
 * For a reversal that came before its purchase. It stores a placeholder for the purchase's outcome, and
 * since an id has only one, a purchase that is being decided at this moment cannot also be booked.
 */
export async function forestallPurchase(booking: Booking, event: ReversalEvent): Promise<boolean> {
  if (!(await stopsWaiting(booking, event))) return false;
  booking.insert(Outcomes, {
    scope: 'issuer',
    id: event.purchaseId,
    fingerprint: PLACEHOLDER,
    childId: null,
    result: null,
  });
  return true;
}
