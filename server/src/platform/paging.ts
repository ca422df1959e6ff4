/** Asks for one row more than the page holds, which tells whether another page follows. */
export async function readPage<Row>(
  limit: number,
  read: (limit: number) => Promise<Row[]>,
  cursorOf: (row: Row) => number,
): Promise<{ rows: Row[]; nextBefore: number | null }> {
  const rows = await read(limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { rows: rows.slice(0, limit), nextBefore: last ? cursorOf(last) : null };
}
