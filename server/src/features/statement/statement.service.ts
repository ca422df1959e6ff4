import {
  KINDS_BY_DIRECTION,
  type Changes,
  type Entry,
  type StatementPage,
  type StatementQuery,
} from '@pataca/domain';

import type { Core } from '../../core/core';
import { childFor, type Caller } from '../../core/families/access';
import { Entries } from '../../core/ledger/entry.model';
import { together, type Query } from '../../platform/database/query';
import { pageOf } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { fullRequests, requestView } from '../requests/request.view';

import { entryViews } from './entry.view';

const REVISIONS_PER_REPLY = 200;

export class StatementService {
  constructor(private readonly core: Core) {}

  async page(caller: Caller, { childId, filter, before, limit }: StatementQuery): Promise<StatementPage> {
    const { child, entries } = await this.core.database.read(
      together({
        child: childFor(caller, childId),
        entries: entryViews(
          {
            childId,
            sequence: { lt: before ?? Number.MAX_SAFE_INTEGER },
            ...(filter !== 'all' && { kind: { in: KINDS_BY_DIRECTION[filter] } }),
          },
          { orderBy: 'sequence', descending: true, limit: limit + 1 },
        ),
      }),
    );
    const { rows, nextBefore } = pageOf(entries, limit, ({ sequence }) => sequence);
    return { entries: rows, nextBefore, revision: child.revision };
  }

  /** Serves both the socket and the poll. */
  changesSince(childId: string, since: number): Query<Changes> {
    const furthest = since + REVISIONS_PER_REPLY;
    const changed = { childId, revision: { gt: since, lte: furthest } };
    return together({
      child: this.core.accounts.childView(childId),
      entries: entryViews(changed),
      requests: fullRequests(changed),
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

  async entry(caller: Caller, id: string): Promise<Entry> {
    const [entry] = await this.core.accounts.readFor(
      caller,
      Entries.value('childId', { id }),
      entryViews({ id }),
    );
    return found(entry);
  }
}
