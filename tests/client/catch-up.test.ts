import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import { loadOlderEntries } from '@/features/statement/statement.service';
import { catchUp } from '@/features/sync/catch-up';
import { stayLive } from '@/features/sync/stay-live';
import { selectIsOutOfDate } from '@/store/connection.slice';

import { addChild, newFamily, times } from '../support/api';
import { launchApp, signedInApp } from '../support/node-phone';
import { refusal, startRelay } from '../support/relay';
import { serverForFile } from '../support/servers';
import { leaveFarBehind, phoneView, savedDisk, serverView } from '../support/synced';

const server = serverForFile();

async function syncedPhone(guardian, overrides) {
  const relay = await startRelay(server.url);
  const app = await signedInApp('guardian', guardian.with({ url: relay.url }), overrides);
  await app.dispatch(catchUp());
  const calls = [];
  relay.meddle = (call, forward) => calls.push(call) && forward();
  return { relay, app, calls };
}

test('a launch makes one catch-up, and so does a lost socket, once it is back', async () => {
  const { guardian, child } = await newFamily(server);
  const { relay, app: earlier, calls } = await syncedPhone(guardian);
  const sockets = [];
  const app = await launchApp(relay.url, await savedDisk(earlier), {
    openSocket: () => sockets[sockets.push(new WebSocket(`${server.url.replace('http', 'ws')}/stream`)) - 1],
  });
  const untilLevel = async () => expect.poll(() => phoneView(app, child.id)).toEqual(await serverView(child));
  const ONE_CATCH_UP = ['GET /children', 'GET /me', 'GET /statement'];

  await child.receive(100);
  app.keep(stayLive());
  app.signals.emit('network', true);
  app.signals.emit('foreground', true);
  await untilLevel();
  expect(calls.splice(0).sort()).toEqual(ONE_CATCH_UP);

  const chance = vi.spyOn(Math, 'random').mockReturnValue(0.2);
  onTestFinished(() => chance.mockRestore());
  sockets[0].pause();
  await child.receive(200);
  sockets[0].removeAllListeners('message').terminate();
  await untilLevel();
  expect([calls.sort(), sockets.length]).toEqual([ONE_CATCH_UP, 2]);
});

test('many catch-ups of a large family share their work, with at most four calls in flight', async () => {
  const { guardian } = await newFamily(server);
  const { relay, app, calls } = await syncedPhone(guardian);
  for (let count = 0; count < 8; count++) await addChild(server, guardian, { paired: false });
  let [inFlight, most] = [0, 0];
  relay.meddle = (call, forward) => {
    calls.push(call);
    most = Math.max(most, ++inFlight);
    return forward().finally(() => inFlight--);
  };

  expect(await times(10, () => app.dispatch(catchUp()))).toEqual(Array(10).fill(true));
  expect(calls.filter((call) => call === 'GET /children')).toHaveLength(1);
  expect(most).toBeLessThanOrEqual(4);
  expect(Object.keys(app.getState().family.feeds)).toHaveLength(9);
});

test('a catch-up asked for during another sees what happened in between', async () => {
  const { guardian, child } = await newFamily(server);
  const { relay, app } = await syncedPhone(guardian);
  let second;
  relay.meddle = async (call, forward) => {
    const reply = await forward();
    if (call === 'GET /children' && !second) {
      await child.receive(700);
      second = app.dispatch(catchUp());
    }
    return reply;
  };
  await app.dispatch(catchUp());
  await second;
  expect(app.getState().family.children[0].balanceCents).toBe(700);
});

test('a phone far behind starts afresh from the newest page, and keeps nothing stale', async () => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  const purchases = [await child.buy(100)];
  for (let count = 0; count < 50; count++) await child.receive(1);
  purchases.push(await child.buy(200));
  const { request } = await child.ask(300);
  const { relay, app, calls } = await syncedPhone(guardian);

  const counting = relay.meddle;
  let deliverOldPage;
  relay.meddle = (_call, forward) =>
    forward().then((reply) => new Promise((resolve) => (deliverOldPage = () => resolve(reply))));
  const paging = app.dispatch(loadOlderEntries(child.id, 'all'));
  await expect.poll(() => deliverOldPage).toBeDefined();
  relay.meddle = counting;

  for (const purchase of purchases) await purchase.reverse();
  await child.post(`/requests/${request.id}/cancel`);
  for (let count = 0; count < 20; count++)
    await child.post(`/requests/${(await child.ask(1)).request.id}/cancel`);
  await leaveFarBehind(child);

  expect(await app.dispatch(catchUp())).toBe(true);
  // The longer the old page is held, the more often the app asks whether the server is there.
  expect(calls.filter((call) => call !== 'GET /health')).toHaveLength(5);
  deliverOldPage();
  await paging;
  expect(app.getState().family.requests).toEqual((await guardian.get('/requests?limit=20')).requests);
  expect(await phoneView(app, child.id)).toEqual(await serverView(child));
});

test("one child's failing statement leaves the server in reach, the others level and the phone out of date", async () => {
  const { guardian, child } = await newFamily(server);
  const children = [child, await addChild(server, guardian), await addChild(server, guardian)];
  const { relay, app } = await syncedPhone(guardian);
  for (const each of children) await each.receive(100);
  let failures = 1;
  relay.meddle = (call, forward) =>
    call === 'GET /statement' && failures-- > 0 ? refusal(500, 'internal') : forward();

  expect(await app.dispatch(catchUp())).toBe(false);
  expect(Object.values(app.getState().family.entries).flat()).toHaveLength(2);
  expect([app.getState().connection.reachable, selectIsOutOfDate(app.getState())]).toEqual([true, true]);
  await app.dispatch(catchUp());
  expect(selectIsOutOfDate(app.getState())).toBe(false);
});

test('a catch-up that hangs makes the phone out of date, though the server answers other calls', async () => {
  const { guardian } = await newFamily(server);
  const { relay, app } = await syncedPhone(guardian);
  relay.meddle = (call, forward) => (call === 'GET /children' ? new Promise(() => undefined) : forward());
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  void app.dispatch(catchUp());
  await vi.advanceTimersByTimeAsync(8_000);
  vi.useRealTimers();

  await app.dispatch((_dispatch, _getState, { api }) => api.me());
  expect([app.getState().connection.reachable, selectIsOutOfDate(app.getState())]).toEqual([true, true]);
});

test("a fault of the app's own during a catch-up reaches the crash reporter", async () => {
  const reportCrash = vi.fn();
  const { relay, app } = await syncedPhone((await newFamily(server)).guardian, { reportCrash });
  relay.meddle = () => ({ status: 200, type: 'application/json', body: '{}' });
  expect(await app.dispatch(catchUp())).toBe(false);
  expect(reportCrash).toHaveBeenCalledExactlyOnceWith(expect.any(TypeError));
});
