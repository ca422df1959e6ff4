import { saoPauloDate, type Entry, type StatementTotals, type TotalsQuery } from '@pataca/domain';

import type { Core } from '../../core/core';
import { childFor, type Caller } from '../../core/families/access';
import { Children } from '../../core/families/child.model';
import { Guardians } from '../../core/families/guardian.model';
import { Entries } from '../../core/ledger/entry.model';
import type { Database } from '../../platform/database/database';
import { everyRow } from '../../platform/database/every-row';
import { together } from '../../platform/database/query';
import { found } from '../../platform/refusal';
import { entryViews } from '../statement/entry.view';
import { totalsOf } from '../statement/totals';

const ENTRIES_AT_ONCE = 100;

export interface OpenStatement {
  childName: string;
  holderName: string;
  /** Both are dates in São Paulo, and in the period. */
  firstDay: string;
  lastDay: string;
  issuedAt: Date;
  totals: StatementTotals;
  /** Oldest first, and read only as fast as they are taken. */
  batches: AsyncIterable<Entry[]>;
}

/** Stops at `lastSequence`, so that a purchase made during the download can't upset the totals. */
async function* entriesOf(
  database: Database,
  { childId, from, to }: TotalsQuery,
  lastSequence: number,
): AsyncGenerator<Entry[]> {
  for await (const rows of everyRow(
    database,
    Entries,
    { childId, occurredAt: { gte: from } },
    'occurredAt',
  )) {
    const ids = rows
      .filter(({ occurredAt, sequence }) => occurredAt < to && sequence <= lastSequence)
      .sort((one, other) => one.sequence - other.sequence)
      .map(({ id }) => id);
    while (ids.length > 0)
      yield database.read(
        entryViews({ id: { in: ids.splice(0, ENTRIES_AT_ONCE) } }, { orderBy: 'sequence' }),
      );
    if (rows.some(({ occurredAt }) => occurredAt >= to)) return;
  }
}

export async function openStatement(
  { database, clock }: Core,
  caller: Caller,
  period: TotalsQuery,
): Promise<OpenStatement> {
  const { childId, from, to } = period;
  const { child, holderName, totals } = await database.read(
    together({
      child: childFor(caller, childId),
      holderName: Guardians.value('fullName', { id: Children.value('holderId', { id: childId }) }).map(found),
      totals: totalsOf(period),
    }),
  );
  const issuedAt = clock.now();
  // A period that is still running is stated only up to today.
  const isRunning = from <= issuedAt && issuedAt < to;
  return {
    childName: child.firstName,
    holderName,
    firstDay: saoPauloDate(from),
    lastDay: saoPauloDate(isRunning ? issuedAt : new Date(to.getTime() - 1)),
    issuedAt,
    totals,
    batches: entriesOf(database, period, child.lastSequence),
  };
}
