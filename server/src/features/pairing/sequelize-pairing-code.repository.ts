import type { Sequelize } from 'sequelize';

import { rowOf } from '../../platform/database/select';

import { pairingCodeModel } from './pairing-code.model';
import type { PairingCodeRepository } from './pairing-code.repository';

export function sequelizePairingCodes(sequelize: Sequelize): PairingCodeRepository {
  const codes = pairingCodeModel(sequelize);
  return {
    find: (key) => codes.findOne({ where: key }).then(rowOf),
    async save(code) {
      await codes.upsert(code);
    },
  };
}
