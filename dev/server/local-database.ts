import { userInfo } from 'node:os';

import { migrateDatabase } from '@pataca/server/migrations/migrator';
import { connectToDatabase } from '@pataca/server/platform/database/connect';
import pg from 'pg';

const user = encodeURIComponent(userInfo().username);
/** As Homebrew or Postgres.app, a Linux package, and the Docker image set a server up. */
const USUAL_ADDRESSES = [
  `postgres://${user}@127.0.0.1:5432/postgres`,
  `postgres://${user}@localhost/postgres?host=/var/run/postgresql`,
  'postgres://postgres:postgres@127.0.0.1:5432/postgres',
];

export async function runSql<Row extends object>(
  url: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5_000 });
  try {
    await client.connect();
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function findPostgres(): Promise<string> {
  for (const address of process.env.DATABASE_URL ? [process.env.DATABASE_URL] : USUAL_ADDRESSES) {
    if (await runSql(address, 'SELECT 1').catch(() => null)) return address;
  }
  throw new Error(
    'No PostgreSQL server let us in: start one, or set DATABASE_URL to postgres://user:password@host:5432/postgres for a user who may create databases.',
  );
}

interface OwnDatabase {
  name: string;
  /** The address of the database that it was created from. */
  serverUrl: string;
  url: string;
  drop: () => Promise<void>;
}

/** Creates the database if it is missing, beside whichever one the address names. */
export async function createDatabase(name: string, copyOf = 'template0'): Promise<OwnDatabase> {
  const serverUrl = await findPostgres();
  const existing = await runSql(serverUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (existing.length === 0)
    await runSql(
      serverUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(copyOf)}`,
    );
  return {
    name,
    serverUrl,
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: async () =>
      void (await runSql(serverUrl, `DROP DATABASE ${pg.escapeIdentifier(name)} WITH (FORCE)`)),
  };
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(name: string): Promise<OwnDatabase> {
  const database = await createDatabase(name);
  const sequelize = await connectToDatabase(database.url);
  await migrateDatabase(sequelize);
  await sequelize.close();
  return database;
}
