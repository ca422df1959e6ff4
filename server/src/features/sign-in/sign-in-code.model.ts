import { DataTypes, type Sequelize } from 'sequelize';

import type { ModelOf } from '../../platform/database/select';

import type { SignInCodeRecord } from './sign-in-code.repository';

export function signInCodeModel(sequelize: Sequelize): ModelOf<SignInCodeRecord> {
  return sequelize.define('sign_in_codes', {
    guardianId: { type: DataTypes.UUID, primaryKey: true },
    codeDigest: DataTypes.TEXT,
    wrongTries: DataTypes.INTEGER,
    expiresAt: DataTypes.DATE,
  });
}
