import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import pg from 'pg';

export interface DatabaseRelay {
  /** The database's address by way of the relay. */
  url: string;
  /** Nothing passes until `work` has settled, and no connection is closed. */
  whileFrozen<Result>(work: () => Promise<Result>): Promise<Result>;
  stop(): void;
}

/** Stands between a server and PostgreSQL as a network does, and adds `delayMs` to each round trip. */
export async function startDatabaseRelay(databaseUrl: string, delayMs = 0): Promise<DatabaseRelay> {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true };
  let thawed: Promise<unknown> = Promise.resolve();

  function forward(from: Socket, to: Socket, afterMs: number): void {
    const pass = (step: () => void): void =>
      void thawed.then(() => (afterMs > 0 ? setTimeout(step, afterMs) : step()));
    from
      .on('data', (bytes) => pass(() => to.write(bytes)))
      .on('close', () => pass(() => to.end()))
      .on('error', () => to.destroy());
  }

  const relay = createServer({ noDelay: true }, (server) => {
    const database = connect(target);
    forward(server, database, 0);
    forward(database, server, delayMs);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    whileFrozen(work) {
      const result = work();
      thawed = Promise.allSettled([result]);
      return result;
    },
    stop: () => void relay.close(),
  };
}
