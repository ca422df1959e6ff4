import type { Sequelize } from 'sequelize';

import { selectAll, selectOne } from '../../platform/database/select';

import { cardModel } from './card.model';
import type { CardRepository } from './card.repository';

const ORDERS = `
  SELECT cards.id AS "cardId", "nameOnCard", "bankAccountId"
  FROM cards JOIN children ON children.id = "childId" JOIN guardians ON guardians.id = "guardianId"
  WHERE state = 'requested' ORDER BY cards."createdAt" LIMIT $1`;

export function sequelizeCards(sequelize: Sequelize): CardRepository {
  const cards = cardModel(sequelize);
  return {
    async add(card) {
      await cards.create(card);
    },
    find: (id) => selectOne(sequelize, 'SELECT * FROM cards WHERE id = $1', [id]),
    async replace({ id, state, last4, updatedAt }) {
      await cards.update({ state, last4, updatedAt }, { where: { id } });
    },
    orders: (limit) => selectAll(sequelize, ORDERS, [limit]),
  };
}
