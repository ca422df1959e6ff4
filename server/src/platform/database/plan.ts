import type { Column } from './columns';

/** What a database needs to know of a model. */
export interface Table {
  name: string;
  columns: Record<string, Column>;
  primaryKey: string[];
  /** The columns that a query gives. */
  readable: string[];
}

export type Operator = 'eq' | 'ne' | 'lt' | 'lte' | 'gt' | 'gte' | 'in' | 'contains';

export interface Condition {
  column: string;
  operator: Operator;
  operand: Plan | { kind: 'constant'; value: unknown };
}

/** Some rows of a table. */
export interface Source {
  table: Table;
  conditions: Condition[];
  orderBy?: string;
  descending?: boolean;
  limit?: number;
}

export type Fields = [name: string, plan: Plan][];

/** A read as plain data, which PostgreSQL turns into one statement and the in-memory twin walks. */
export type Plan =
  /** Whole rows, each with `fields` added. */
  | { kind: 'one' | 'all'; source: Source; fields: Fields }
  | { kind: 'count'; source: Source }
  /** One column of the first row. */
  | { kind: 'value'; source: Source; column: string }
  | { kind: 'sums'; source: Source; by: Fields; of: Fields }
  /** A column of the row that an enclosing plan is at. */
  | { kind: 'column'; source: Source; column: string }
  | { kind: 'together'; fields: Fields };
