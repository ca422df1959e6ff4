import type { Sequelize } from 'sequelize';

import { rowOf, selectOne } from '../../platform/database/select';

import { guardianModel } from './guardian.model';
import type { GuardianRepository } from './guardian.repository';

export function sequelizeGuardians(sequelize: Sequelize): GuardianRepository {
  const guardians = guardianModel(sequelize);
  return {
    async add(guardian) {
      await guardians.create(guardian);
    },
    find: (key) => guardians.findOne({ where: key }).then(rowOf),
    lock: (id) => selectOne(sequelize, 'SELECT * FROM guardians WHERE id = $1 FOR NO KEY UPDATE', [id]),
    async update(id, fields) {
      await guardians.update(fields, { where: { id } });
    },
  };
}
