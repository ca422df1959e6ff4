import type { Sequelize } from 'sequelize';

import { rowOf } from '../../platform/database/select';

import { transferModel } from './transfer.model';
import type { TransferRepository } from './transfer.repository';

export function sequelizeTransfers(sequelize: Sequelize): TransferRepository {
  const transfers = transferModel(sequelize);
  return { find: (id) => transfers.findByPk(id).then(rowOf) };
}
