import type { Sequelize } from 'sequelize';

import { selectAll } from '../../platform/database/select';

interface BalanceDifference {
  holder: 'guardian' | 'child';
  id: string;
  storedCents: number;
  recomputedCents: number;
}

// One statement reads one snapshot, so it is safe beside a running server.
const DIFFERENCES = `
  SELECT * FROM (
    SELECT 'guardian' AS holder, g.id, g."balanceCents" AS "storedCents",
      coalesce(sum(m."amountCents"), 0)::bigint AS "recomputedCents"
    FROM guardians g LEFT JOIN bank_movements m ON m."guardianId" = g.id GROUP BY g.id
    UNION ALL
    SELECT 'child', c.id, c."balanceCents", coalesce(sum(e."amountCents"), 0)::bigint
    FROM children c LEFT JOIN entries e ON e."childId" = c.id GROUP BY c.id
  ) balances WHERE "storedCents" <> "recomputedCents" ORDER BY holder, id`;

export function findBalanceDifferences(sequelize: Sequelize): Promise<BalanceDifference[]> {
  return selectAll(sequelize, DIFFERENCES);
}
