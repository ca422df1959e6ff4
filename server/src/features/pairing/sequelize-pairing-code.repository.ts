import type { Sequelize } from 'sequelize';

import { pairingCodeModel } from './pairing-code.model';
import type { PairingCodeRepository } from './pairing-code.repository';
import { rowOf } from '../../database/select';

export function sequelizePairingCodes(sequelize: Sequelize): PairingCodeRepository {
  const codes = pairingCodeModel(sequelize);
  return {
    find: (key) => codes.findOne({ where: key }).then(rowOf),
    async save(code) {
      await codes.upsert(code);
    },
  };
}
