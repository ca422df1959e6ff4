import pg from 'pg';
import { afterAll, afterEach, beforeAll, inject } from 'vitest';

import { startDevServer } from '../../dev/server/dev-server';
import { startInbox } from '../../dev/server/inbox';
import { runSql } from '../../dev/server/local-database';
import { newPartnerSecrets, simulatePartners } from '../../dev/server/partners';
import { productionSettings, spawnServer } from '../../dev/server/server-process';

import { newDatabase } from './database';
import { emptiedWorkerDatabase } from './worker-databases';

/** One server in this process for the file, on PostgreSQL or in memory as the test project says. */
export function serverForFile() {
  const server = {};
  beforeAll(async () => {
    const databaseUrl =
      process.env.STORAGE === 'postgres' ? await emptiedWorkerDatabase(inject('databasePrefix')) : undefined;
    Object.assign(server, await startDevServer({ databaseUrl }), { databaseUrl });
  });
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}

function databaseControls({ name, url, serverUrl }) {
  const sql = (text, values) => runSql(url, text, values);
  const cutConnections = () =>
    runSql(
      serverUrl,
      "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND application_name LIKE 'pataca%'",
      [name],
    );
  const allowConnections = (allowed) =>
    runSql(serverUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${allowed}`);
  return {
    sql,
    cutConnections,
    /** Every row of every table, as text. */
    everythingStored: async () =>
      (await sql("SELECT schema_to_xml('public', false, false, '') AS rows"))[0].rows,
    callsWaiting: async () =>
      (await sql("SELECT FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'", [name]))
        .length,
    /** Locks the child's row, and gives the function that lets go. */
    async holdChild(childId) {
      const holder = new pg.Client(url);
      await holder.connect();
      await holder.query(`BEGIN; SELECT FROM children WHERE id = '${childId}' FOR UPDATE`);
      return () => holder.end();
    },
    async whileDatabaseIsDown(work) {
      await allowConnections(false);
      await cutConnections();
      await work().finally(() => allowConnections(true));
    },
  };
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

    Object.assign(cluster, databaseControls(database));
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
