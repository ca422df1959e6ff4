import type { Sequelize } from 'sequelize';

import { announceSql } from '../../platform/announcements/postgres-announcer';
import { selectAll, selectOne } from '../../platform/database/select';

import type { LedgerBatch, LedgerRepository } from './ledger.repository';

type WriteSql = (json: string) => string;

function inserting(table: string): WriteSql {
  return (json) => `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, ${json})`;
}

function updating(table: string, columns: string[]): WriteSql {
  const assignments = columns.map((column) => `"${column}" = next."${column}"`).join(', ');
  return (json) =>
    `UPDATE ${table} SET ${assignments} FROM json_populate_record(NULL::${table}, ${json}) next WHERE ${table}.id = next.id`;
}

const WRITES: Record<keyof LedgerBatch, WriteSql> = {
  guardian: updating('guardians', ['balanceCents', 'revision']),
  child: updating('children', [
    'firstName',
    'birthDate',
    'avatarColor',
    'status',
    'balanceCents',
    'allowAbroad',
    'allowedCategories',
    'newestCardId',
    'unexplainedCount',
    'lastSequence',
    'rulesRevision',
    'revision',
  ]),
  entries: inserting('entries'),
  transfers: inserting('transfers'),
  purchases: inserting('purchases'),
  bankMovements: inserting('bank_movements'),
  outcomes: inserting('outcomes'),
};
const PARTS = Object.keys(WRITES) as (keyof LedgerBatch)[];

export function sequelizeLedger(sequelize: Sequelize): LedgerRepository {
  return {
    findOutcome: (scope, id) =>
      selectOne(sequelize, 'SELECT * FROM outcomes WHERE scope = $1 AND id = $2', [scope, id]),

    async write(batch, announcements) {
      const parts = PARTS.filter((part) => [batch[part] ?? []].flat().length > 0);
      if (parts.length === 0) return;
      const writes = parts.map((part, index) => `write_${index} AS (${WRITES[part](`$${index + 2}`)})`);
      const values = [announcements, ...parts.map((part) => batch[part])].map((value) =>
        JSON.stringify(value),
      );
      await selectAll(sequelize, `WITH ${writes.join(', ')} ${announceSql('$1')}`, values);
    },

    async reviseEntries(childId, refId, revision) {
      await sequelize.query('UPDATE entries SET revision = $3 WHERE "childId" = $1 AND "refId" = $2', {
        bind: [childId, refId, revision],
      });
    },
  };
}
