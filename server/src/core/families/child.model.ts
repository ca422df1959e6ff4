import { DataTypes, type Sequelize } from 'sequelize';

import type { ModelOf } from '../../platform/database/select';

import type { ChildRecord } from './child.repository';

export function childModel(sequelize: Sequelize): ModelOf<ChildRecord> {
  return sequelize.define('children', {
    id: { type: DataTypes.UUID, primaryKey: true },
    guardianId: DataTypes.UUID,
    firstName: DataTypes.TEXT,
    birthDate: DataTypes.DATEONLY,
    avatarColor: DataTypes.TEXT,
    status: DataTypes.TEXT,
    balanceCents: DataTypes.BIGINT,
    allowAbroad: DataTypes.BOOLEAN,
    allowedCategories: DataTypes.ARRAY(DataTypes.TEXT),
    newestCardId: DataTypes.UUID,
    unexplainedCount: DataTypes.INTEGER,
    lastSequence: DataTypes.BIGINT,
    rulesRevision: DataTypes.BIGINT,
    revision: DataTypes.BIGINT,
    createdAt: DataTypes.DATE,
  });
}
