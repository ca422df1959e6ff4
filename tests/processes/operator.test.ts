import { expect, onTestFinished, test } from 'vitest';

import { signatureHeaders } from '../../dev/server/partners';
import { caller, newFamily } from '../support/api';
import { runBuilt } from '../support/commands';
import { clusterForFile } from '../support/servers';
import { openStream } from '../support/stream';

const cluster = clusterForFile(1);
const admin = (...args) => runBuilt('admin', args, { DATABASE_URL: cluster.settings.DATABASE_URL });

/** Only connections opened from now on are affected, as when the address moves between a primary and a standby. */
function newConnectionsAreReadOnly(readOnly) {
  const name = new URL(cluster.settings.DATABASE_URL).pathname.slice(1);
  return cluster.sql(
    `BEGIN READ WRITE; ALTER DATABASE ${name} SET default_transaction_read_only = ${readOnly}; COMMIT`,
  );
}

test('health fails while the address leads to a database that takes no writes, and all recovers after', async () => {
  const { child } = await newFamily(cluster.at(0), { childCents: 5000 });
  const statuses = async () =>
    [await caller(child.url).get('/health'), await child.receive(1), await child.buy(1)].map(
      ({ http }) => http,
    );
  onTestFinished(() => newConnectionsAreReadOnly(false));

  await newConnectionsAreReadOnly(true);
  await cluster.cutConnections();
  await expect.poll(() => cluster.at(0).logLines.join()).toContain('takes no writes');
  expect([await statuses(), await statuses()].flat()).toEqual(Array(6).fill(503));

  await newConnectionsAreReadOnly(false);
  await expect.poll(statuses).toEqual([200, 200, 200]);
  await expect.poll(async () => (await openStream(child)).messages[0]?.type).toBe('ready');
});

test("each refusal of a partner's call is a warning with its cause, and without the event's content", async () => {
  const { url, partners, logLines } = cluster.at(0);
  const anHourAgo = new Date(Date.now() - 3_600_000);
  await fetch(`${url}/issuer/card-orders`, {
    headers: signatureHeaders(cluster.settings.ISSUER_SECRET, '', anHourAgo),
  });
  await caller(url).get('/me');
  await partners.bank({
    id: 'slip-17',
    type: 'customer.enrolled',
    bankAccountId: '1',
    fullName: 'Ana Lima',
    email: 'ana',
  });

  const warnings = () =>
    logLines.map((line) => JSON.parse(line)).filter(({ partner, code }) => partner && code !== 'unavailable');
  await expect.poll(warnings).toMatchObject([
    { level: 40, partner: 'issuer', code: 'unauthenticated', cause: expect.stringContaining('too old') },
    {
      level: 40,
      partner: 'bank',
      event: { id: 'slip-17', type: 'customer.enrolled' },
      cause: expect.stringContaining('email'),
    },
  ]);
  expect(logLines.join()).not.toContain('Ana Lima');
});

test('a deposit to an unknown account names it', async () => {
  expect(await admin('deposit', '--account', '0042', '--cents', '100')).toEqual({
    code: 1,
    output: 'No customer is enrolled with the bank account 0042\n',
  });
});

test('reconcile sends every line through a pipe before it fails', async () => {
  const { guardian } = await newFamily(cluster.at(0));
  await cluster.sql(
    `INSERT INTO guardians
     SELECT copy.* FROM guardians, generate_series(1, 8000) n, jsonb_populate_record(guardians,
       jsonb_build_object('id', md5(n::text), 'bankAccountId', n, 'email', n || '@example.com')) copy
     WHERE guardians.email = $1`,
    [guardian.email],
  );
  const { code, output } = await admin('reconcile');
  expect([code, output.match(/^guardian /gm).length]).toEqual([1, 8000]);
});
