import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeAll } from 'vitest';

import { startDevServer } from '../../dev/server/dev-server';
import { startInbox } from '../../dev/server/inbox';
import { prepareDatabase, runSql } from '../../dev/server/local-database';
import { newPartnerSecrets, simulatePartners } from '../../dev/server/partners';
import { productionSettings, spawnServer } from '../../dev/server/server-process';

const newDatabase = () => prepareDatabase(`pataca_test_${randomUUID().slice(0, 8)}`);

/** One server in this process for the file, on PostgreSQL or in memory as the test project says. */
export function serverForFile() {
  const server = {};
  let database;
  beforeAll(async () => {
    database = process.env.STORAGE === 'postgres' ? await newDatabase() : undefined;
    Object.assign(server, await startDevServer({ databaseUrl: database?.url }));
  });
  afterEach(() => server.clock.reset());
  afterAll(async () => {
    await server.stop();
    await database?.drop();
  });
  return server;
}

/** Built production servers on one database of their own. `cluster.at(n)` takes turns between them. */
export function clusterForFile(size = 2) {
  const cluster = { nodes: [], at: (index) => cluster.nodes[index % size] };
  let database;
  beforeAll(async () => {
    database = await newDatabase();
    cluster.inbox = await startInbox();
    const secrets = newPartnerSecrets();
    cluster.settings = productionSettings(database.url, cluster.inbox.url, secrets);
    cluster.sql = (sql, values) => runSql(database.url, sql, values);
    cluster.cutConnections = () =>
      cluster.sql(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name LIKE 'pataca%'",
      );
    cluster.spawn = async (settings, cwd) => {
      const node = await spawnServer({ ...cluster.settings, ...settings }, cwd);
      return { ...node, inbox: cluster.inbox, partners: simulatePartners(node.url, secrets) };
    };
    cluster.nodes = await Promise.all(Array.from({ length: size }, () => cluster.spawn()));
  });
  afterAll(async () => {
    await Promise.all(cluster.nodes.map((node) => node.stop('SIGKILL')));
    await cluster.inbox.stop();
    await database.drop();
  });
  return cluster;
}
