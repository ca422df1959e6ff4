import { DataTypes, type Sequelize } from 'sequelize';

import type { ModelOf } from '../../database/select';
import type { TransferRecord } from '../ledger/ledger.repository';

export function transferModel(sequelize: Sequelize): ModelOf<TransferRecord> {
  return sequelize.define('transfers', {
    id: { type: DataTypes.UUID, primaryKey: true },
    childId: DataTypes.UUID,
    direction: DataTypes.TEXT,
    amountCents: DataTypes.BIGINT,
    note: DataTypes.TEXT,
    requestId: DataTypes.UUID,
    status: DataTypes.TEXT,
    failureReason: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });
}
