/** Takes rows that were read with a limit one above the page's, which tells whether another page follows. */
export function pageOf<Row>(
  rows: Row[],
  limit: number,
  cursorOf: (row: Row) => number,
): { rows: Row[]; nextBefore: number | null } {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { rows: rows.slice(0, limit), nextBefore: last ? cursorOf(last) : null };
}
