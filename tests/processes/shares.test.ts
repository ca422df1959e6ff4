import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { caller, enrolGuardian, fixture, newFamily, tally, times } from '../support/api';
import { unfinishedUpload } from '../support/held-calls';
import { clusterForFile } from '../support/servers';

const cluster = clusterForFile(1);
const visitor = (forwardedFor) => caller(cluster.at(0).url, { headers: { 'x-forwarded-for': forwardedFor } });

test("calls past a token's share are refused and do nothing, while everyone else is served", async () => {
  const [stuck, other] = await times(2, () => newFamily(cluster.at(0), { childCents: 5000 }));
  const release = await cluster.holdChild(stuck.child.id);
  const answered = [];
  const pile = times(210, async () => answered.push(await stuck.child.receive(1)));

  await expect.poll(() => tally(answered)).toEqual({ rate_limited: 6 });
  const others = [await stuck.child.get('/me'), await other.child.receive(1), await other.child.buy(1)];
  await release();
  await pile;
  expect([tally(others), answered[0].response.headers.get('retry-after')]).toEqual([{ ok: 3 }, '1']);
  expect((await stuck.child.state()).balanceCents).toBe(5000 + tally(answered).ok);
});

test("with TRUST_PROXY unset, one client's wrong codes behind a local proxy block only that client", async () => {
  const { child } = await newFamily(cluster.at(0), { paired: false });
  // A proxy adds the address that it sees to whatever the client claims.
  const check = (claimed, seen, code) => visitor(`192.0.2.${claimed}, ${seen}`).post('/pair/check', { code });

  expect(tally(await times(22, (index) => check(index, '203.0.113.1', '22222222')))).toEqual({
    code_invalid: 20,
    rate_limited: 2,
  });
  expect((await check(0, '203.0.113.2', child.pairingCode)).outcome).toBe('ok');
});

test('an address gets 300 wrong passwords whatever the e-mails, and right ones are free', async () => {
  const guardian = await enrolGuardian(cluster.at(0));
  await guardian.put('/auth/password', { password: 'correct horse' });
  const login = (address, email) =>
    visitor(address).post('/auth/login', { email, password: 'correct horse' });

  expect(tally(await times(3, () => login('203.0.113.3', guardian.email)))).toEqual({ ok: 3 });
  for (let round = 0; round < 5; round++) await times(59, () => login('203.0.113.3', 'bia@example.com'));
  expect(tally(await times(8, (index) => login('203.0.113.3', `${index}@example.com`)))).toEqual({
    invalid_credentials: 5,
    rate_limited: 3,
  });
  expect((await login('203.0.113.4', guardian.email)).outcome).toBe('ok');
});

test('uploads outlive the removal of the temp folder, and a killed server leaves nothing in it', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'pataca-'));
  const node = await cluster.spawn({ TMPDIR: folder });
  onTestFinished(() => node.stop('SIGKILL').then(() => rmSync(folder, { recursive: true, force: true })));
  const { child } = await newFamily(node);

  rmSync(folder, { recursive: true });
  unfinishedUpload(child);
  expect((await child.upload(fixture('iphone.m4a'))).outcome).toBe('ok');
  await node.stop('SIGKILL');
  expect(readdirSync(folder)).toEqual([]);
});
