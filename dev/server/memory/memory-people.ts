import type { Storage } from '@pataca/server/storage';

import type { MemoryDatabase } from './memory-database';
import { childrenOf, overviewOf } from './memory-joins';

export function memoryPeople(
  db: MemoryDatabase,
): Pick<Storage, 'guardians' | 'children' | 'sessions' | 'signInCodes' | 'pairingCodes'> {
  return {
    guardians: {
      add: async (guardian) => db.guardians.put(guardian),
      find: async (key) => db.guardians.where(key)[0] ?? null,
      lock: async (id) => db.guardians.get(id),
      update: async (id, fields) => db.guardians.patch(id, fields),
    },
    children: {
      add: async (child) => db.children.put(child),
      find: async (id) => db.children.get(id),
      lock: async (id) => db.children.get(id),
      lockByCard: async (cardId) => db.children.get(db.cards.get(cardId)?.childId),
      overviews: async (caller) => childrenOf(db, caller).map((child) => overviewOf(db, child)),
    },
    sessions: {
      add: async (session) => db.sessions.put(session),
      find: async (id) => db.sessions.get(id),
      findByToken: async (tokenDigest) =>
        db.sessions.where({ tokenDigest })[0] ??
        db.sessions.where({ nextTokenDigest: tokenDigest })[0] ??
        null,
      listOf: async ({ guardianId, childId }) => db.sessions.where({ guardianId, childId }),
      update: async (id, fields) => db.sessions.patch(id, fields),
      remove: async (ids) => ids.forEach((id) => db.sessions.delete(id)),
      async countWrongPin(id) {
        const wrongPins = (db.sessions.get(id)?.wrongPins ?? 0) + 1;
        db.sessions.patch(id, { wrongPins });
        return wrongPins;
      },
    },
    signInCodes: {
      save: async (code) => db.signInCodes.put(code),
      find: async (guardianId) => db.signInCodes.get(guardianId),
      remove: async (guardianId) => db.signInCodes.delete(guardianId),
    },
    pairingCodes: {
      save: async (code) => db.pairingCodes.put(code),
      find: async (key) => db.pairingCodes.where(key)[0] ?? null,
    },
  };
}
