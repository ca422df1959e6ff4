import { DataTypes, type Sequelize } from 'sequelize';

import type { ModelOf } from '../../platform/database/select';

import type { PairingCodeRecord } from './pairing-code.repository';

export function pairingCodeModel(sequelize: Sequelize): ModelOf<PairingCodeRecord> {
  return sequelize.define('pairing_codes', {
    code: { type: DataTypes.TEXT, primaryKey: true },
    childId: DataTypes.UUID,
    expiresAt: DataTypes.DATE,
    replaced: DataTypes.BOOLEAN,
    usedAt: DataTypes.DATE,
    deviceId: DataTypes.UUID,
  });
}
