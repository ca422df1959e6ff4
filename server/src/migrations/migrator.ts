import type { Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';

import { familiesAndLedger } from './001-families-and-ledger';
import { signIn } from './002-sign-in';
import { safeRetries } from './003-safe-retries';

/** A released migration never changes. Add the next one at the end. */
const MIGRATIONS: Record<string, string> = {
  '001-families-and-ledger': familiesAndLedger,
  '002-sign-in': signIn,
  '003-safe-retries': safeRetries,
};

function migrator(sequelize: Sequelize): Umzug {
  return new Umzug({
    migrations: Object.entries(MIGRATIONS).map(([name, sql]) => ({
      name,
      up: (): Promise<unknown> => sequelize.query(sql),
    })),
    storage: new SequelizeStorage({ sequelize }),
    logger: undefined,
  });
}

/** Applies what is pending in one transaction, one process at a time, and gives the names applied. */
export function migrateDatabase(sequelize: Sequelize): Promise<string[]> {
  return sequelize.transaction(async () => {
    await sequelize.query(
      "SET LOCAL lock_timeout = 0; SELECT pg_advisory_xact_lock(hashtext('pataca migrations'))",
    );
    return (await migrator(sequelize).up()).map(({ name }) => name);
  });
}

export async function requireMigrated(sequelize: Sequelize): Promise<void> {
  const pending = await migrator(sequelize).pending();
  if (pending.length > 0)
    throw new Error('The database is not migrated. Run `npm run server:migrate` first.');
}
