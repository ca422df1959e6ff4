/** The totals of all that the issuer has said of a purchase. Each only grows, so the order of events cannot matter. */
export interface PurchaseSums {
  /** 0 for a purchase that was declined, or cleared before any decision. */
  authorisedCents: number;
  /** The part of the authorisation that was released. */
  reversedCents: number;
  clearedCents: number;
  creditedCents: number;
}

export const NO_SUMS: PurchaseSums = {
  authorisedCents: 0,
  reversedCents: 0,
  clearedCents: 0,
  creditedCents: 0,
};

/** The first clearing replaces the authorisation, and later ones add to it. */
export function costOf({ authorisedCents, reversedCents, clearedCents }: PurchaseSums): number {
  return clearedCents > 0 ? clearedCents : authorisedCents - reversedCents;
}

/** What the purchase has taken from the balance. It is below zero when more came back than went out. */
export function netCostOf(sums: PurchaseSums): number {
  return costOf(sums) - sums.creditedCents;
}

/** What the shop asked for in the end, before any refund. */
export function priceOf({ clearedCents, amountCents }: PurchaseSums & { amountCents: number }): number {
  return clearedCents || amountCents;
}

export const DISPUTE_REASONS = ['not_recognised', 'charged_twice', 'wrong_amount'] as const;
export type DisputeReason = (typeof DISPUTE_REASONS)[number];
export const DISPUTE_OUTCOMES = ['won', 'lost'] as const;
export type DisputeOutcome = (typeof DISPUTE_OUTCOMES)[number];
