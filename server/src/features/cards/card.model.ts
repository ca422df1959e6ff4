import { DataTypes, type Sequelize } from 'sequelize';

import type { ModelOf } from '../../database/select';
import type { CardRecord } from '../accounts/child.repository';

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
