import type { AnnouncementListener, Announcer } from '@pataca/server/platform/announcements/announcer';
import type {
  Commit,
  Connection,
  Database,
  Repository,
  Revision,
} from '@pataca/server/platform/database/database';
import type { Model } from '@pataca/server/platform/database/model';
import type { Table } from '@pataca/server/platform/database/plan';
import { conditionsOf, type Query } from '@pataca/server/platform/database/query';
import type { Write } from '@pataca/server/platform/database/writes';
import pLimit from 'p-limit';

import { keyOf, MemoryTables, type Row } from './memory-tables';

/** PostgreSQL's twin. It knows no table by name, and of the constraints it keeps only primary keys. */
export class MemoryDatabase implements Database, Announcer {
  private readonly tables = new MemoryTables();
  private readonly listeners = new Set<AnnouncementListener>();
  /** A holder holds every row. */
  private readonly asOnlyHolder = pLimit(1);
  private lastSerial = 0;

  async read<Result>({ plan, decode }: Query<Result>): Promise<Result> {
    return decode(JSON.parse(JSON.stringify(this.tables.answer(plan))));
  }

  async commit(commit: Commit): Promise<boolean> {
    return this.asOnlyHolder.activeCount === 0 && this.store(commit);
  }

  holding<Result>(_rows: Revision[], work: (connection: Connection) => Promise<Result>): Promise<Result> {
    return this.asOnlyHolder(() =>
      work({ read: (query) => this.read(query), commit: async (commit) => this.store(commit) }),
    );
  }

  repository<Stored extends object, NewRow extends object>(
    table: Model<Stored, NewRow>,
  ): Repository<Stored, NewRow> {
    const change = (rows: Row[], fields: (row: Row) => object): void =>
      rows.forEach((row) => this.put(table, { ...row, ...fields(row) }));
    return {
      insert: async (row) => {
        const isNew = !this.has(table, row as Row);
        if (isNew) this.put(table, row as Row);
        return isNew;
      },
      update: async (where, fields) => change(this.find(table, where), () => fields),
      remove: async (where) => this.find(table, where).forEach((row) => this.delete(table, row)),
      increment: async (where, column) =>
        change(this.find(table, where), (row) => ({ [column]: Number(row[column]) + 1 })),
      claim: async (where, fields, order) => {
        const rows = this.tables.find({ table, conditions: conditionsOf(where), ...order });
        change(rows, () => fields);
        return rows as Stored[];
      },
      bytes: async (where, column, start, length) =>
        (this.find(table, where)[0]?.[column] as Buffer | undefined)?.subarray(start, start + length) ?? null,
    };
  }

  async listen(listener: AnnouncementListener): Promise<() => Promise<void>> {
    this.listeners.add(listener);
    listener.onHearing(true);
    return async () => void this.listeners.delete(listener);
  }

  private store({ restsOn, writes, announcements, beforeSending }: Commit): boolean {
    beforeSending?.();
    if (restsOn.some(({ table, ...where }) => this.find(table, where).length === 0)) return false;
    if (writes.some(({ kind, table, fields }) => kind === 'insert' && this.has(table, fields))) return false;

    // As in one statement, every write finds its rows before any of them changes.
    const targets = writes.flatMap((write) => this.targetsOf(write).map((row) => ({ write, row })));
    const keys = targets.map(({ write, row }) => write.table.name + keyOf(write.table, row));
    const repeated = keys.find((key, index) => keys.indexOf(key) < index);
    if (repeated) throw new Error(`One commit writes ${repeated} twice, and PostgreSQL would keep only one`);

    for (const { write, row } of targets) {
      if (write.kind === 'remove') this.delete(write.table, row);
      else this.put(write.table, { ...row, ...write.fields });
    }
    for (const announcement of announcements)
      this.listeners.forEach((listener) => listener.onAnnouncement(announcement));
    return true;
  }

  private targetsOf({ kind, table, where }: Write): Row[] {
    const found = this.find(table, where);
    return found.length === 0 && (kind === 'insert' || kind === 'save') ? [where] : found;
  }

  private find(table: Table, where: object): Row[] {
    return this.tables.find({ table, conditions: conditionsOf(where) });
  }

  private has(table: Table, row: Row): boolean {
    return this.tables.rowsOf(table).has(keyOf(table, row));
  }

  private put(table: Table, row: Row): void {
    const stored = Object.entries(table.columns).map(([name, { autoIncrement }]): [string, unknown] => [
      name,
      row[name] ?? (autoIncrement ? ++this.lastSerial : null),
    ]);
    this.tables.rowsOf(table).set(keyOf(table, row), Object.fromEntries(stored));
  }

  private delete(table: Table, row: Row): void {
    this.tables.rowsOf(table).delete(keyOf(table, row));
  }
}
