import { expect, test } from 'vitest';

import { addChild, askForCode, caller, mailsTo, newFamily, newId, newPinHash, signIn } from '../support/api';
import { runBuilt } from '../support/commands';
import { addGuardian } from '../support/second-guardian';
import { clusterForFile } from '../support/servers';
import { openStream } from '../support/stream';

const cluster = clusterForFile(1);
const afterRestore = () =>
  runBuilt('admin', ['after-restore'], { DATABASE_URL: cluster.settings.DATABASE_URL });

test('after a restore no earlier token, password, code or card works, and the guardian is told how to go on', async () => {
  const server = cluster.at(0);
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  const unpaired = await addChild(server, guardian, { paired: false });
  await guardian.post(`/children/${(await addChild(server, guardian)).id}/close`);
  await addGuardian(server, child);
  await guardian.post(`/children/${child.id}/invitation`, { email: 'vovo@example.com' });
  await guardian.put('/auth/password', { password: 'correct horse' });
  const { email } = guardian;
  const code = await askForCode(server, email);

  expect(await afterRestore()).toMatchObject({
    code: 1,
    output: expect.stringContaining('Stop every server'),
  });
  expect((await child.get('/me')).outcome).toBe('ok');
  await server.stop();
  expect(await afterRestore()).toMatchObject({
    code: 0,
    output: expect.stringContaining('Guardians: 2. Children: 3.'),
  });
  cluster.nodes[0] = await cluster.spawn({ PORT: String(server.port) });

  const visitor = caller(server.url);
  const tries = [
    await guardian.get('/me'),
    await child.get('/me'),
    await visitor.post('/auth/login', { email, password: 'correct horse' }),
    await visitor.post('/auth/verify', { email, code }),
    await visitor.post('/pair', { code: unpaired.pairingCode, deviceLabel: 'Tablet', pinHash: newPinHash() }),
  ];
  expect(tries.map(({ outcome }) => outcome)).toEqual([
    'unauthenticated',
    'unauthenticated',
    'invalid_credentials',
    'code_invalid',
    'code_expired',
  ]);
  expect([await (await openStream(child)).closed, (await child.buy(100)).declineReason]).toEqual([
    4401,
    'blocked',
  ]);
  await expect
    .poll(() => mailsTo(server, email).filter(({ text }) => text.includes('cópia de segurança')))
    .toHaveLength(1);

  await (await signIn(server, email)).post('/card/unblock', { cardId: child.cardId });
  expect((await child.buy(5000)).status).toBe('approved');
});

test("with payments stopped, the server that takes the partners' events again pays no allowance", async () => {
  const { guardian, child } = await newFamily(cluster.at(0), { childCents: 5000 });
  await guardian.post('/allowances', {
    id: newId(),
    childId: child.id,
    amountCents: 100,
    every: 'week',
    day: 1,
  });
  const { port, stop } = cluster.at(0);
  await stop();
  await cluster.sql(`UPDATE standing_orders SET "nextDueOn" = "nextDueOn" - 14`);
  expect((await runBuilt('admin', ['stop-payments'], cluster.settings)).code).toBe(0);

  cluster.nodes[0] = await cluster.spawn({ PORT: String(port) });
  await expect
    .poll(() => cluster.sql('SELECT FROM standing_orders WHERE "nextDueOn" < current_date - 2'), {
      timeout: 15_000,
    })
    .toEqual([]);
  expect(await child.state()).toMatchObject({ balanceCents: 5000, allowances: [{ paused: true }] });
  expect((await child.buy(100)).status).toBe('approved');
});
