import type { Condition, Fields, Operator, Plan } from './plan';

/** Describes a read, and runs nothing. Queries nest, and however deep they go they are one statement. */
export class Query<Result = unknown> {
  constructor(
    readonly plan: Plan,
    /** Makes the result from what the database gave for the plan. */
    readonly decode: (raw: unknown) => Result = (raw) => raw as Result,
  ) {}

  /** `change` runs in this process, after the read. */
  map<Next>(change: (result: Result) => Next): Query<Next> {
    return new Query(this.plan, (raw) => change(this.decode(raw)));
  }
}

export type Queries = Record<string, Query>;
type ResultOf<Asked> = Asked extends Query<infer Result> ? Result : never;
export type ResultsOf<Asked> = { [Name in keyof Asked]: ResultOf<Asked[Name]> };

export function fieldsOf(queries: Queries): Fields {
  return Object.entries(queries).map(([name, { plan }]) => [name, plan]);
}

/** Decodes in place each field that one of the queries asked for. */
export function decodeFields(queries: Queries, raw: unknown): Record<string, unknown> {
  const fields = raw as Record<string, unknown>;
  for (const name in queries) fields[name] = queries[name]?.decode(fields[name]);
  return fields;
}

/** Several queries as one, so that they see the database at the same moment. */
export function together<Asked extends Queries>(queries: Asked): Query<ResultsOf<Asked>> {
  return new Query(
    { kind: 'together', fields: fieldsOf(queries) },
    (raw) => decodeFields(queries, raw) as ResultsOf<Asked>,
  );
}

export function listOf<Result>(queries: Query<Result>[]): Query<Result[]> {
  return together(Object.fromEntries(queries.entries())).map((results) => Object.values(results));
}

/** A value, or a query for one: a column of an enclosing row, or `Model.value`. */
export type Operand<Value> = Value | Query<Value | null>;

type Comparison<Value> = { [Name in Exclude<Operator, 'in' | 'contains'>]?: Value } & {
  in?: readonly Value[];
};

/** Text that has every one of these in it, letter for letter. No index serves this. */
type Containing<Value> = Value extends string ? { contains: readonly string[] } : never;

/** Every field must match, such as `{ childId, sequence: { lt: 50 } }`. */
export type Where<Row> = {
  [Name in keyof Row]?: Operand<Row[Name]> | Comparison<Operand<Row[Name]>> | Containing<Row[Name]>;
};
export type PlainWhere<Row> = { [Name in keyof Row]?: Row[Name] | Comparison<Row[Name]> };

function conditionOf(column: string, operator: Operator, value: unknown): Condition {
  // Taken as no condition, it would match every family's rows.
  if (value === undefined) throw new Error(`The condition on ${column} is undefined`);
  return { column, operator, operand: value instanceof Query ? value.plan : { kind: 'constant', value } };
}

export function conditionsOf(where: object): Condition[] {
  const conditions: Condition[] = [];
  for (const [column, wanted] of Object.entries(where) as [string, unknown][]) {
    if (wanted?.constructor !== Object) conditions.push(conditionOf(column, 'eq', wanted));
    else
      for (const [operator, value] of Object.entries(wanted))
        conditions.push(conditionOf(column, operator as Operator, value));
  }
  return conditions;
}
