import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { startInbox } from '../../dev/server/inbox';
import { addChild, askForCode, caller, codesSentTo, newFamily, signIn, tally, times } from '../support/api';
import { runBuilt } from '../support/commands';
import { clusterForFile } from '../support/servers';
import { openStream } from '../support/stream';

const cluster = clusterForFile(1);
const admin = (args, cwd) => runBuilt('admin', args, { DATABASE_URL: cluster.settings.DATABASE_URL }, cwd);

async function extraServer(settings, cwd) {
  const node = await cluster.spawn(settings, cwd);
  onTestFinished(() => node.stop('SIGKILL'));
  return node;
}

const withoutProcessId = (logLine) => logLine.replace(/"pid":\d+/, '');

/** A folder with the built server and only the packages that it declares. */
function deployment() {
  const folder = mkdtempSync(join(tmpdir(), 'pataca-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const path of ['server/dist', 'server/package.json'])
    cpSync(path, join(folder, path), { recursive: true });
  const { '@pataca/domain': _bundled, ...dependencies } = JSON.parse(
    readFileSync('server/package.json'),
  ).dependencies;
  for (const name of Object.keys(dependencies)) {
    const link = join(folder, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync([resolve('server/node_modules', name), resolve('node_modules', name)].find(existsSync), link);
  }
  return folder;
}

test('the built server, with no dev/ present, goes from enrolment through an e-mailed code to a transfer', async () => {
  const folder = deployment();
  const node = await extraServer({ LOG_LEVEL: 'debug' }, folder);
  await admin(['enrol', '--account', '0001', '--name', 'Ana Lima', '--email', 'Ana@example.com'], folder);
  await times(2, () => admin(['deposit', '--account', '0001', '--cents', '20000', '--id', 'first'], folder));

  const guardian = await signIn(node, 'ana@example.com');
  await guardian.put('/auth/password', { password: 'correct horse' });
  const child = await addChild(node, guardian);
  await child.receive(5000);
  expect([
    (await guardian.get('/me')).guardian.balanceCents,
    (await child.get('/me')).child.balanceCents,
  ]).toEqual([15_000, 5000]);
  expect((await caller(node.url).post('/dev/card-auth', {})).http).toBe(404);

  // A used code is deleted, so the search needs one that is still waiting.
  await askForCode(node, 'ana@example.com');
  const kept = [await cluster.everythingStored(), ...node.logLines.map(withoutProcessId)].join('\n');
  for (const searched of ['$argon2id$', 'codeDigest', '/auth/verify']) expect(kept).toContain(searched);
  for (const secret of [guardian.token, guardian.pinHash, child.token, child.ownPinHash, 'correct horse'])
    expect(kept).not.toContain(secret);
  for (const code of codesSentTo(node, 'ana@example.com'))
    expect(kept).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('a deposit typed in reais is refused by name', async () => {
  expect(await admin(['deposit', '--account', '0001', '--cents', '1.000'])).toMatchObject({
    code: 1,
    output: expect.stringContaining('whole centavos'),
  });
});

test('reconcile passes on true balances, and lists each false one and fails', async () => {
  const { guardian, child } = await newFamily(cluster.at(0), { childCents: 5000 });
  expect((await admin(['reconcile'])).code).toBe(0);
  await cluster.sql('UPDATE children SET "balanceCents" = 5001 WHERE id = $1', [child.id]);
  await cluster.sql('UPDATE guardians SET "balanceCents" = 0 WHERE email = $1', [guardian.email]);

  const { code, output } = await admin(['reconcile']);
  expect(code).toBe(1);
  expect(output).toContain(`child ${child.id}: stored R$50.01, recomputed R$50.00`);
  expect(output).toContain('stored R$0.00, recomputed R$950.00');
});

test('reconcile finds a transfer whose sides disagree, though every balance matches its rows', async () => {
  const { child } = await newFamily(cluster.at(0));
  const [changed, failed, whole] = (await times(3, () => child.receive(700))).map(
    ({ transfer }) => transfer.id,
  );
  const takenBack = (await child.receive(1, { direction: 'to_guardian' })).transfer.id;
  await cluster.sql('UPDATE transfers SET "guardianId" = gen_random_uuid() WHERE id = $1', [changed]);
  await cluster.sql(`UPDATE transfers SET status = 'failed' WHERE id = $1`, [failed]);

  const { output } = await admin(['reconcile']);
  const sidesOf = (id) =>
    [...output.matchAll(new RegExp(`${id}: the (\\w+)'s side`, 'g'))].map(([, side]) => side);
  expect([changed, failed, whole, takenBack].map(sidesOf)).toEqual([
    ['guardian'],
    ['child', 'guardian'],
    [],
    [],
  ]);
  expect(output).not.toContain(child.id);
});

test('each missing or malformed setting is named, without its value', async () => {
  const { code, output } = await runBuilt('main', [], {
    ...cluster.settings,
    SMTP_URL: '',
    BANK_SECRET: 'hunter2',
    PORT: 'eighty',
  });
  expect(code).toBe(1);
  expect(output).toMatch(/^SMTP_URL is missing.*\nBANK_SECRET must be.*\nPORT must be/);
  expect(output).not.toContain('hunter2');
});

test('SIGTERM lets a transfer under way finish, sends sockets elsewhere and exits with 0', async () => {
  const node = await extraServer();
  const { child } = await newFamily(node);
  const stream = await openStream(child);
  const release = await cluster.holdChild(child.id);
  const transfer = child.receive(100);
  await expect.poll(cluster.callsWaiting).toBe(1);

  const stopped = node.stop();
  expect(await stream.closed).toBe(1013);
  await release();
  expect([(await transfer).outcome, await stopped, JSON.parse(node.logLines.at(-1)).msg]).toEqual([
    'ok',
    0,
    'Stopped',
  ]);
});

test('a mail server that is down stops nothing but mail', async () => {
  const { guardian, child } = await newFamily(cluster.at(0));
  await guardian.put('/auth/password', { password: 'correct horse' });
  const stoppedInbox = await startInbox();
  await stoppedInbox.stop();
  const { url, logLines } = await extraServer({ SMTP_URL: stoppedInbox.url });

  const replies = [
    await caller(url).post('/auth/code', { email: guardian.email }),
    await caller(url).post('/auth/login', { email: guardian.email, password: 'correct horse' }),
    await child.with({ url }).post('/requests', { id: child.id, amountCents: 100, reason: 'Lanche' }),
  ];
  await expect.poll(() => logLines.filter((line) => line.includes('Background work failed'))).toHaveLength(1);
  expect(tally([...replies, await caller(url).get('/health')])).toEqual({ ok: 4 });
});

test('behind a trusted proxy, limits go by the forwarded address, up to the limit for the e-mail', async () => {
  const { url } = await extraServer({ TRUST_PROXY: '1' });
  const replies = await times(22, (index) =>
    caller(url, { headers: { 'x-forwarded-for': `127.0.1.${index}` } }).post('/auth/code', {
      email: 'bia@example.com',
    }),
  );
  expect(tally(replies)).toEqual({ ok: 20, rate_limited: 2 });
});
