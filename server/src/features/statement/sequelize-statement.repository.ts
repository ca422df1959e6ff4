import type { Sequelize } from 'sequelize';

import { CHILD_OVERVIEWS } from '../../core/families/sequelize-child.repository';
import { pageLimit, selectAll, selectOne } from '../../platform/database/select';
import { justificationColumn } from '../justifications/sequelize-justification.repository';
import { FULL_REQUESTS } from '../requests/sequelize-request.repository';

import type { StatementRepository } from './statement.repository';

// Subqueries, not joins: they run only for the rows of the page and leave the planner nothing to get wrong.
const FULL_ENTRIES = `
  SELECT entries.*,
    (SELECT to_json(t) FROM transfers t WHERE t.id = "refId" AND kind IN ('transfer_in', 'transfer_out')) AS transfer,
    (SELECT to_json(p) FROM purchases p WHERE p.id = "refId" AND kind NOT IN ('transfer_in', 'transfer_out')) AS purchase,
    ${justificationColumn('entry', 'entries')}
  FROM entries`;

const PAGE = `${FULL_ENTRIES}
  WHERE "childId" = $1 AND sequence < $2 AND ($3::text[] IS NULL OR kind = ANY($3))
  ORDER BY sequence DESC ${pageLimit('$4')}`;

const CHANGED = '"childId" = $1 AND revision > $2 AND revision <= $3';
const CHANGES = `
  SELECT child.*,
    (SELECT coalesce(json_agg(e ORDER BY sequence), '[]') FROM (${FULL_ENTRIES} WHERE ${CHANGED}) e) AS entries,
    (SELECT coalesce(json_agg(r ORDER BY position), '[]') FROM (${FULL_REQUESTS} WHERE ${CHANGED}) r) AS requests
  FROM (${CHILD_OVERVIEWS} WHERE id = $1) child`;

// The LIMIT keeps the planner from scanning every family's purchases for the join.
const SUMS = `
  SELECT kind, category, sum(entries."amountCents")::bigint AS "amountCents",
    coalesce(sum("reversedCents"), 0)::bigint AS "reversedCents"
  FROM entries LEFT JOIN LATERAL (SELECT * FROM purchases WHERE id = "refId" LIMIT 1) purchase ON true
  WHERE entries."childId" = $1 AND "occurredAt" >= $2 AND "occurredAt" < $3
  GROUP BY kind, category`;

export function sequelizeStatement(sequelize: Sequelize): StatementRepository {
  return {
    findEntry: (id) => selectOne(sequelize, `${FULL_ENTRIES} WHERE id = $1`, [id]),
    page: (childId, { kinds, before, limit }) => selectAll(sequelize, PAGE, [childId, before, kinds, limit]),
    changes: (childId, since, until) => selectOne(sequelize, CHANGES, [childId, since, until]),
    sums: ({ childId, from, to }) =>
      selectAll(sequelize, SUMS, [childId, from.toISOString(), to.toISOString()]),
  };
}
