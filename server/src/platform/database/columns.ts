import { DataTypes, type DataType, type ModelAttributeColumnOptions } from 'sequelize';

/** A Sequelize attribute that also knows its SQL type and, for the compiler alone, the type of its values. */
export interface Column<Value = unknown> extends ModelAttributeColumnOptions {
  sqlType: string;
  hasFewValues?: true;
  readonly valueType?: Value;
}

function columnOf<Value>(type: DataType, sqlType: string): Column<Value> {
  return { type, sqlType, allowNull: false };
}

export const uuid = columnOf<string>(DataTypes.UUID, 'uuid');
export const text = columnOf<string>(DataTypes.TEXT, 'text');
export const integer = columnOf<number>(DataTypes.INTEGER, 'integer');
export const bigint = columnOf<number>(DataTypes.BIGINT, 'bigint');
export const double = columnOf<number>(DataTypes.DOUBLE, 'double precision');
export const boolean = columnOf<boolean>(DataTypes.BOOLEAN, 'boolean');
export const instant = columnOf<Date>(DataTypes.DATE, 'timestamp with time zone');
/** `YYYY-MM-DD`. */
export const date = columnOf<string>(DataTypes.DATEONLY, 'date');
/** Rises with each row. The database fills it in. */
export const serial = { ...bigint, autoIncrement: true } as const;
/** Queries leave it out. `Repository.bytes` reads it. */
export const bytes = { ...columnOf<Buffer>(DataTypes.BLOB, 'bytea'), sqlType: 'bytea' } as const;

/** Text from a short list of ours. A condition on it is spelt out in the SQL, so a partial index can serve it. */
export function choice<Value extends string>(): Column<Value> {
  return { ...columnOf<Value>(DataTypes.TEXT, 'text'), hasFewValues: true };
}

export function textList<Value extends string>(): Column<Value[]> {
  return columnOf(DataTypes.ARRAY(DataTypes.TEXT), 'text[]');
}

export function json<Value>(): Column<Value> {
  return columnOf(DataTypes.JSONB, 'jsonb');
}

export function key<Value>(column: Column<Value>): Column<Value> {
  return { ...column, primaryKey: true };
}

export function nullable<Value>(column: Column<Value>): Column<Value | null> {
  return { ...column, allowNull: true };
}
