import type { Category, TotalsQuery } from '@pataca/domain';

import type { ChildOverview } from '../../core/families/child.repository';
import type { EntryRecord, PurchaseRecord, TransferRecord } from '../../core/ledger/ledger.repository';
import type { JustificationRecord } from '../justifications/justification.repository';
import type { FullRequest } from '../requests/request.repository';

export interface FullEntry extends EntryRecord {
  transfer: TransferRecord | null;
  purchase: PurchaseRecord | null;
  justification: JustificationRecord | null;
}

interface ChangedChild extends ChildOverview {
  entries: FullEntry[];
  requests: FullRequest[];
}

/** Entries of one kind and category, added up. `reversedCents` is their purchases'. */
interface EntrySum {
  kind: EntryRecord['kind'];
  category: Category | null;
  amountCents: number;
  reversedCents: number;
}

export interface StatementRepository {
  findEntry(id: string): Promise<FullEntry | null>;
  /** Newest first. Null `kinds` means all of them. */
  page(
    childId: string,
    page: { kinds: readonly EntryRecord['kind'][] | null; before: number; limit: number },
  ): Promise<FullEntry[]>;
  /** One snapshot of the child and of what carries a revision above `since` and up to `until`. */
  changes(childId: string, since: number, until: number): Promise<ChangedChild | null>;
  sums(period: TotalsQuery): Promise<EntrySum[]>;
}
