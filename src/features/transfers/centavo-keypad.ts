/** Well above the ceiling, so that an amount above it can be typed and be told why it is refused. */
const MOST_CENTS = 99_999_999;

/** Fills centavos first, as Brazilian bank apps do: 5, 0, 0, 0 gives R$ 50,00. */
export function withDigits(cents: number, digits: string): number {
  const next = Number(`${cents}${digits}`);
  return next > MOST_CENTS ? cents : next;
}

export function withoutLastDigit(cents: number): number {
  return Math.floor(cents / 10);
}
