import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import type { Umzug } from 'umzug';

import { familiesAndLedger } from './001-families-and-ledger';
import { signIn } from './002-sign-in';
import { safeRetries } from './003-safe-retries';
import { guardianshipsAndMail } from './004-guardianships-and-mail';
import { clearingsAndDisputes } from './005-clearings-and-disputes';
import { limitsAndShops } from './006-limits-and-shops';
import { allowancesGoalsAndTasks } from './007-allowances-goals-and-tasks';
import { guardiansAndPrivacy } from './008-guardians-and-privacy';
import { search } from './009-search';

/** A released migration never changes. Add the next one at the end. */
const MIGRATIONS: Record<string, string> = {
  '001-families-and-ledger': familiesAndLedger,
  '002-sign-in': signIn,
  '003-safe-retries': safeRetries,
  '004-guardianships-and-mail': guardianshipsAndMail,
  '005-clearings-and-disputes': clearingsAndDisputes,
  '006-limits-and-shops': limitsAndShops,
  '007-allowances-goals-and-tasks': allowancesGoalsAndTasks,
  '008-guardians-and-privacy': guardiansAndPrivacy,
  '009-search': search,
};

async function appliedNames(sequelize: Sequelize, transaction?: Transaction): Promise<string[]> {
  if (!(await sequelize.getQueryInterface().tableExists('SequelizeMeta', { transaction }))) return [];
  const rows = await sequelize.query<{ name: string }>('SELECT name FROM "SequelizeMeta"', {
    transaction,
    type: QueryTypes.SELECT,
  });
  return rows.map(({ name }) => name);
}

/** Umzug's own storage for Sequelize uses this table too, but cannot join a transaction. */
async function migrator(sequelize: Sequelize, transaction: Transaction): Promise<Umzug> {
  // A running server never migrates, and is spared the memory.
  const { Umzug } = await import('umzug');
  const run = (sql: string, bind?: string[]): Promise<unknown> =>
    sequelize.query(sql, { bind, transaction, type: QueryTypes.SELECT });
  return new Umzug({
    migrations: Object.entries(MIGRATIONS).map(([name, sql]) => ({
      name,
      up: (): Promise<unknown> => run(sql),
    })),
    storage: {
      executed: () => appliedNames(sequelize, transaction),
      logMigration: async ({ name }) => void (await run('INSERT INTO "SequelizeMeta" VALUES ($1)', [name])),
      unlogMigration: () => Promise.reject(new Error('A migration is never undone')),
    },
    logger: undefined,
  });
}

/** Applies what is pending in one transaction, one process at a time, and gives the names applied. */
export function migrateDatabase(sequelize: Sequelize): Promise<string[]> {
  return sequelize.transaction(async (transaction) => {
    await sequelize.query(
      `SET LOCAL lock_timeout = 0; SELECT pg_advisory_xact_lock(hashtext('pataca migrations'));
      CREATE TABLE IF NOT EXISTS "SequelizeMeta" (name varchar(255) PRIMARY KEY)`,
      { transaction },
    );
    return (await (await migrator(sequelize, transaction)).up()).map(({ name }) => name);
  });
}

export async function requireMigrated(sequelize: Sequelize): Promise<void> {
  const applied = await appliedNames(sequelize);
  if (Object.keys(MIGRATIONS).some((name) => !applied.includes(name)))
    throw new Error('The database is not migrated. Run `npm run server:migrate` first.');
}
