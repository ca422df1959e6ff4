import type { Logger } from 'pino';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { requireMigrated } from './migrations/migrator';
import { postgresAnnouncer } from './platform/announcements/postgres-announcer';
import { connectToDatabase } from './platform/database/connect';
import { PostgresDatabase } from './platform/database/postgres/postgres-database';
import type { Storage } from './platform/storage';

const CONNECTIONS = { shared: 8, issuer: 5 };
const HARMLESS_WRITE = `INSERT INTO rate_limits (key) VALUES ('health') ON CONFLICT (key) DO UPDATE SET points = 0`;

export async function openPostgresStorage(url: string, log: Logger): Promise<Storage> {
  const shared = await connectToDatabase(url, CONNECTIONS.shared);
  await requireMigrated(shared);
  const issuers = await connectToDatabase(url, CONNECTIONS.issuer);
  let pinging: Promise<unknown> | null = null;
  return {
    database: new PostgresDatabase(shared, CONNECTIONS.shared),
    issuerDatabase: new PostgresDatabase(issuers, CONNECTIONS.issuer),
    announcer: postgresAnnouncer(url, log),
    createLimiter: (limit) =>
      new RateLimiterPostgres({
        ...limit,
        storeClient: shared,
        storeType: 'sequelize',
        tableName: 'rate_limits',
        tableCreated: true,
      }),
    // Calls that come while one write is under way share it.
    ping: async () => void (await (pinging ??= shared.query(HARMLESS_WRITE).finally(() => (pinging = null)))),
    close: async () => void (await Promise.all([shared.close(), issuers.close()])),
  };
}
