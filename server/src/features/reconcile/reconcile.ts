import { formatReais } from '@pataca/domain';
import { QueryTypes, type Sequelize } from 'sequelize';

/** Gives a line for each thing that is wrong. One statement reads one snapshot, so it is safe beside a running server. */
type Check = (sequelize: Sequelize) => Promise<string[]>;

function check<Row extends object>(sql: string, describe: (row: Row) => string): Check {
  return async (sequelize) => (await sequelize.query<Row>(sql, { type: QueryTypes.SELECT })).map(describe);
}

const balancesMatchTheirRows = check<{ owner: string; id: string; stored: number; recomputed: number }>(
  `SELECT * FROM (
    SELECT 'guardian' AS owner, g.id, g."balanceCents" AS stored, coalesce(sum(m."amountCents"), 0)::bigint AS recomputed
    FROM guardians g LEFT JOIN bank_movements m ON m."guardianId" = g.id GROUP BY g.id
    UNION ALL
    SELECT 'child', c.id, c."balanceCents", coalesce(sum(e."amountCents"), 0)::bigint
    FROM children c LEFT JOIN entries e ON e."childId" = c.id GROUP BY c.id
  ) balances WHERE stored <> recomputed ORDER BY owner, id`,
  ({ owner, id, stored, recomputed }) =>
    `${owner} ${id}: stored ${formatReais(stored, 'en')}, recomputed ${formatReais(recomputed, 'en')}`,
);

// Each side that a completed transfer calls for counts 1, and each side that is stored counts -1.
const transfersHaveBothSides = check<{ id: string; side: string }>(
  `SELECT DISTINCT id, side FROM (
    SELECT id::text, side, owner, sign * CASE direction WHEN 'to_child' THEN 1 ELSE -1 END * "amountCents" AS cents, 1 AS count
    FROM transfers, LATERAL (VALUES ('child', "childId", 1), ('guardian', "guardianId", -1)) sides (side, owner, sign)
    WHERE status = 'completed'
    UNION ALL
    SELECT "refId"::text, 'child', "childId", "amountCents", -1 FROM entries WHERE kind IN ('transfer_in', 'transfer_out')
    UNION ALL
    SELECT "refId", 'guardian', "guardianId", "amountCents", -1 FROM bank_movements WHERE source = 'transfer'
  ) sides GROUP BY id, side, owner, cents HAVING sum(count) <> 0 ORDER BY id, side`,
  ({ id, side }) => `transfer ${id}: the ${side}'s side does not match it`,
);

// The rule is spelt out again here on purpose, so that a fault in the code that books it shows.
const purchasesMatchTheirEntries = check<{ id: string }>(
  `SELECT coalesce(p.id, e."refId") AS id FROM (
    SELECT id, "childId", "chargedCents",
      coalesce(nullif("clearedCents", 0), "authorisedCents" - "reversedCents") - "creditedCents" AS cost FROM purchases
  ) p FULL JOIN (
    SELECT "refId", "childId", -sum("amountCents") AS taken FROM entries
    WHERE kind IN ('card_purchase', 'card_decline', 'reversal') GROUP BY "refId", "childId"
  ) e ON e."refId" = p.id AND e."childId" = p."childId"
  WHERE cost IS DISTINCT FROM coalesce(taken, 0) OR "chargedCents" <> greatest(cost, 0) ORDER BY 1`,
  ({ id }) => `purchase ${id}: its entries do not add up to its cost`,
);

const limitsMatchTheirPurchases = check<{ id: string; name: string; stored: number; recomputed: number }>(
  `SELECT * FROM (
    SELECT c.id, coalesce(l.category, 'all spending') || ' per ' || l.period AS name, l."spentCents" AS stored, (
      SELECT coalesce(sum(p."chargedCents"), 0)::bigint FROM purchases p
      WHERE p."childId" = c.id AND p.category = coalesce(l.category, p.category) AND p."createdAt" < l."resetsAt"
        AND p."createdAt" >= date_trunc(l.period, l."resetsAt" - interval '1 second', 'America/Sao_Paulo')
    ) AS recomputed
    FROM children c, jsonb_to_recordset(c.limits) l (category text, period text, "spentCents" bigint, "resetsAt" timestamptz)
  ) limits WHERE stored <> recomputed ORDER BY id, name`,
  ({ id, name, stored, recomputed }) =>
    `child ${id}, limit on ${name}: counted ${formatReais(stored, 'en')}, recomputed ${formatReais(recomputed, 'en')}`,
);

const passesAnswerADecline = check<{ id: string }>(
  `SELECT pass.id FROM children c, jsonb_to_recordset(c.passes) pass (id text, "entryId" uuid, "amountCents" bigint)
  WHERE c.status = 'closed' OR NOT EXISTS (
    SELECT FROM entries e JOIN purchases p ON p.id = e."refId"
    WHERE e.id = pass."entryId" AND e."childId" = c.id AND e.kind = 'card_decline' AND p."amountCents" = pass."amountCents"
  ) ORDER BY 1`,
  ({ id }) => `pass ${id}: it answers no decline of that amount on an open account`,
);

const savingsMatchTheirMoves = check<{ owner: string; id: string; stored: number; recomputed: number }>(
  `SELECT * FROM (
    SELECT 'goal' AS owner, g.id, g."savedCents" AS stored, coalesce(sum(m."amountCents"), 0)::bigint AS recomputed
    FROM goals g LEFT JOIN goal_moves m ON m."goalId" = g.id GROUP BY g.id
    UNION ALL
    SELECT 'child', c.id, c."savedCents", coalesce(sum(g."savedCents"), 0)::bigint
    FROM children c LEFT JOIN goals g ON g."childId" = c.id GROUP BY c.id
  ) savings WHERE stored <> recomputed ORDER BY owner, id`,
  ({ owner, id, stored, recomputed }) =>
    `${owner} ${id}: saved ${formatReais(stored, 'en')}, recomputed ${formatReais(recomputed, 'en')}`,
);

const paymentsWereAgreed = check<{ id: string; origin: string }>(
  `SELECT t.id, t.origin FROM transfers t WHERE t.origin IN ('allowance', 'bonus') AND NOT EXISTS (
    SELECT FROM standing_orders o
    WHERE o.id = t."orderId" AND o.origin = t.origin AND o."childId" = t."childId" AND o."nextDueOn" > t."dueOn")
  UNION ALL
  SELECT t.id, t.origin FROM transfers t WHERE t.origin = 'task' AND t.status = 'completed' AND NOT EXISTS (
    SELECT FROM requests r
    WHERE r.id = t."requestId" AND r."decidedBy" = t."guardianId" AND r."approvedAmountCents" = t."amountCents")
  ORDER BY 1`,
  ({ id, origin }) => `transfer ${id}: no ${origin} counts it as paid`,
);

const CHECKS = [
  balancesMatchTheirRows,
  transfersHaveBothSides,
  purchasesMatchTheirEntries,
  limitsMatchTheirPurchases,
  passesAnswerADecline,
  savingsMatchTheirMoves,
  paymentsWereAgreed,
];

export async function findDiscrepancies(sequelize: Sequelize): Promise<string[]> {
  return (await Promise.all(CHECKS.map((run) => run(sequelize)))).flat();
}
