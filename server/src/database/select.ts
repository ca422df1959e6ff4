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

export function rowOf<Row extends object, NewRow extends object>(
  instance: Model<Row, NewRow> | null,
): Row | null {
  return instance?.get() ?? null;
}
