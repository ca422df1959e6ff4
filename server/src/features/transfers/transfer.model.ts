import { DataTypes, type Sequelize } from 'sequelize';

import type { TransferRecord } from '../../core/ledger/ledger.repository';
import type { ModelOf } from '../../platform/database/select';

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
