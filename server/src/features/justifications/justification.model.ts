import { DataTypes, type Sequelize } from 'sequelize';

import type { JustificationRecord } from './justification.repository';
import type { ModelOf } from '../../database/select';

export function justificationModel(sequelize: Sequelize): ModelOf<JustificationRecord> {
  return sequelize.define('justifications', {
    targetType: { type: DataTypes.TEXT, primaryKey: true },
    targetId: { type: DataTypes.UUID, primaryKey: true },
    text: DataTypes.TEXT,
    audioId: DataTypes.UUID,
    audioSeconds: DataTypes.DOUBLE,
    photoId: DataTypes.UUID,
    updatedAt: DataTypes.DATE,
  });
}
