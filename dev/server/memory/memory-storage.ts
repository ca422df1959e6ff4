import type { Storage } from '@pataca/server/platform/storage';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { MemoryDatabase } from './memory-database';

export function openMemoryStorage(): Storage {
  const database = new MemoryDatabase();
  return {
    database,
    issuerDatabase: database,
    announcer: database,
    createLimiter: (limit) => new RateLimiterMemory(limit),
    async ping() {},
    async close() {},
  };
}
