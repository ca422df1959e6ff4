// Money is held in three tables: children's entries, guardians' bank movements and goals' moves.
// Here each of their rows is a line: whose it is, what caused it, and last its amount.

const line = (...words) => words.filter((word) => word !== null).join(' ');

export const movesMoney = (row) => !row.endsWith(' 0');

export const cardRow = (child, kind, merchant, cents) => line(child.id, kind, merchant, cents);
export const bankRow = (guardian, eventId, cents) => line(guardian.id, 'bank', eventId, cents);
export const goalRow = (goalId, origin, id, cents) => line(goalId, 'goal', origin, id, cents);

/** Both sides of a transfer. `cents` is what the child gains. */
export const transferRows = (guardian, child, origin, id, cents) => [
  line(child.id, cents > 0 ? 'transfer_in' : 'transfer_out', origin, id, cents),
  line(guardian.id, 'transfer', origin, id, -cents),
];

/** The server chooses most transfers' ids, so each goes by its request, its standing order or its note. */
const TRANSFER = `t.origin, coalesce(t."requestId"::text, t."orderId"::text, t.note)`;

export async function rowsStoredSince(cluster, since) {
  const rows = await cluster.sql(
    `SELECT concat_ws(' ', e."childId", e.kind, e.cause, ${TRANSFER}, p."merchantName", e."amountCents") AS line
    FROM entries e LEFT JOIN transfers t ON t.id = e."refId" LEFT JOIN purchases p ON p.id = e."refId"
    WHERE e."occurredAt" >= $1
    UNION ALL
    SELECT concat_ws(' ', m."guardianId", m.source, ${TRANSFER}, nullif(m."refId", t.id::text), m."amountCents")
    FROM bank_movements m LEFT JOIN transfers t ON t.id = m."refId"::uuid WHERE m."createdAt" >= $1
    UNION ALL
    SELECT concat_ws(' ', "goalId", 'goal', origin, CASE WHEN origin IN ('guardian', 'request') THEN id END, "amountCents")
    FROM goal_moves WHERE "createdAt" >= $1`,
    [since],
  );
  return rows.map((row) => row.line);
}
