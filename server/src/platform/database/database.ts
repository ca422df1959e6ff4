import type { Model, Order } from './model';
import type { Table } from './plan';
import type { PlainWhere, Query } from './query';
import type { Write } from './writes';

/** A row whose `revision` column rises with every change to anything that belongs to it. */
export interface Revision {
  table: Table;
  id: string;
  revision: number;
}

export interface Commit {
  /** Nothing is stored unless each of these rows is still at that revision. */
  restsOn: Revision[];
  writes: Write[];
  /** Heard by every process, if and when the writes are stored. */
  announcements: object[];
  /** Called just before the statement leaves. If it throws, the commit is left out and rejects. */
  beforeSending?: () => void;
}

export interface Connection {
  read<Result>(query: Query<Result>): Promise<Result>;
  /** Stores all of it, or stores nothing and gives false because another call got in its way. */
  commit(commit: Commit): Promise<boolean>;
}

/** Writes at once, for rows that are no part of an account. Those that are go through the ledger. */
export interface Repository<Row, NewRow> {
  /** False when a row with that key exists. */
  insert(row: NewRow): Promise<boolean>;
  update(where: PlainWhere<Row>, fields: Partial<Row>): Promise<void>;
  remove(where: PlainWhere<Row>): Promise<void>;
  /** Adds one, in such a way that two calls at once add two. */
  increment(where: PlainWhere<Row>, column: keyof Row & string): Promise<void>;
  /** Updates rows that no other process is claiming, and gives them as they were. */
  claim(where: PlainWhere<Row>, fields: Partial<Row>, order: Order<Row>): Promise<Row[]>;
  /** Part of a `bytes` column. Null when there is no such row. */
  bytes(
    where: PlainWhere<Row>,
    column: keyof NewRow & string,
    start: number,
    length: number,
  ): Promise<Buffer | null>;
}

/** A pool of connections. Reads and commits that wait at the same moment may share a statement. */
export interface Database extends Connection {
  /** Waits for these rows, and keeps every other commit off them until the work ends. */
  holding<Result>(rows: Revision[], work: (connection: Connection) => Promise<Result>): Promise<Result>;
  repository<Row extends object, NewRow extends object>(model: Model<Row, NewRow>): Repository<Row, NewRow>;
}
