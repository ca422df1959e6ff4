import type { Logger } from 'pino';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { sequelizeChildren } from './core/families/sequelize-child.repository';
import { sequelizeGuardians } from './core/families/sequelize-guardian.repository';
import { sequelizeLedger } from './core/ledger/sequelize-ledger.repository';
import { sequelizeSessions } from './core/sessions/sequelize-session.repository';
import { sequelizeCards } from './features/cards/sequelize-card.repository';
import { sequelizeJustifications } from './features/justifications/sequelize-justification.repository';
import { sequelizePairingCodes } from './features/pairing/sequelize-pairing-code.repository';
import { sequelizePurchases } from './features/purchases/sequelize-purchase.repository';
import { sequelizeRequests } from './features/requests/sequelize-request.repository';
import { sequelizeSignInCodes } from './features/sign-in/sequelize-sign-in-code.repository';
import { sequelizeStatement } from './features/statement/sequelize-statement.repository';
import { sequelizeTransfers } from './features/transfers/sequelize-transfer.repository';
import { sequelizeUploads } from './features/uploads/sequelize-upload.repository';
import { requireMigrated } from './migrations/migrator';
import { postgresAnnouncer } from './platform/announcements/postgres-announcer';
import { connectToDatabase, DATABASE_PATIENCE_MS } from './platform/database/connect';
import { sequelizeTransactions } from './platform/database/sequelize-transactions';
import type { Storage } from './storage';

export async function openPostgresStorage(url: string, log: Logger): Promise<Storage> {
  // A little longer than a lock wait, so that the clearer error comes first.
  const sequelize = await connectToDatabase(url, DATABASE_PATIENCE_MS + 1_000);
  await requireMigrated(sequelize);
  return {
    transactions: sequelizeTransactions(sequelize),
    announcer: postgresAnnouncer(sequelize, url, log),
    createLimiter: (limit) =>
      new RateLimiterPostgres({
        ...limit,
        storeClient: sequelize,
        storeType: 'sequelize',
        tableName: 'rate_limits',
        tableCreated: true,
      }),
    guardians: sequelizeGuardians(sequelize),
    children: sequelizeChildren(sequelize),
    sessions: sequelizeSessions(sequelize),
    signInCodes: sequelizeSignInCodes(sequelize),
    pairingCodes: sequelizePairingCodes(sequelize),
    ledgerRows: sequelizeLedger(sequelize),
    transfers: sequelizeTransfers(sequelize),
    cards: sequelizeCards(sequelize),
    purchases: sequelizePurchases(sequelize),
    statement: sequelizeStatement(sequelize),
    requests: sequelizeRequests(sequelize),
    justifications: sequelizeJustifications(sequelize),
    uploads: sequelizeUploads(sequelize),
    close: () => sequelize.close(),
  };
}
