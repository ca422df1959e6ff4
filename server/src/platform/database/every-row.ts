import type { Connection } from './database';
import type { Model } from './model';
import type { Where } from './query';

const PAGE_ROWS = 500;

/** Any number of rows, a page at a time. `orderBy` needs an index together with `where`, and may have ties. */
export async function* everyRow<Row extends object>(
  connection: Connection,
  model: Model<Row, object>,
  where: Where<Row>,
  orderBy: keyof Row & string,
): AsyncGenerator<Row[]> {
  for (let from = {}, limit = PAGE_ROWS; ;) {
    const rows: Row[] = await connection.read(model.all({ ...where, ...from }, { orderBy, limit }));
    const last = rows[limit - 1];
    if (!last) return void (yield rows);
    // The page may have cut through rows that tie with its last, so they wait for the next one.
    const whole = rows.filter((row) => row[orderBy] < last[orderBy]);
    yield whole;
    from = { [orderBy]: { gte: last[orderBy] } };
    limit = whole.length > 0 ? PAGE_ROWS : limit * 2;
  }
}

/** A page at a time, for a caller whose work on a row makes it match no longer. */
export async function* untilNoRow<Row extends object>(
  connection: Connection,
  model: Model<Row, object>,
  where: Where<Row>,
): AsyncGenerator<Row[]> {
  for (;;) {
    const rows: Row[] = await connection.read(model.all(where, { limit: PAGE_ROWS }));
    yield rows;
    if (rows.length < PAGE_ROWS) return;
  }
}
