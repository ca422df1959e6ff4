import { afterEach, expect, test, vi } from 'vitest';

import { selectStatement } from '@/features/statement/statement.service';
import { catchUp } from '@/features/sync/catch-up';
import { stayLive } from '@/features/sync/stay-live';
import { StreamLink } from '@/features/sync/stream-link';

import { newFamily, times } from '../support/api';
import { launchApp, signedInApp } from '../support/node-phone';
import { serverForFile } from '../support/servers';
import { phoneView, savedDisk, serverView } from '../support/synced';

const server = serverForFile();
afterEach(() => vi.useRealTimers().restoreAllMocks());

function fakeLink() {
  const sockets = [];
  const onLost = vi.fn();
  const link = new StreamLink({
    open: () => sockets[sockets.push({ close: vi.fn() }) - 1],
    token: 'token',
    onMessage: vi.fn(),
    onLost,
    onFailedTry: vi.fn(),
  });
  link.connect();
  const hear = (type) => sockets.at(-1).onmessage({ data: JSON.stringify({ type }) });
  return { link, sockets, onLost, hear };
}

test('a socket that misses its pings is given up, and tries grow further apart', () => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
  const { link, sockets, onLost, hear } = fakeLink();
  for (const type of ['ready', 'ping', 'ping']) {
    hear(type);
    vi.advanceTimersByTime(20_000);
  }
  expect(link.live).toBe(true);
  vi.advanceTimersByTime(5_000);
  expect([link.live, onLost.mock.calls.length, sockets[0].close.mock.calls.length]).toEqual([false, 1, 1]);

  const waits = Array.from({ length: 5 }, () => {
    const lostAt = Date.now();
    vi.advanceTimersToNextTimer();
    sockets.at(-1).onclose();
    return Date.now() - lostAt;
  });
  expect(waits).toEqual([2_500, 5_000, 10_000, 15_000, 15_000]);
});

test('phones that lose their sockets together return spread over five seconds', () => {
  vi.useFakeTimers();
  const phones = Array.from({ length: 1000 }, fakeLink);
  for (const { hear, sockets } of phones) {
    hear('ready');
    sockets[0].onclose();
  }
  for (let second = 1; second <= 5; second++) {
    vi.advanceTimersByTime(1_000);
    const back = phones.filter(({ sockets }) => sockets.length === 2).length;
    expect(Math.abs(back - second * 200)).toBeLessThan(100);
  }
});

test('the cache keeps the newest 100 entries, opens with no network and pages on from there', async () => {
  const { child } = await newFamily(server);
  await times(130, () => child.receive(1));
  const app = await signedInApp('child', child);
  await app.dispatch(catchUp());
  await phoneView(app, child.id);

  const restarted = await launchApp(server.url, await savedDisk(app));
  expect(selectStatement(restarted.getState(), child.id, 'all')).toEqual(
    (await child.entries()).slice(0, 100),
  );
  expect(await phoneView(restarted, child.id)).toEqual(await serverView(child));
});

test('what another version of the app cached is read again, though no revision has changed', async () => {
  const { child } = await newFamily(server, { childCents: 500 });
  await child.buy(100);
  const { request } = await child.ask(100, { picture: 'book' });
  const earlier = await signedInApp('child', child);
  await earlier.dispatch(catchUp());
  const disk = await savedDisk(earlier);
  const unknownThen = { appVersion: '0.9.0', rulesRevision: undefined, picture: 'other', category: 'other' };
  const asStoredThen = (key, value) => (key in unknownThen ? unknownThen[key] : value);
  disk.storage.set(
    'pataca.cache',
    JSON.stringify(JSON.parse(disk.storage.get('pataca.cache')), asStoredThen),
  );

  const app = await launchApp(server.url, disk);
  await app.dispatch(catchUp());
  expect(await phoneView(app, child.id)).toEqual(await serverView(child));
  expect(app.getState().family.requests).toEqual([request]);
});

test.each(['{"version":1,"val', '{"version":1,"value":{"children":7}}'])(
  'the damaged cache %s is reported and fetched again',
  async (damaged) => {
    const { child } = await newFamily(server, { childCents: 500 });
    const disk = structuredClone((await signedInApp('child', child)).disk);
    disk.storage.set('pataca.cache', damaged);
    const reportCrash = vi.fn();
    const app = await launchApp(server.url, disk, { reportCrash });
    expect(reportCrash).toHaveBeenCalledOnce();
    app.keep(stayLive());
    await expect.poll(() => phoneView(app, child.id)).toEqual(await serverView(child));
  },
);

test.each([
  ['the socket', (app) => app.keep(stayLive()), () => null],
  ['a 401', (app) => app.dispatch(catchUp()), (app) => app.dispatch(catchUp())],
])('learning from %s that it was unpaired wipes the phone', async (_how, before, after) => {
  const { guardian, child } = await newFamily(server, { childCents: 500 });
  const app = await signedInApp('child', child);
  app.disk.files.set('cache/clip.m4a', Buffer.from('voice'));
  await before(app);
  await expect.poll(() => app.disk.storage.get('pataca.cache')).toContain('Luna');
  await guardian.post(`/children/${child.id}/close`);
  await after(app);

  await expect
    .poll(() => [app.getState().session.role, app.disk.secrets.size, app.disk.files.size])
    .toEqual([null, 0, 0]);
  expect([...app.disk.storage.values()].join()).not.toContain('Luna');
});
