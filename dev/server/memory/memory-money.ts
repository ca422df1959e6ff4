import type { Storage } from '@pataca/server/storage';

import type { MemoryDatabase } from './memory-database';
import { fullEntry, fullRequest, overviewOf } from './memory-joins';

export function memoryMoney(
  db: MemoryDatabase,
): Pick<Storage, 'ledgerRows' | 'transfers' | 'cards' | 'purchases' | 'statement'> {
  return {
    ledgerRows: {
      findOutcome: async (scope, id) => db.outcomes.get(`${scope} ${id}`),
      reviseEntries: async (childId, refId, revision) =>
        db.entries.where({ childId, refId }).forEach(({ id }) => db.entries.patch(id, { revision })),
      write({ guardian, child, entries, transfers, purchases, outcomes }, announcements) {
        if (guardian)
          db.guardians.patch(guardian.id, {
            balanceCents: guardian.balanceCents,
            revision: guardian.revision,
          });
        if (child) db.children.put(child);
        entries.forEach((entry) => db.entries.put(entry));
        transfers.forEach((transfer) => db.transfers.put(transfer));
        purchases.forEach((purchase) => db.purchases.put(purchase));
        outcomes.forEach((outcome) => db.outcomes.put(outcome));
        return db.announce(announcements);
      },
    },
    transfers: { find: async (id) => db.transfers.get(id) },
    cards: {
      add: async (card) => db.cards.put(card),
      find: async (id) => db.cards.get(id),
      replace: async (card) => db.cards.put(card),
      orders: async (limit) =>
        db.cards
          .where({ state: 'requested' })
          .slice(0, limit)
          .map(({ id, childId, nameOnCard }) => ({
            cardId: id,
            nameOnCard,
            bankAccountId: db.guardians.get(db.children.get(childId)?.guardianId)?.bankAccountId ?? '',
          })),
    },
    purchases: {
      findByEvent: async (issuerEventId) => db.purchases.where({ issuerEventId })[0] ?? null,
      update: async (id, fields) => db.purchases.patch(id, fields),
      isExplained: async (refId) =>
        db.entries.where({ refId }).some((entry) => fullEntry(db, entry).justification),
    },
    statement: {
      async findEntry(id) {
        const entry = db.entries.get(id);
        return entry && fullEntry(db, entry);
      },
      page: async (childId, { kinds, before, limit }) =>
        db.entries
          .where({ childId })
          .filter(({ kind, sequence }) => sequence < before && (kinds?.includes(kind) ?? true))
          .reverse()
          .slice(0, limit)
          .map((entry) => fullEntry(db, entry)),
      async changes(childId, since, until) {
        const child = db.children.get(childId);
        const changed = ({ revision }: { revision: number }): boolean =>
          revision > since && revision <= until;
        return (
          child && {
            ...overviewOf(db, child),
            entries: db.entries
              .where({ childId })
              .filter(changed)
              .map((entry) => fullEntry(db, entry)),
            requests: db.requests
              .where({ childId })
              .filter(changed)
              .map((request) => fullRequest(db, request)),
          }
        );
      },
      sums: async ({ childId, from, to }) =>
        db.entries
          .where({ childId })
          .filter(({ occurredAt }) => occurredAt >= from && occurredAt < to)
          .map(({ kind, amountCents, refId }) => {
            const purchase = db.purchases.get(refId);
            return {
              kind,
              amountCents,
              category: purchase?.category ?? null,
              reversedCents: purchase?.reversedCents ?? 0,
            };
          }),
    },
  };
}
