import type { Fields, Operator, Plan, Source, Table } from '@pataca/server/platform/database/plan';

export type Row = Record<string, unknown>;
/** The row that each enclosing plan is at. */
type Position = ReadonlyMap<Source, Row>;
type Comparable = string | number;

const TESTS: Record<Exclude<Operator, 'contains'>, (value: Comparable, wanted: Comparable) => boolean> = {
  eq: (value, wanted) => value === wanted,
  in: (value, wanted) => value === wanted,
  ne: (value, wanted) => value !== wanted,
  lt: (value, wanted) => value < wanted,
  lte: (value, wanted) => value <= wanted,
  gt: (value, wanted) => value > wanted,
  gte: (value, wanted) => value >= wanted,
};

const comparable = (value: unknown): Comparable =>
  value instanceof Date ? value.getTime() : (value as Comparable);

function compare(one: unknown, other: unknown): number {
  return Number(comparable(one) > comparable(other)) - Number(comparable(one) < comparable(other));
}

export function keyOf({ primaryKey }: Table, row: Row): string {
  return JSON.stringify(primaryKey.map((column) => row[column]));
}

/** Holds every table, and answers a plan as PostgreSQL would. */
export class MemoryTables {
  private readonly tables = new Map<Table, Map<string, Row>>();

  rowsOf(table: Table): Map<string, Row> {
    const rows = this.tables.get(table) ?? new Map<string, Row>();
    this.tables.set(table, rows);
    return rows;
  }

  find({ table, conditions, orderBy, descending, limit }: Source, at: Position = new Map()): Row[] {
    const equalTo: Row = {};
    const tests = conditions.map(({ column, operator, operand }) => {
      const wanted = operand.kind === 'constant' ? operand.value : this.answer(operand, at);
      if (operator === 'contains')
        return (row: Row) =>
          (wanted as string[]).every((part) => (row[column] as string | null)?.includes(part));
      if (operator === 'eq') equalTo[column] = wanted;
      if (operand.kind === 'constant' && wanted === null)
        return (row: Row) => (row[column] === null) === (operator === 'eq');
      // As in SQL, no comparison with null holds.
      const choices = [wanted].flat().filter((choice) => choice !== null);
      return ({ [column]: value }: Row) =>
        value !== null && choices.some((choice) => TESTS[operator](comparable(value), comparable(choice)));
    });

    const rows = this.rowsOf(table);
    const candidates = table.primaryKey.every((column) => column in equalTo)
      ? [rows.get(keyOf(table, equalTo)) ?? []].flat()
      : [...rows.values()];
    const found = candidates.filter((row) => tests.every((test) => test(row)));
    if (orderBy) found.sort((one, other) => compare(one[orderBy], other[orderBy]) * (descending ? -1 : 1));
    return found.slice(0, limit);
  }

  answer(plan: Plan, at: Position = new Map()): unknown {
    if (plan.kind === 'together') return this.answerEach(plan.fields, at);
    if (plan.kind === 'column') return at.get(plan.source)?.[plan.column];

    const rows = this.find(plan.source, at);
    const atRow = (row: Row): Position => new Map(at).set(plan.source, row);
    if (plan.kind === 'count') return rows.length;
    if (plan.kind === 'value') return rows[0]?.[plan.column] ?? null;
    if (plan.kind === 'sums') return this.sum(plan.by, plan.of, rows.map(atRow));

    const whole = (row: Row): Row => ({
      ...Object.fromEntries(plan.source.table.readable.map((column) => [column, row[column]])),
      ...this.answerEach(plan.fields, atRow(row)),
    });
    return plan.kind === 'all' ? rows.map(whole) : rows[0] ? whole(rows[0]) : null;
  }

  private answerEach(fields: Fields, at: Position): Row {
    return Object.fromEntries(fields.map(([name, plan]) => [name, this.answer(plan, at)]));
  }

  private sum(by: Fields, of: Fields, positions: Position[]): Row[] {
    const groups = new Map<string, Row>();
    for (const at of positions) {
      const names = this.answerEach(by, at);
      const key = JSON.stringify(names);
      const group = groups.get(key) ?? names;
      for (const [name, plan] of of) group[name] = Number(group[name] ?? 0) + Number(this.answer(plan, at));
      groups.set(key, group);
    }
    return [...groups.values()];
  }
}
