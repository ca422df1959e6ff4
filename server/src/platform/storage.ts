import type { Announcer } from './announcements/announcer';
import type { Database } from './database/database';
import type { LimiterFactory } from './rate-limits';

/** Where everything is kept: PostgreSQL, or its in-memory twin. */
export interface Storage {
  database: Database;
  /** The same data on connections of their own, so that no other load keeps a till waiting. */
  issuerDatabase: Database;
  announcer: Announcer;
  createLimiter: LimiterFactory;
  /** Rejects when a write would fail. */
  ping(): Promise<void>;
  close(): Promise<void>;
}
