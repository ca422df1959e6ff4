import { ANNOUNCEMENT_CHANNEL } from '../../announcements/announcer';
import type { Commit } from '../database';
import type { Table } from '../plan';
import type { Write } from '../writes';

/** Part of the statement. It handles rows of one shape, from any of the commits. */
interface Part {
  sql: (parameter: string) => string;
  rows: object[];
}

// PostgreSQL runs every write of a statement whatever the others found, so each one checks for itself.
const WON = 'r.call <> ALL (ARRAY(SELECT call FROM lost))';

const quoted = (columns: string[]): string => columns.map((column) => `"${column}"`).join();

/** The commits that rest on a row which has moved on, or which another transaction holds. It locks the rest. */
function losersSql({ name }: Table, parameter: string): string {
  return `SELECT call FROM json_to_recordset(${parameter}) r (call int, id uuid, revision bigint) WHERE NOT EXISTS
    (SELECT FROM ${name} WHERE id = r.id AND revision = r.revision FOR NO KEY UPDATE SKIP LOCKED)`;
}

function writeSql({ kind, table, where, fields }: Write, parameter: string): string {
  const { name, columns, primaryKey } = table;
  const record = (field: string, names: string[]): string =>
    `json_to_record(r.${field}) ${field} (${names.map((each) => `"${each}" ${columns[each]?.sqlType}`).join()})`;
  const assign = (names: string[], from: string): string =>
    names.map((column) => `"${column}" = ${from}."${column}"`).join();
  const rows = `json_to_recordset(${parameter}) r (call int, wanted json, fields json)`;

  if (kind === 'insert' || kind === 'save') {
    const written = Object.keys(columns).filter((column) => !columns[column]?.autoIncrement);
    const insert = `INSERT INTO ${name} (${quoted(written)})
      SELECT fields.* FROM ${rows}, ${record('fields', written)} WHERE ${WON}`;
    if (kind === 'insert') return insert;
    return `${insert} ON CONFLICT (${quoted(primaryKey)}) DO UPDATE SET ${assign(written, 'excluded')}`;
  }

  const [wanted, changed] = [Object.keys(where), Object.keys(fields)];
  const matches = wanted
    .map((column) => `t."${column}" ${where[column] === null ? 'IS NULL' : `= wanted."${column}"`}`)
    .join(' AND ');
  const found = `${record('wanted', wanted)} WHERE ${matches} AND ${WON}`;
  if (kind === 'remove') return `DELETE FROM ${name} t USING ${rows}, ${found}`;

  const update = `UPDATE ${name} t SET ${assign(changed, 'fields')} FROM ${rows}, ${record('fields', changed)}, ${found}`;
  if (primaryKey.every((column) => column in where)) return update;
  // PostgreSQL would write each of many rows anew, even one that stays as it is.
  const differs = changed.map((column) => `t."${column}" IS DISTINCT FROM fields."${column}"`);
  return `${update} AND (${differs.join(' OR ')})`;
}

function shapeOf({ kind, table, where, fields }: Write): string {
  if (kind === 'insert' || kind === 'save') return `${table.name} ${kind}`;
  const wanted = Object.keys(where).map((column) => (where[column] === null ? `no ${column}` : column));
  return `${table.name} ${kind} ${wanted.join()} ${Object.keys(fields).join()}`;
}

const writtenBefore: Record<string, string> = {};

function add(parts: Map<string, Part>, shape: string, row: object, sql: Part['sql']): void {
  const part = parts.get(shape);
  if (part) part.rows.push(row);
  else parts.set(shape, { sql, rows: [row] });
}

/** One statement for several commits. It gives `lost`: the places in the list of those that it did not store. */
export function commitSql(commits: readonly Commit[], lockWaitMs: number): { sql: string; bind: string[] } {
  const [checks, changes] = [new Map<string, Part>(), new Map<string, Part>()];
  const announced: object[] = [];
  commits.forEach(({ restsOn, writes, announcements }, call) => {
    for (const { table, id, revision } of restsOn)
      add(checks, table.name, { call, id, revision }, (parameter) => losersSql(table, parameter));
    for (const write of writes) {
      const row = { call, wanted: write.kind === 'insert' ? null : write.where, fields: write.fields };
      add(changes, shapeOf(write), row, (parameter) => writeSql(write, parameter));
    }
    for (const announcement of announcements) announced.push({ call, announcement });
  });

  const bind = [JSON.stringify(announced)];
  // In a fixed order, so that groups of the same shapes share a prepared statement.
  const sqlOf = (parts: Map<string, Part>): string[] =>
    [...parts]
      .sort(([one], [other]) => (one < other ? -1 : 1))
      .map(([shape, { sql, rows }]) => {
        const parameter = `$${bind.push(JSON.stringify(rows))}`;
        return (writtenBefore[shape + parameter] ??= sql(parameter));
      });
  // It finds no loser, but every write waits for `lost`, so the limit is set before any of them runs.
  const limitLockWaits = `SELECT 0 AS call WHERE set_config('lock_timeout', '${lockWaitMs}', true) IS NULL`;
  const steps = [
    `lost AS MATERIALIZED (${[limitLockWaits, ...sqlOf(checks)].join(' UNION ALL ')})`,
    ...sqlOf(changes).map((sql, index) => `write_${index} AS (${sql})`),
  ];
  const sql = `WITH ${steps.join(',\n')}
    SELECT ARRAY(SELECT call FROM lost) AS lost, count(pg_notify('${ANNOUNCEMENT_CHANNEL}', announcement))
    FROM json_to_recordset($1) r (call int, announcement text) WHERE ${WON}`;
  return { sql, bind };
}
