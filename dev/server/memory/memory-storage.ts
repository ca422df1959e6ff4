import type { Storage } from '@pataca/server/storage';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { MemoryDatabase } from './memory-database';
import { memoryMoney } from './memory-money';
import { memoryPeople } from './memory-people';
import { memoryRequests } from './memory-requests';

export function openMemoryStorage(): Storage {
  const db = new MemoryDatabase();
  return {
    transactions: db,
    announcer: db,
    createLimiter: (limit) => new RateLimiterMemory(limit),
    ...memoryPeople(db),
    ...memoryMoney(db),
    ...memoryRequests(db),
    async close() {},
  };
}
