import type { Model } from './model';
import type { Table } from './plan';

type Values = Record<string, unknown>;

export interface Write {
  /** `save` replaces the row with the same key, if there is one. */
  kind: 'insert' | 'save' | 'update' | 'remove';
  table: Table;
  /** Columns that must equal these values. For a whole row, its key. */
  where: Values;
  fields: Values;
}

/**
 * Gathers writes for one statement, in which a row can be written only once.
 * Writes that name a row by the same `where` are therefore merged.
 */
export class Writes {
  protected readonly writes: Write[] = [];
  private readonly byTarget = new Map<string, Write>();

  insert<Row extends object, NewRow extends object>(model: Model<Row, NewRow>, row: NoInfer<NewRow>): void {
    this.add(wholeRow('insert', model, row));
  }

  /** Inserts the row, or replaces the one with its key. */
  save<Row extends object, NewRow extends object>(model: Model<Row, NewRow>, row: NoInfer<NewRow>): void {
    this.add(wholeRow('save', model, row));
  }

  update<Row extends object>(
    table: Model<Row, object>,
    where: NoInfer<Partial<Row>>,
    fields: NoInfer<Partial<Row>>,
  ): void {
    this.add({ kind: 'update', table, where, fields: givenFields(fields) });
  }

  remove<Row extends object>(table: Model<Row, object>, where: NoInfer<Partial<Row>>): void {
    this.add({ kind: 'remove', table, where, fields: {} });
  }

  private add(write: Write): void {
    const { kind, table, where, fields } = write;
    if (kind === 'update' && Object.keys(fields).length === 0) return;
    let target = table.name;
    for (const column of Object.keys(where).sort()) target += ` ${column}=${JSON.stringify(where[column])}`;
    const earlier = this.byTarget.get(target);
    if (!earlier || kind === 'insert') {
      this.writes.push(write);
      this.byTarget.set(target, write);
    } else if (kind !== 'update') Object.assign(earlier, write);
    else if (earlier.kind !== 'remove') earlier.fields = { ...earlier.fields, ...fields };
  }
}

export function keyOf<Row extends object>({ primaryKey }: Table, row: Row): Partial<Row> {
  const key: Partial<Row> = {};
  for (const column of primaryKey as (keyof Row)[]) key[column] = row[column];
  return key;
}

export function wholeRow(kind: Write['kind'], table: Table, row: object): Write {
  const fields = row as Values;
  return { kind, table, where: keyOf(table, fields), fields };
}

/** Leaves out the fields that are undefined, as an edit's are when they are not to change. */
export function givenFields<Fields extends object>(fields: Fields): Fields {
  const given = {} as Fields;
  for (const name in fields) if (fields[name] !== undefined) given[name] = fields[name];
  return given;
}
