import { expect, test } from 'vitest';

import { isFinalRefusal } from '@/api/problem';
import { catchUp } from '@/features/sync/catch-up';

import { newFamily } from '../support/api';
import { signedInApp } from '../support/node-phone';
import { refusal, startRelay } from '../support/relay';
import { serverForFile } from '../support/servers';

const server = serverForFile();

async function childsPhone() {
  const { child } = await newFamily(server, { childCents: 500 });
  const relay = await startRelay(server.url);
  const app = await signedInApp('child', child.with({ url: relay.url }));
  await app.dispatch(catchUp());
  const reachability = new Set([true]);
  app.subscribe(() => reachability.add(app.getState().connection.reachable));
  return { relay, app, reachability, api: app.dispatch((_dispatch, _getState, { api }) => api) };
}

test("a failure carries the refusal's fields and how long to wait", async () => {
  const { relay, api } = await childsPhone();
  relay.meddle = () =>
    refusal(429, 'rate_limited', { fields: { code: 'used' }, headers: { 'retry-after': '90' } });
  await expect(api.me()).rejects.toMatchObject({ fields: { code: 'used' }, retryAfterSeconds: 90 });
});

test.each([
  [422, 'refused', true],
  [401, 'refused', true],
  [429, 'rate_limited', false],
  [507, 'internal', false],
])('an unknown error code with status %i reads as %s, and not as offline', async (status, code, final) => {
  const { relay, app, api, reachability } = await childsPhone();
  relay.meddle = (call, forward) => (call === 'GET /me' ? refusal(status, 'from_the_future') : forward());
  const failure = await api.me().catch((error) => error);
  expect([failure.code, isFinalRefusal(failure.code)]).toEqual([code, final]);
  expect([[...reachability], app.getState().session.role]).toEqual([[true], 'child']);
});

test.each([
  ['answers 500', refusal(500, 'internal')],
  ['answers 503', refusal(503, 'unavailable')],
  ['is cut off', null],
])('one photo or one route that %s leaves the server in reach', async (_what, reply) => {
  const { relay, app, api, reachability } = await childsPhone();
  relay.meddle = (call, forward) => (call === 'GET /health' ? forward() : reply);
  for (const call of [() => api.download('photo'), () => api.entry('entry')]) {
    await expect(call()).rejects.toThrow();
    await new Promise(app.subscribe);
  }
  expect([...reachability]).toEqual([true]);
});

test.each([
  ['a dropped connection', null],
  ['a database fault', refusal(503, 'unavailable')],
  ['a 500 to everything', refusal(500, 'internal')],
  ["a proxy's own 401", { status: 401, type: 'text/html', body: '<h1>Sign in to this network</h1>' }],
  ["a Wi-Fi portal's page", { status: 200, type: 'text/html', body: '<h1>Welcome</h1>' }],
])('%s counts as offline, signs nobody out and leaves the cache on show', async (_what, reply) => {
  const { relay, app } = await childsPhone();
  relay.meddle = () => reply;

  expect(await app.dispatch(catchUp())).toBe(false);
  await expect.poll(app.getState).toMatchObject({
    session: { role: 'child' },
    connection: { reachable: false },
    family: { children: [{ balanceCents: 500 }] },
  });
});
