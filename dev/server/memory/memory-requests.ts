import type { Storage } from '@pataca/server/storage';

import type { MemoryDatabase } from './memory-database';
import { childrenOf, fullRequest } from './memory-joins';

export function memoryRequests(db: MemoryDatabase): Pick<Storage, 'requests' | 'justifications' | 'uploads'> {
  let lastPosition = 0;
  const isAttached = (id: string): boolean =>
    db.justifications.where({}).some(({ audioId, photoId }) => audioId === id || photoId === id);

  return {
    requests: {
      add: async (request) => db.requests.put({ ...request, position: ++lastPosition }),
      update: async (id, fields) => db.requests.patch(id, fields),
      async find(id) {
        const request = db.requests.get(id);
        return request && fullRequest(db, request);
      },
      list: async (viewer, { status, before = Infinity, limit }) =>
        childrenOf(db, viewer)
          .flatMap(({ id: childId }) => db.requests.where(status ? { childId, status } : { childId }))
          .filter(({ position }) => position < before)
          .sort((one, other) => other.position - one.position)
          .slice(0, limit)
          .map((request) => fullRequest(db, request)),
    },
    justifications: {
      find: async ({ targetType, targetId }) => db.justifications.get(`${targetType} ${targetId}`),
      remove: async ({ targetType, targetId }) => db.justifications.delete(`${targetType} ${targetId}`),
      save: async (justification) => db.justifications.put(justification),
    },
    uploads: {
      add: async (upload) => db.uploads.put(upload),
      find: async (id) => db.uploads.get(id),
      content: async (id) => db.uploads.get(id)?.content ?? null,
      renew: async (id, uploadedAt) => db.uploads.patch(id, { uploadedAt }),
      removeUnattached: async (which) =>
        db.uploads
          .where({})
          .filter(
            ({ id, uploadedAt }) =>
              ('ids' in which ? which.ids.includes(id) : uploadedAt < which.uploadedBefore) &&
              !isAttached(id),
          )
          .forEach(({ id }) => db.uploads.delete(id)),
    },
  };
}
