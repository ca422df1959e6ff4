import type { Column } from './columns';
import type { Source, Table } from './plan';
import {
  conditionsOf,
  decodeFields,
  fieldsOf,
  Query,
  type Queries,
  type ResultsOf,
  type Where,
} from './query';

/** The columns of the row that a query is at, for use in the queries nested in it. */
export type ColumnsOf<Row> = { readonly [Name in keyof Row]: Query<Row[Name]> };
export type RowOf<Of> = Of extends Model<infer Row, infer _NewRow> ? Row : never;

export interface Order<Row> {
  orderBy?: keyof Row & string;
  descending?: boolean;
  limit?: number;
}

interface Options<Row, More> extends Order<Row> {
  /** More fields for each row. */
  with?: (row: ColumnsOf<Row>) => More;
}

type NoMore = Record<never, Query>;

function columnsAt<Row>(source: Source): ColumnsOf<Row> {
  return new Proxy({} as ColumnsOf<Row>, {
    get: (_target, column: string): Query => new Query({ kind: 'column', source, column }),
  });
}

/** A table, and the queries that can be made of it. */
export class Model<Row extends object, NewRow extends object = Row> implements Table {
  readonly primaryKey: string[];
  readonly readable: string[];
  private readonly instants: string[];
  declare readonly newRowType?: NewRow;

  constructor(
    readonly name: string,
    readonly columns: Record<string, Column>,
  ) {
    const named = (test: (column: Column) => unknown): string[] =>
      Object.entries(columns).flatMap(([name, column]) => (test(column) ? name : []));
    this.primaryKey = named(({ primaryKey }) => primaryKey);
    this.readable = named(({ sqlType }) => sqlType !== 'bytea');
    this.instants = named(({ sqlType }) => sqlType.startsWith('timestamp'));
  }

  one<More extends Queries = NoMore>(
    where: Where<Row>,
    options?: Omit<Options<Row, More>, 'limit'>,
  ): Query<(Row & ResultsOf<More>) | null> {
    const row = this.rows('one', where, options);
    return new Query(row.plan, (raw) => (raw === null ? null : row.decode(raw)));
  }

  all<More extends Queries = NoMore>(
    where: Where<Row>,
    options?: Options<Row, More>,
  ): Query<(Row & ResultsOf<More>)[]> {
    const row = this.rows('all', where, options);
    return new Query(row.plan, (raw) => (raw as unknown[]).map(row.decode));
  }

  count(where: Where<Row>): Query<number> {
    return new Query({ kind: 'count', source: this.source(where) });
  }

  value<Name extends keyof Row & string>(column: Name, where: Where<Row>): Query<Row[Name] | null> {
    const isInstant = this.instants.includes(column);
    return new Query(
      { kind: 'value', source: this.source(where), column },
      (raw) => (isInstant ? dateOf(raw) : raw) as Row[Name] | null,
    );
  }

  /** One row for each distinct `by`, holding the totals of `of`. */
  sums<By extends Queries, Name extends string>(
    where: Where<Row>,
    ask: (row: ColumnsOf<Row>) => { by: By; of: Record<Name, Query<number | null>> },
  ): Query<(ResultsOf<By> & Record<Name, number>)[]> {
    const source = this.source(where);
    const { by, of } = ask(columnsAt(source));
    return new Query({ kind: 'sums', source, by: fieldsOf(by), of: fieldsOf(of) }, (raw) =>
      (raw as unknown[]).map((row) => decodeFields(by, row) as ResultsOf<By> & Record<Name, number>),
    );
  }

  /** The plan for the rows, with the decoder for one of them. */
  private rows<More extends Queries>(
    kind: 'one' | 'all',
    where: Where<Row>,
    options: Options<Row, More> = {},
  ): Query<Row & ResultsOf<More>> {
    const source = this.source(where, options);
    const more = options.with?.(columnsAt(source)) ?? {};
    return new Query({ kind, source, fields: fieldsOf(more) }, (raw) => {
      const row = decodeFields(more, raw);
      for (const column of this.instants) row[column] = dateOf(row[column]);
      return row as Row & ResultsOf<More>;
    });
  }

  private source(where: Where<Row>, { orderBy, descending, limit }: Order<Row> = {}): Source {
    return { table: this, conditions: conditionsOf(where), orderBy, descending, limit };
  }
}

function dateOf(raw: unknown): Date | null {
  return raw === null ? null : new Date(raw as string);
}

type ValuesOf<Columns extends Record<string, Column>, LeftOut> = {
  [Name in keyof Columns as Columns[Name] extends LeftOut ? never : Name]: Exclude<
    Columns[Name]['valueType'],
    undefined
  >;
};

/** The one place where a table's columns are listed. The types of its rows, and all of its SQL, follow from it. */
export function defineModel<Columns extends Record<string, Column>>(
  name: string,
  columns: Columns,
): Model<ValuesOf<Columns, { sqlType: 'bytea' }>, ValuesOf<Columns, { autoIncrement: true }>> {
  return new Model(name, columns);
}
