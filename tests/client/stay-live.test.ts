import { afterEach, expect, test, vi } from 'vitest';

import { selectStatement } from '@/features/statement/statement.service';
import { catchUp } from '@/features/sync/catch-up';
import { stayLive } from '@/features/sync/stay-live';
import { StreamLink } from '@/features/sync/stream-link';

import { newFamily, times } from '../support/api';
import { launchApp, signedInApp } from '../support/node-phone';
import { serverForFile } from '../support/servers';
import { phoneView, serverView } from '../support/synced';

const server = serverForFile();
const saveNow = (app) => app.dispatch((_dispatch, _getState, { save }) => save());
afterEach(() => vi.useRealTimers());

test('a socket that misses its pings is given up, and tries grow further apart', () => {
  vi.useFakeTimers();
  const sockets = [];
  const onLost = vi.fn();
  const link = new StreamLink({
    open: () => sockets[sockets.push({ close: vi.fn(), openedAt: Date.now() }) - 1],
    token: 'token',
    onMessage: vi.fn(),
    onLost,
  });
  link.connect();
  for (const type of ['ready', 'ping', 'ping']) {
    sockets[0].onmessage({ data: JSON.stringify({ type }) });
    vi.advanceTimersByTime(20_000);
  }
  expect(link.live).toBe(true);
  vi.advanceTimersByTime(5_000);
  expect([link.live, onLost.mock.calls.length, sockets[0].close.mock.calls.length]).toEqual([false, 1, 1]);

  for (let failure = 0; failure < 9; failure++) {
    vi.advanceTimersToNextTimer();
    sockets.at(-1).onclose();
  }
  const waitBefore = (index) => sockets[index].openedAt - sockets[index - 1].openedAt;
  expect(waitBefore(2)).toBeLessThanOrEqual(1_000);
  expect(waitBefore(9)).toSatisfy((wait) => wait >= 15_000 && wait <= 30_000);
  link.disconnect();
});

test('the cache keeps the newest 100 entries, opens with no network and pages on from there', async () => {
  const { child } = await newFamily(server);
  await times(130, () => child.receive(1));
  const app = await signedInApp('child', child);
  await app.dispatch(catchUp());
  await phoneView(app, child.id);
  await saveNow(app);

  const restarted = await launchApp(server.url, structuredClone(app.disk));
  expect(selectStatement(restarted.getState(), child.id, 'all')).toEqual(
    (await child.entries()).slice(0, 100),
  );
  expect(await phoneView(restarted, child.id)).toEqual(await serverView(child));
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
