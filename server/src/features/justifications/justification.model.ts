import { DataTypes, type Sequelize } from 'sequelize';

import type { ModelOf } from '../../platform/database/select';

import type { JustificationRecord } from './justification.repository';

export function justificationModel(sequelize: Sequelize): ModelOf<JustificationRecord> {
  return sequelize.define('justifications', {
    targetType: { type: DataTypes.TEXT, primaryKey: true },
    targetId: { type: DataTypes.UUID, primaryKey: true },
    text: DataTypes.TEXT,
    picture: DataTypes.TEXT,
    audioId: DataTypes.UUID,
    audioSeconds: DataTypes.DOUBLE,
    photoId: DataTypes.UUID,
    updatedAt: DataTypes.DATE,
  });
}
