import type { Sequelize } from 'sequelize';

import { rowOf, selectOne } from '../../platform/database/select';

import { purchaseModel } from './purchase.model';
import type { PurchaseRepository } from './purchase.repository';

const EXPLANATION = `SELECT id FROM entries JOIN justifications ON "targetType" = 'entry' AND "targetId" = id WHERE "refId" = $1`;

export function sequelizePurchases(sequelize: Sequelize): PurchaseRepository {
  const purchases = purchaseModel(sequelize);
  return {
    findByEvent: (issuerEventId) => purchases.findOne({ where: { issuerEventId } }).then(rowOf),
    async update(id, fields) {
      await purchases.update(fields, { where: { id } });
    },
    isExplained: async (id) => (await selectOne(sequelize, EXPLANATION, [id])) !== null,
  };
}
