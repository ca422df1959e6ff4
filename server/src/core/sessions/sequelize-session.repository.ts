import type { Sequelize } from 'sequelize';

import { rowOf, selectOne } from '../../platform/database/select';

import { sessionModel } from './session.model';
import type { SessionRecord, SessionRepository } from './session.repository';

export function sequelizeSessions(sequelize: Sequelize): SessionRepository {
  const sessions = sessionModel(sequelize);
  return {
    async add(session) {
      await sessions.create(session);
    },
    find: (id) => sessions.findByPk(id).then(rowOf),
    findByToken: (tokenDigest) =>
      selectOne(sequelize, 'SELECT * FROM sessions WHERE "tokenDigest" = $1 OR "nextTokenDigest" = $1', [
        tokenDigest,
      ]),
    async listOf({ guardianId, childId }) {
      const rows = await sessions.findAll({ where: { guardianId, childId }, order: ['createdAt'] });
      return rows.map((row) => row.get());
    },
    async update(id, fields) {
      await sessions.update(fields, { where: { id } });
    },
    async countWrongPin(id) {
      const sql = 'UPDATE sessions SET "wrongPins" = "wrongPins" + 1 WHERE id = $1 RETURNING *';
      return (await selectOne<SessionRecord>(sequelize, sql, [id]))?.wrongPins ?? 0;
    },
    async remove(ids) {
      await sessions.destroy({ where: { id: ids } });
    },
  };
}
