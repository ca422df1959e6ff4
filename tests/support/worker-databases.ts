import { findPostgres, prepareDatabase, runSql } from '../../dev/server/local-database';

import { newDatabaseName } from './database';

/** Names this run's databases, and drops them at its end. */
export function setup(project) {
  const prefix = newDatabaseName();
  project.provide('databasePrefix', prefix);
  return async () => {
    const serverUrl = await findPostgres();
    const kept = await runSql(serverUrl, 'SELECT datname FROM pg_database WHERE datname ^@ $1', [prefix]);
    for (const { datname } of kept) await runSql(serverUrl, `DROP DATABASE ${datname} WITH (FORCE)`);
  };
}

/** Gives its address. A worker keeps one for all its files, since dropping a database waits for a checkpoint. */
export async function emptiedWorkerDatabase(prefix) {
  const { url } = await prepareDatabase(`${prefix}_${process.pid}`);
  const [{ tables }] = await runSql(
    url,
    `SELECT string_agg(quote_ident(tablename), ', ') AS tables FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> 'SequelizeMeta'`,
  );
  await runSql(url, `TRUNCATE ${tables} RESTART IDENTITY`);
  return url;
}
