import {
  CATEGORIES,
  KINDS_BY_DIRECTION,
  passesFilter,
  type Changes,
  type Entry,
  type StatementPage,
  type StatementQuery,
  type StatementTotals,
  type TotalsQuery,
} from '@pataca/domain';

import type { FamilyAccounts } from '../../core/families/account.service';
import { childView } from '../../core/families/child.view';
import { visibleChild, type Caller } from '../../core/sessions/caller';
import { readPage } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { requestView } from '../requests/request.view';

import { entryView } from './entry.view';
import type { StatementRepository } from './statement.repository';

const REVISIONS_PER_REPLY = 200;

interface Needs {
  accounts: FamilyAccounts;
  statement: StatementRepository;
}

export class StatementService {
  constructor(private readonly needs: Needs) {}

  async page(caller: Caller, { childId, filter, before, limit }: StatementQuery): Promise<StatementPage> {
    // The revision is read first, so whatever the page misses comes with the changes since it.
    const { revision, lastSequence } = await this.needs.accounts.requireVisible(caller, childId);
    const page = {
      kinds: filter === 'all' ? null : KINDS_BY_DIRECTION[filter],
      before: before ?? lastSequence + 1,
    };
    const { rows, nextBefore } = await readPage(
      limit,
      (wanted) => this.needs.statement.page(childId, { ...page, limit: wanted }),
      ({ sequence }) => sequence,
    );
    return { entries: rows.map(entryView), nextBefore, revision };
  }

  /** Serves both the socket and the poll. */
  async changesSince(caller: Caller, childId: string, since: number): Promise<Changes> {
    const furthest = since + REVISIONS_PER_REPLY;
    const child = visibleChild(caller, await this.needs.statement.changes(childId, since, furthest));
    return {
      childId,
      since,
      until: Math.min(furthest, child.revision),
      child: childView(child),
      entries: child.entries.map(entryView),
      requests: child.requests.map(requestView),
    };
  }

  async entry(caller: Caller, id: string): Promise<Entry> {
    const entry = found(await this.needs.statement.findEntry(id));
    await this.needs.accounts.requireVisible(caller, entry.childId);
    return entryView(entry);
  }

  async totals(caller: Caller, period: TotalsQuery): Promise<StatementTotals> {
    await this.needs.accounts.requireVisible(caller, period.childId);
    const spentByCategory = Object.fromEntries(
      CATEGORIES.map((category) => [category, 0]),
    ) as StatementTotals['spentByCategory'];
    const totals = { inCents: 0, outCents: 0, spentByCategory };
    for (const { kind, category, amountCents, reversedCents } of await this.needs.statement.sums(period)) {
      if (passesFilter(kind, 'in')) totals.inCents += amountCents;
      if (passesFilter(kind, 'out')) totals.outCents -= amountCents;
      if (kind === 'card_purchase' && category) spentByCategory[category] += -amountCents - reversedCents;
    }
    return totals;
  }
}
