import { DataTypes, type Sequelize } from 'sequelize';

import type { ModelOf } from '../../database/select';

import type { PairingCodeRecord } from './pairing-code.repository';

export function pairingCodeModel(sequelize: Sequelize): ModelOf<PairingCodeRecord> {
  return sequelize.define('pairing_codes', {
    childId: { type: DataTypes.UUID, primaryKey: true },
    code: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
    usedAt: DataTypes.DATE,
  });
}
