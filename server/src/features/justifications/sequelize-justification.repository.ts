import type { Sequelize } from 'sequelize';

import { rowOf } from '../../platform/database/select';

import { justificationModel } from './justification.model';
import type { JustificationRepository, JustificationTarget } from './justification.repository';

/** A column that holds the justification of each row of `table`. */
export function justificationColumn(targetType: JustificationTarget['targetType'], table: string): string {
  return `(SELECT to_json(j) FROM justifications j WHERE "targetType" = '${targetType}' AND "targetId" = ${table}.id) AS justification`;
}

export function sequelizeJustifications(sequelize: Sequelize): JustificationRepository {
  const justifications = justificationModel(sequelize);
  return {
    find: ({ targetType, targetId }) =>
      justifications.findOne({ where: { targetType, targetId } }).then(rowOf),
    async remove({ targetType, targetId }) {
      await justifications.destroy({ where: { targetType, targetId } });
    },
    async save(justification) {
      await justifications.upsert(justification);
    },
  };
}
