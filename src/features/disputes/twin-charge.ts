import { shopKey, type Entry } from '@pataca/domain';
import { milliseconds } from 'date-fns/milliseconds';

import type { Thunk } from '@/store/phone-store';

/** Shorter than a day, since a child may buy the same snack every morning. */
const SAME_VISIT_MS = milliseconds({ hours: 12 });
/** A clearing that lost its link to an authorisation comes days after it. */
const CLEARING_DELAY_MS = milliseconds({ days: 7 });
const ENTRIES_EACH_SIDE = 50;

const timeBetween = (one: Entry, other: Entry): number =>
  Math.abs(Date.parse(one.occurredAt) - Date.parse(other.occurredAt));

function areTwins(one: Entry, other: Entry): boolean {
  if (one.id === other.id || one.amountCents !== other.amountCents || other.kind !== 'card_purchase')
    return false;
  if (!one.purchase || !other.purchase?.chargedCents || shopKey(one.purchase) !== shopKey(other.purchase))
    return false;
  // A purchase that was released and then cleared has two equal charges, but costs only one.
  if (one.purchase.id === other.purchase.id) return one.purchase.chargedCents >= -2 * one.amountCents;
  return timeBetween(one, other) <= (one.cause === other.cause ? SAME_VISIT_MS : CLEARING_DELAY_MS);
}

/** The nearest other charge of the same amount by the same shop that has not been given back. */
export function twinOf(entry: Entry, others: Entry[]): Entry | undefined {
  return others
    .filter((other) => areTwins(entry, other))
    .sort((one, other) => timeBetween(entry, one) - timeBetween(entry, other))[0];
}

export function loadChargesAround({ childId, sequence }: Entry): Thunk<Promise<Entry[]>> {
  return async (_dispatch, _getState, { api }) => {
    const around = { before: sequence + ENTRIES_EACH_SIDE, limit: 2 * ENTRIES_EACH_SIDE };
    return (await api.statementPage({ childId, filter: 'out', ...around })).entries;
  };
}
