import { QueryTypes, type Model, type ModelStatic, type Sequelize } from 'sequelize';

export type ModelOf<Row extends object, NewRow extends object = Row> = ModelStatic<Model<Row, NewRow>>;

export function selectAll<Row extends object>(
  sequelize: Sequelize,
  sql: string,
  bind: unknown[] = [],
): Promise<Row[]> {
  return sequelize.query<Row>(sql, { bind, type: QueryTypes.SELECT });
}

export async function selectOne<Row extends object>(
  sequelize: Sequelize,
  sql: string,
  bind: unknown[],
): Promise<Row | null> {
  const [row] = await selectAll<Row>(sequelize, sql, bind);
  return row ?? null;
}

/**
 * A LIMIT whose value the planner cannot see. It then always walks the index in order,
 * where it would otherwise sort all of a child's rows, taking their number for the average child's.
 */
export function pageLimit(parameter: string): string {
  return `LIMIT (SELECT ${parameter}::int)`;
}

export function rowOf<Row extends object, NewRow extends object>(
  instance: Model<Row, NewRow> | null,
): Row | null {
  return instance?.get() ?? null;
}
