import type { Connection } from '../../platform/database/database';
import { everyRow, untilNoRow } from '../../platform/database/every-row';
import type { Model } from '../../platform/database/model';
import type { Table } from '../../platform/database/plan';
import type { Where } from '../../platform/database/query';
import { keyOf } from '../../platform/database/writes';
import type { ChildAccount } from '../ledger/child-account';
import type { Ledger } from '../ledger/ledger';

import type { ChildRecord } from './child.model';

type Column<Row> = keyof Row & string;

interface Handling<Row> {
  /** The column that names the child, if it is not `childId`. */
  owner?: Column<Row>;
  /** What the holder's copy has of the table. By default that is every row and column. */
  copy?:
    | 'nothing'
    | {
        /** For a table that grows with history. */
        pagedBy?: Column<Row>;
        without?: Column<Row>[];
        only?: (row: Row, holderId: string) => boolean;
      };
  /** What erasing everything does to the rows: keep them, remove them, or overwrite these fields. */
  erasure: 'keep' | 'remove' | Partial<Row>;
}

/** A table that holds something about a child. */
export interface ChildData {
  table: Table;
  /** The columns that erasing everything leaves as they are. */
  keptColumns: string[];
  /** Gives the rows a page at a time. */
  copy?: (connection: Connection, child: ChildRecord) => AsyncGenerator<object[]>;
  erase: (account: Pick<ChildAccount, 'booking' | 'child'>) => void;
  /** Overwrites a long table a page at a time, without holding the account, and so leaves `erase` little to do. */
  eraseAhead: (connection: Connection, ledger: Ledger, child: ChildRecord) => Promise<void>;
}

export function childData<Row extends object>(
  table: Model<Row, object>,
  { owner = 'childId' as Column<Row>, copy = {}, erasure }: NoInfer<Handling<Row>>,
): ChildData {
  const rowsOf = ({ id }: ChildRecord): Partial<Row> => ({ [owner]: id }) as Partial<Row>;
  const overwritten: Partial<Row> = typeof erasure === 'string' ? {} : erasure;
  const pagedBy = copy === 'nothing' ? undefined : copy.pagedBy;

  function pagesToOverwrite(connection: Connection, where: Where<Row>): AsyncIterable<Row[]> | never[] {
    if (owner in overwritten) return untilNoRow(connection, table, where);
    return pagedBy && typeof erasure !== 'string' ? everyRow(connection, table, where, pagedBy) : [];
  }

  const data: ChildData = {
    table,
    keptColumns:
      erasure === 'remove' ? [] : Object.keys(table.columns).filter((name) => !(name in overwritten)),
    erase: ({ booking, child }) =>
      erasure === 'remove'
        ? booking.remove(table, rowsOf(child))
        : booking.update(table, rowsOf(child), overwritten),
    async eraseAhead(connection, ledger, child) {
      for await (const rows of pagesToOverwrite(connection, rowsOf(child)))
        await ledger.book(
          () => ({}),
          (_found, booking) => rows.forEach((row) => booking.update(table, keyOf(table, row), overwritten)),
        );
    },
  };
  if (copy === 'nothing') return data;

  const { only, without = [] } = copy;
  const columns = (table.readable as Column<Row>[]).filter((name) => !without.includes(name));
  return {
    ...data,
    async *copy(connection, child) {
      const where = rowsOf(child) as Where<Row>;
      const pages = pagedBy
        ? everyRow(connection, table, where, pagedBy)
        : [connection.read(table.all(where))];
      for await (const rows of pages)
        yield rows
          .filter((row) => only?.(row, child.holderId) ?? true)
          .map((row) => Object.fromEntries(columns.map((name) => [name, row[name]])));
    },
  };
}
