import { randomBytes } from 'node:crypto';

import { expect, onTestFinished, test, vi } from 'vitest';

import { addChild, fixture, newFamily, newId, tally, times } from '../support/api';
import { openCall, unfinishedUpload } from '../support/held-calls';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const CLIP = fixture('iphone.m4a');
const TEN_MB = 10 * 1024 * 1024;

function clipOfSize(size) {
  const padding = randomBytes(size - CLIP.length);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  return Buffer.concat([CLIP, padding]);
}

/** Gives a function that says how many bytes of files the server has asked its database for. */
function countBytesRead() {
  const { database } = server.services;
  const repositoryOf = database.repository.bind(database);
  let count = 0;
  const spy = vi.spyOn(database, 'repository').mockImplementation((model) => ({
    ...repositoryOf(model),
    bytes(where, column, start, length) {
      count += length;
      return repositoryOf(model).bytes(where, column, start, length);
    },
  }));
  onTestFinished(() => spy.mockRestore());
  return () => count;
}

test('a 10 MB clip comes back whole, and a range of it reads only its own bytes', async () => {
  const { child } = await newFamily(server);
  const sent = clipOfSize(TEN_MB);
  const { path } = await child.upload(sent);
  const download = async (headers) =>
    Buffer.from(await (await child.with({ headers }).get(path)).response.arrayBuffer());
  expect((await download()).subarray(CLIP.length).equals(sent.subarray(CLIP.length))).toBe(true);

  const bytesRead = countBytesRead();
  const part = await download({ range: 'bytes=5000000-5599999' });
  expect([part.equals(sent.subarray(5_000_000, 5_600_000)), bytesRead()]).toEqual([true, 600_000]);
});

test("unread downloads fill only that person's share of downloads, and hanging up frees it", async () => {
  const { guardian, child } = await newFamily(server);
  const [large, small] = [await child.upload(clipOfSize(TEN_MB)), await child.upload(CLIP)];
  const bytesRead = countBytesRead();
  const statuses = [];
  const unread = Array.from({ length: 110 }, () => openCall(child, 'GET', large.path));
  for (const { call } of unread) call.end().on('response', (response) => statuses.push(response));

  await expect.poll(() => tally(statuses, 'statusCode')).toEqual({ 200: 4, 429: 6 });
  expect(tally([await child.get('/me'), await child.upload(CLIP), await guardian.get(small.path)])).toEqual({
    ok: 3,
  });
  expect(bytesRead()).toBeLessThan(4 * TEN_MB);

  for (const { call } of unread) call.destroy();
  await expect.poll(async () => (await child.get(small.path)).http).toBe(200);
});

test('over the daily quota, an upload is refused before it has all arrived', async () => {
  const { child } = await newFamily(server);
  await times(100, () => server.services.rateLimits.spend('upload', child.id));
  expect(await times(10, () => unfinishedUpload(child).status)).toEqual(Array(10).fill(429));
});

test("a child's unfinished uploads hold up no sibling's, and those that are dropped cost no quota", async () => {
  const { guardian, child } = await newFamily(server);
  const sibling = await addChild(server, guardian);
  const held = Array.from({ length: 105 }, () => unfinishedUpload(child));
  expect(await Promise.race(held.map(({ status }) => status))).toBe(429);
  expect(tally([await sibling.upload(CLIP), await child.ask(100)])).toEqual({ ok: 2 });

  for (const { call } of held) call.destroy();
  await expect.poll(async () => (await child.upload(CLIP)).outcome).toBe('ok');
});

test('a file is refused as soon as it passes 10 MB', async () => {
  const { child } = await newFamily(server);
  const { call, status } = unfinishedUpload(child);
  call.write(Buffer.alloc(TEN_MB));
  expect(await status).toBe(413);
});

test('a form may put its id last, and one that is cut short or has no single file is refused', async () => {
  const { child } = await newFamily(server);
  const send = async (...names) => {
    const form = new FormData();
    for (const name of names) form.append(name, name === 'id' ? newId() : new Blob([CLIP]));
    return (await child.post('/uploads', form)).http;
  };
  const cutShort = unfinishedUpload(child);
  cutShort.call.end();

  expect([
    await send('file', 'id'),
    await send('file'),
    await send('id'),
    await send('id', 'photo'),
    await send('id', 'file', 'file'),
    await cutShort.status,
  ]).toEqual([200, 400, 400, 400, 400, 400]);
});
