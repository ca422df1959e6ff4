import type { ChildOverview, ChildRecord } from '@pataca/server/core/families/child.repository';
import type { EntryRecord } from '@pataca/server/core/ledger/ledger.repository';
import type { Caller } from '@pataca/server/core/sessions/caller';
import type { FullRequest, RequestRecord } from '@pataca/server/features/requests/request.repository';
import type { FullEntry } from '@pataca/server/features/statement/statement.repository';

import type { MemoryDatabase } from './memory-database';

export function childrenOf(db: MemoryDatabase, { guardianId, childId }: Caller): ChildRecord[] {
  return db.children.where(childId === null ? { guardianId } : { guardianId, id: childId });
}

export function overviewOf(db: MemoryDatabase, child: ChildRecord): ChildOverview {
  return {
    ...child,
    card: db.cards.get(child.newestCardId),
    pendingRequestCount: db.requests.where({ childId: child.id, status: 'pending' }).length,
    deviceCount: db.sessions.where({ childId: child.id }).length,
  };
}

export function fullEntry(db: MemoryDatabase, entry: EntryRecord): FullEntry {
  return {
    ...entry,
    transfer: db.transfers.get(entry.refId),
    purchase: db.purchases.get(entry.refId),
    justification: db.justifications.get(`entry ${entry.id}`),
  };
}

export function fullRequest(db: MemoryDatabase, request: RequestRecord): FullRequest {
  return { ...request, justification: db.justifications.get(`request ${request.id}`) };
}
