import { AsyncLocalStorage } from 'node:async_hooks';

import pg from 'pg';
import { Sequelize, type Options } from 'sequelize';

export const DATABASE_PATIENCE_MS = 5_000;

// Every query inside a transaction joins it, with no option to forget.
const scope = new AsyncLocalStorage<Map<string, unknown>>();
Sequelize.useCLS({
  run: (work: () => void): void => scope.run(new Map(), work),
  bind: (work: () => void): (() => void) => AsyncLocalStorage.bind(work),
  get: (key: string): unknown => scope.getStore()?.get(key),
  set: (key: string, value: unknown): unknown => scope.getStore()?.set(key, value),
});

// Constraints keep every BIGINT within the whole numbers that JavaScript holds exactly.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// A row nested as JSON gets the same Date fields as a row read on its own.
pg.types.setTypeParser(pg.types.builtins.JSON, (text): unknown =>
  JSON.parse(text, (key, value: unknown) =>
    typeof value === 'string' && key.endsWith('At') ? new Date(value) : value,
  ),
);

/** Sequelize listens for errors a tick after connecting, and one in between would end the process. */
class ErrorTolerantClient extends pg.Client {
  constructor(config: pg.ClientConfig) {
    super(config);
    this.on('error', () => undefined);
  }
}

/** Without `queryTimeoutMs` a query may run as long as it needs, as a migration may. */
export async function connectToDatabase(url: string, queryTimeoutMs?: number): Promise<Sequelize> {
  const options: Options & { keepDefaultTimezone: boolean } = {
    dialectModule: { ...pg, Client: ErrorTolerantClient },
    // With clientMinMessages below, this spares each connection a set-up query whose failure Sequelize doesn't wrap.
    keepDefaultTimezone: true,
    logging: false,
    define: { timestamps: false, freezeTableName: true },
    pool: { max: 10, idle: 60_000, acquire: DATABASE_PATIENCE_MS },
    dialectOptions: {
      application_name: 'pataca',
      // Compiling a query takes longer than any of ours runs.
      options: '-c jit=off -c timezone=UTC',
      clientMinMessages: 'ignore',
      connectionTimeoutMillis: DATABASE_PATIENCE_MS,
      lock_timeout: DATABASE_PATIENCE_MS,
      query_timeout: queryTimeoutMs,
      idle_in_transaction_session_timeout: 2 * DATABASE_PATIENCE_MS,
    },
  };
  const sequelize = new Sequelize(url, options);
  await sequelize.authenticate().catch((cause: Error) => {
    throw new Error(`PostgreSQL did not answer at DATABASE_URL: ${cause.message || cause.name}`, { cause });
  });
  return sequelize;
}
