import { expect, test } from 'vitest';

import { caller, enrolGuardian, newFamily, newId, newPinHash } from '../support/api';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const pair = (code, pinHash = newPinHash()) =>
  caller(server.url).post('/pair', { code, deviceLabel: 'Moto G', pinHash });
const whyRefused = async (code, pinHash) => (await pair(code, pinHash)).error.fields.code;
const devicesOf = async ({ guardian, child }) => (await guardian.get(`/devices?childId=${child.id}`)).devices;
const newCode = async ({ guardian, child }) =>
  (await guardian.post(`/children/${child.id}/pairing-code`)).pairingCode.code;

test('a refused code says whether it was used, replaced or never known', async () => {
  const family = await newFamily(server);
  const replaced = await newCode(family);
  await newCode(family);
  expect([
    await whyRefused(family.child.pairingCode),
    await whyRefused(replaced),
    await whyRefused('22222222'),
  ]).toEqual(['used', 'replaced', 'unknown']);
});

test('pairing again gives the same device a new token, whose first use ends the old one', async () => {
  const family = await newFamily(server);
  const { child } = family;
  await newCode(family);
  const { token } = await pair(child.pairingCode, child.ownPinHash);

  expect((await child.get('/me')).http).toBe(200);
  expect((await child.with({ token }).get('/me')).child).toMatchObject({ id: child.id, deviceCount: 1 });
  expect((await child.get('/me')).http).toBe(401);
});

test("pairing cannot be repeated after the code's 15 minutes, or once the device is unpaired", async () => {
  const [{ child: late }, { child: unpaired }] = [await newFamily(server), await newFamily(server)];
  await unpaired.post('/auth/logout');
  expect(await whyRefused(unpaired.pairingCode, unpaired.ownPinHash)).toBe('used');
  server.clock.advanceMinutes(16);
  expect(await whyRefused(late.pairingCode, late.ownPinHash)).toBe('used');
});

test('a child signs out its own device and no other', async () => {
  const family = await newFamily(server);
  const { child } = family;
  const tablet = child.with({ token: (await pair(await newCode(family))).token });
  const { revision } = await child.state();

  expect((await child.post('/auth/logout', { everywhere: true })).outcome).toBe('forbidden');
  expect((await child.post('/auth/logout')).http).toBe(204);
  expect((await child.get('/me')).http).toBe(401);
  expect((await tablet.get('/me')).child).toMatchObject({ deviceCount: 1, revision: revision + 1 });
});

test('unpairing can be repeated, by that family alone', async () => {
  const family = await newFamily(server);
  const { guardian } = family;
  const [{ id }] = await devicesOf(family);
  const unpair = async (who, deviceId = id) => (await who.delete(`/devices/${deviceId}`)).http;
  expect([await unpair(guardian), await unpair(guardian)]).toEqual([204, 204]);
  expect([await unpair(await enrolGuardian(server)), await unpair(guardian, newId())]).toEqual([404, 404]);
});

test('a device shows when it was last used', async () => {
  const family = await newFamily(server);
  server.clock.advanceMinutes(10);
  await family.child.get('/me');
  const [{ pairedAt, lastUsedAt }] = await devicesOf(family);
  expect(Math.round((Date.parse(lastUsedAt) - Date.parse(pairedAt)) / 60_000)).toBe(10);
});
