import { Children } from '@pataca/server/core/families/child.model';
import { expect, test } from 'vitest';

import {
  bornYearsAgo,
  caller,
  enrolGuardian,
  newFamily,
  newId,
  newPinHash,
  tally,
  times,
} from '../support/api';
import { serverForFile } from '../support/servers';
import { openStream } from '../support/stream';

const server = serverForFile();
const openAccount = (guardian, id = newId()) =>
  guardian.post('/children', { id, firstName: 'Téo', birthDate: bornYearsAgo(7), avatarColor: 'sky' });

test('a holder has 20 open accounts at most, a repeat still succeeds, and closing one makes room', async () => {
  const guardian = await enrolGuardian(server);
  const replies = await times(25, () => openAccount(guardian));
  expect(tally(replies)).toEqual({ ok: 20, too_many: 5 });

  const { id } = replies.find(({ child }) => child).child;
  expect((await openAccount(guardian, id)).outcome).toBe('ok');
  await guardian.post(`/children/${id}/close`);
  expect(tally(await times(2, () => openAccount(guardian)), 'http')).toEqual({ 200: 1, 422: 1 });
});

test('opening and closing in turn stops at 100 accounts', async () => {
  const guardian = await enrolGuardian(server);
  for (let round = 0; round < 5; round++)
    await times(20, async () => guardian.post(`/children/${(await openAccount(guardian)).child.id}/close`));
  expect((await openAccount(guardian)).outcome).toBe('too_many');
});

test('a phone that reads all of 20 children at once is never refused', async () => {
  const guardian = await enrolGuardian(server);
  const accounts = await times(20, () => openAccount(guardian));
  const reads = accounts.flatMap(({ child }) =>
    ['/statement?', '/statement?since=0&', '/requests?', '/requests?status=pending&', '/devices?'].map(
      (path) => guardian.get(`${path}childId=${child.id}`),
    ),
  );
  expect(tally(await Promise.all(reads))).toEqual({ ok: 100 });
});

test('an eleventh device is refused, and its code works once another is unpaired', async () => {
  const { guardian, child } = await newFamily(server, { paired: false });
  const visitor = caller(server.url);
  const newOffer = async () => ({
    code: (await guardian.post(`/children/${child.id}/pairing-code`)).pairingCode.code,
    deviceLabel: 'Tablet',
    pinHash: newPinHash(),
  });
  for (let device = 1; device < 10; device++) await visitor.post('/pair', await newOffer());
  const tenth = await newOffer();
  expect(tally([await visitor.post('/pair', tenth), await visitor.post('/pair', tenth)])).toEqual({ ok: 2 });

  const eleventh = await newOffer();
  expect((await visitor.post('/pair/check', { code: eleventh.code })).outcome).toBe('too_many');
  expect(tally(await times(25, () => visitor.post('/pair', eleventh)))).toEqual({ too_many: 25 });
  await guardian.delete(`/devices/${(await guardian.get(`/devices?childId=${child.id}`)).devices[0].id}`);
  expect((await visitor.post('/pair', eleventh)).child.deviceCount).toBe(10);
});

test('once an account has over 10,000 entries, a summary covers a leap year at most', async () => {
  const { child } = await newFamily(server);
  const summaryTo = (to) =>
    child.get(`/statement/summary?childId=${child.id}&from=2024-01-01T00:00:00Z&to=${to}`);
  await server.services.database.repository(Children).update({ id: child.id }, { lastSequence: 10_000 });
  expect((await summaryTo('9999-01-01T00:00:00Z')).outcome).toBe('ok');

  await child.receive(100);
  expect((await summaryTo('2025-01-01T00:00:00Z')).outcome).toBe('ok');
  expect((await summaryTo('2025-01-01T00:00:01Z')).error.fields).toEqual({
    to: expect.stringContaining('366 days'),
  });
});

test('a sign-in keeps its ten newest sockets, so dead ones never lock a phone out', async () => {
  const { guardian, child } = await newFamily(server);
  const streams = [await openStream(guardian)];
  for (let count = 0; count < 12; count++) streams.push(await openStream(child));
  const oldest = streams.splice(1, 2);
  expect(await Promise.all(oldest.map(({ closed }) => closed))).toEqual([1013, 1013]);

  await child.receive(100);
  await expect
    .poll(() => streams.map(({ ofType }) => ofType('changes').at(-1)?.child.balanceCents))
    .toEqual(Array(11).fill(100));
});
