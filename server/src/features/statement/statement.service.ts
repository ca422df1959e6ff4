import {
  KINDS_BY_DIRECTION,
  type Changes,
  type Entry,
  type StatementPage,
  type StatementQuery,
  type StatementTotals,
  type TotalsQuery,
} from '@pataca/domain';
import { milliseconds } from 'date-fns/milliseconds';

import type { Core } from '../../core/core';
import { childFor, type Caller } from '../../core/families/access';
import { Entries } from '../../core/ledger/entry.model';
import { together, type Query } from '../../platform/database/query';
import { pageOf } from '../../platform/paging';
import { found, invalidFields } from '../../platform/refusal';
import { fullRequests, requestView } from '../requests/request.view';
import type { Search } from '../search/search';

import { entryViews } from './entry.view';
import { totalsOf } from './totals';

const REVISIONS_PER_REPLY = 200;
/** Totals read every entry of their period, so only a short history may be summed over many years. */
const LONGEST_TOTALS = { days: 366, orEntries: 10_000 };

export class StatementService {
  constructor(
    private readonly core: Core,
    private readonly search: Search,
  ) {}

  async page(caller: Caller, wanted: StatementQuery): Promise<StatementPage> {
    const { q, category, from, to, limit } = wanted;
    const find = q || category || from || to ? this.search : this.newest;
    const { child, entries } = await find(caller, wanted, limit + 1);
    const { rows, nextBefore } = pageOf(entries, limit, ({ sequence }) => sequence);
    return { entries: rows, nextBefore, revision: child.revision };
  }

  private readonly newest: Search = (caller, { childId, filter, purchaseId, before }, limit) =>
    this.core.database.read(
      together({
        child: childFor(caller, childId),
        entries: entryViews(
          {
            childId,
            sequence: { lt: before ?? Number.MAX_SAFE_INTEGER },
            ...(purchaseId && { refId: purchaseId }),
            ...(filter !== 'all' && { kind: { in: KINDS_BY_DIRECTION[filter] } }),
          },
          { orderBy: 'sequence', descending: true, limit },
        ),
      }),
    );

  /** Serves both the socket and the poll. */
  changesSince(childId: string, since: number): Query<Changes> {
    const furthest = since + REVISIONS_PER_REPLY;
    const changed = { childId, revision: { gt: since, lte: furthest } };
    return together({
      child: this.core.accounts.childView(childId),
      entries: entryViews(changed),
      requests: fullRequests({ ...changed, listed: true }),
    }).map(({ child, entries, requests }) => ({
      childId,
      since,
      until: Math.min(furthest, child.revision),
      child,
      // Sorted here, or the database might walk the whole history for its order.
      entries: entries.sort((one, other) => one.sequence - other.sequence),
      requests: requests.sort((one, other) => one.position - other.position).map(requestView),
    }));
  }

  async totals(caller: Caller, period: TotalsQuery): Promise<StatementTotals> {
    const { database, accounts } = this.core;
    const { days, orEntries } = LONGEST_TOTALS;
    const isLong = Number(period.to) - Number(period.from) > milliseconds({ days });
    if (isLong && (await database.read(childFor(caller, period.childId))).lastSequence > orEntries)
      throw invalidFields({
        to: `Expected at most ${days} days, since the account has over ${orEntries} entries`,
      });
    return accounts.readFor(caller, period.childId, totalsOf(period));
  }

  async entry(caller: Caller, id: string): Promise<Entry> {
    const [entry] = await this.core.accounts.readFor(
      caller,
      Entries.value('childId', { id }),
      entryViews({ id }),
    );
    return found(entry);
  }
}
