import pLimit from 'p-limit';
import type { Logger } from 'pino';

import type { Job } from './due-work';

const AT_A_TIME = 64;
/** Several times as many, so that the next rows are read and decided while the database stores the last. */
const FOUND_AT_ONCE = 512;

interface RowWork<Row> extends Omit<Job, 'run'> {
  /** Reads at most `limit` rows that are due. One that chooses among them must choose among those wanted. */
  find: (now: Date, limit: number, isWanted: (row: Row) => boolean) => Promise<Row[]>;
  /** Leaves the row no longer due. */
  work: (row: Row) => Promise<void>;
}

/** A job in which a row that fails is set aside until all the others are done, so that it holds none of them up. */
export function jobOverRows<Row extends { id: string }>(
  log: Logger,
  { name, every, find, work }: RowWork<Row>,
): Job {
  const setAside = new Set<string>();
  const isWanted = ({ id }: Row): boolean => !setAside.has(id);
  const attempt = (row: Row): Promise<void> =>
    work(row).catch((error: unknown) => {
      setAside.add(row.id);
      log.error({ err: error, id: row.id }, `Could not ${name}`);
    });

  return {
    name,
    every,
    async run(now): Promise<boolean> {
      const rows = (await find(now, FOUND_AT_ONCE + setAside.size, isWanted)).filter(isWanted);
      await pLimit(AT_A_TIME).map(rows, attempt);
      if (rows.length === 0) setAside.clear();
      return rows.length > 0;
    },
  };
}
