import { DataTypes, type Sequelize } from 'sequelize';

import type { CardRecord } from '../../core/families/child.repository';
import type { ModelOf } from '../../platform/database/select';

export function cardModel(sequelize: Sequelize): ModelOf<CardRecord> {
  return sequelize.define('cards', {
    id: { type: DataTypes.UUID, primaryKey: true },
    childId: DataTypes.UUID,
    state: DataTypes.TEXT,
    last4: DataTypes.TEXT,
    nameOnCard: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    updatedAt: DataTypes.DATE,
  });
}
