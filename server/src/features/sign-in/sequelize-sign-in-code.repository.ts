import type { Sequelize } from 'sequelize';

import { rowOf } from '../../platform/database/select';

import { signInCodeModel } from './sign-in-code.model';
import type { SignInCodeRepository } from './sign-in-code.repository';

export function sequelizeSignInCodes(sequelize: Sequelize): SignInCodeRepository {
  const codes = signInCodeModel(sequelize);
  return {
    async save(code) {
      await codes.upsert(code);
    },
    find: (guardianId) => codes.findByPk(guardianId).then(rowOf),
    async remove(guardianId) {
      await codes.destroy({ where: { guardianId } });
    },
  };
}
