import { DataTypes, type Sequelize } from 'sequelize';

import type { ModelOf } from '../../platform/database/select';

import type { SessionRecord } from './session.repository';

export function sessionModel(sequelize: Sequelize): ModelOf<SessionRecord> {
  return sequelize.define('sessions', {
    id: { type: DataTypes.UUID, primaryKey: true },
    tokenDigest: DataTypes.TEXT,
    nextTokenDigest: DataTypes.TEXT,
    guardianId: DataTypes.UUID,
    childId: DataTypes.UUID,
    deviceLabel: DataTypes.TEXT,
    pinDigest: DataTypes.TEXT,
    wrongPins: DataTypes.INTEGER,
    pushToken: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    lastUsedAt: DataTypes.DATE,
  });
}
