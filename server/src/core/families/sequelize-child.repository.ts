import type { Sequelize } from 'sequelize';

import { rowOf, selectAll, selectOne } from '../../platform/database/select';

import { childModel } from './child.model';
import type { ChildRepository } from './child.repository';

export const CHILD_OVERVIEWS = `
  SELECT children.*,
    (SELECT to_json(cards) FROM cards WHERE cards.id = children."newestCardId") AS card,
    (SELECT count(*) FROM requests WHERE "childId" = children.id AND status = 'pending') AS "pendingRequestCount",
    (SELECT count(*) FROM sessions WHERE "childId" = children.id) AS "deviceCount"
  FROM children`;

// No join: one that waited for the lock would bring the other table's old row.
const LOCK_BY_CARD =
  'SELECT * FROM children WHERE id = (SELECT "childId" FROM cards WHERE id = $1) FOR NO KEY UPDATE';

export function sequelizeChildren(sequelize: Sequelize): ChildRepository {
  const children = childModel(sequelize);
  return {
    async add(child) {
      await children.create(child);
    },
    find: (id) => children.findByPk(id).then(rowOf),
    lock: (id) => selectOne(sequelize, 'SELECT * FROM children WHERE id = $1 FOR NO KEY UPDATE', [id]),
    lockByCard: (cardId) => selectOne(sequelize, LOCK_BY_CARD, [cardId]),
    overviews: ({ guardianId, childId }) =>
      selectAll(
        sequelize,
        `${CHILD_OVERVIEWS} WHERE "guardianId" = $1 AND ($2::uuid IS NULL OR id = $2) ORDER BY "createdAt", id`,
        [guardianId, childId],
      ),
  };
}
