import pg from 'pg';

import type { Condition, Fields, Operator, Plan, Source, Table } from '../plan';

const SIGNS: Record<Operator, string> = {
  eq: '=',
  ne: '<>',
  lt: '<',
  lte: '<=',
  gt: '>',
  gte: '>=',
  in: '= ANY',
  contains: 'LIKE ALL',
};

/**
 * The statement for a plan. Plans that differ only in their values have the same `sql`, which takes a JSON
 * list of their `values` and gives one row for each.
 *
 * It has subqueries and no joins: they run only for the rows found, and leave the planner nothing to get wrong.
 */
export class ReadSql {
  /** The statement less its lists of columns: enough to tell it from any other, and much quicker to look up. */
  readonly outline: string;
  readonly values: Record<string, unknown> = {};
  private readonly tablesRead: Table[] = [];
  private readonly declarations: string[] = [];
  /** The sources that enclose the one being written. Each takes its alias from its depth. */
  private readonly enclosing: Source[] = [];

  constructor(plan: Plan) {
    const result = this.expression(plan);
    const declarations = this.declarations.join(', ') || 'unused int';
    this.outline = `SELECT ${result} AS result
      FROM ROWS FROM (json_to_recordset($1) AS (${declarations})) WITH ORDINALITY given ORDER BY ordinality`;
  }

  get sql(): string {
    return this.tablesRead.reduce(
      (sql, { name, readable }) => sql.replace(`<${name}>`, `"${readable.join('","')}"`),
      this.outline,
    );
  }

  private expression(plan: Plan): string {
    if (plan.kind === 'column') return `t${this.enclosing.lastIndexOf(plan.source)}."${plan.column}"`;
    if (plan.kind === 'together')
      return `(SELECT to_json(r) FROM (SELECT ${this.named(plan.fields).join()}) r)`;
    this.enclosing.push(plan.source);
    const sql = this.select(plan, this.from(plan.source));
    this.enclosing.pop();
    return `(${sql})`;
  }

  private select(plan: Exclude<Plan, { kind: 'column' | 'together' }>, from: string): string {
    if (plan.kind === 'count') return `SELECT count(*) ${from}`;
    if (plan.kind === 'value') return `SELECT "${plan.column}" ${from} LIMIT 1`;
    if (plan.kind === 'sums') {
      const totals = plan.of.map(([name, of]) => `coalesce(sum(${this.expression(of)}), 0) AS "${name}"`);
      const groups = plan.by.map((_field, index) => index + 1).join() || '()';
      return asList(`SELECT ${[...this.named(plan.by), ...totals].join()} ${from} GROUP BY ${groups}`);
    }
    this.tablesRead.push(plan.source.table);
    const columns = [`<${plan.source.table.name}>`, ...this.named(plan.fields)];
    const rows = `SELECT ${columns.join()} ${from}`;
    return plan.kind === 'all' ? asList(rows) : `SELECT to_json(r) FROM (${rows} LIMIT 1) r`;
  }

  private named(fields: Fields): string[] {
    return fields.map(([name, plan]) => `${this.expression(plan)} AS "${name}"`);
  }

  private from(source: Source): string {
    const { table, conditions, orderBy, descending, limit } = source;
    const alias = `t${this.enclosing.length - 1}`;
    const tests = conditions.map(
      (condition) => `${alias}."${condition.column}" ${this.test(source, condition)}`,
    );
    let sql = `FROM ${table.name} ${alias} WHERE ${tests.join(' AND ') || 'true'}`;
    if (orderBy) sql += ` ORDER BY ${alias}."${orderBy}" ${descending ? 'DESC' : 'ASC'}`;
    // The planner cannot see this limit, so it walks the index in order and never sorts a whole history.
    if (limit !== undefined) sql += ` LIMIT ${this.given(limit, 'int')}`;
    return sql;
  }

  private test({ table }: Source, { column, operator, operand }: Condition): string {
    const sign = SIGNS[operator];
    if (operand.kind !== 'constant') return `${sign} (${this.expression(operand)})`;
    const { value } = operand;
    if (value === null) return operator === 'ne' ? 'IS NOT NULL' : 'IS NULL';
    if (typeof value === 'boolean') return `${sign} ${value}`;
    if (operator === 'contains')
      return `${sign} (${this.given((value as string[]).map(anywhere), 'text[]')})`;

    const { sqlType, hasFewValues } = table.columns[column] ?? {};
    if (!hasFewValues)
      return `${sign} (${this.given(value, operator === 'in' ? `${sqlType}[]` : `${sqlType}`)})`;
    const literals = [value as string | string[]].flat().map(pg.escapeLiteral).join();
    return `${sign} (${operator === 'in' ? `ARRAY[${literals}]::text[]` : literals})`;
  }

  private given(value: unknown, sqlType: string): string {
    const name = `v${this.declarations.length}`;
    this.declarations.push(`${name} ${sqlType}`);
    this.values[name] = value;
    return `given.${name}`;
  }
}

function anywhere(text: string): string {
  return `%${text.replace(/[%_\\]/g, '\\$&')}%`;
}

function asList(rows: string): string {
  return `SELECT coalesce(json_agg(r), '[]') FROM (${rows}) r`;
}
