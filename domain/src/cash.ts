/** Brazil's notes and coins, in centavos, largest first. */
const NOTES = [20_000, 10_000, 5000, 2000, 1000, 500, 200] as const;
const COINS = [100, 50, 25, 10, 5, 1] as const;

export type Denomination = (typeof NOTES)[number] | (typeof COINS)[number];

export interface CashPile {
  cents: Denomination;
  count: number;
}

export const isNote = (cents: Denomination): boolean => cents > COINS[0];

export const worthOf = (piles: CashPile[]): number =>
  piles.reduce((sum, { cents, count }) => sum + cents * count, 0);

/** A sum as a cashier would count it out. A debt has no notes. */
export function countOut(totalCents: number): CashPile[] {
  let left = totalCents;
  return [...NOTES, ...COINS].flatMap((cents) => {
    if (left < cents) return [];
    const count = Math.floor(left / cents);
    left %= cents;
    return { cents, count };
  });
}
