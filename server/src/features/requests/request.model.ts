import { DataTypes, type Sequelize } from 'sequelize';

import type { ModelOf } from '../../platform/database/select';

import type { NewRequestRecord } from './request.repository';

export function requestModel(sequelize: Sequelize): ModelOf<NewRequestRecord> {
  return sequelize.define('requests', {
    id: { type: DataTypes.UUID, primaryKey: true },
    childId: DataTypes.UUID,
    revision: DataTypes.BIGINT,
    amountCents: DataTypes.BIGINT,
    reason: DataTypes.TEXT,
    picture: DataTypes.TEXT,
    status: DataTypes.TEXT,
    approvedAmountCents: DataTypes.BIGINT,
    guardianReply: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    decidedAt: DataTypes.DATE,
  });
}
