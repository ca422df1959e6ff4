import { DataTypes, type Sequelize } from 'sequelize';

import type { ModelOf } from '../../platform/database/select';

import type { GuardianRecord } from './guardian.repository';

export function guardianModel(sequelize: Sequelize): ModelOf<GuardianRecord> {
  return sequelize.define('guardians', {
    id: { type: DataTypes.UUID, primaryKey: true },
    bankAccountId: DataTypes.TEXT,
    fullName: DataTypes.TEXT,
    email: DataTypes.TEXT,
    passwordHash: DataTypes.TEXT,
    language: DataTypes.TEXT,
    balanceCents: DataTypes.BIGINT,
    revision: DataTypes.BIGINT,
    createdAt: DataTypes.DATE,
  });
}
