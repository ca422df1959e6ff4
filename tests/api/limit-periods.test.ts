import { afterAll, describe, expect, test, vi } from 'vitest';

import { newRuledChild } from '../support/ruled-child';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const inSaoPaulo = (time) => new Date(`${time}-03:00`);
const setClock = (time) => server.clock.set(inSaoPaulo(time));

afterAll(() => vi.unstubAllEnvs());

describe.each(['Pacific/Kiritimati', 'America/Los_Angeles'])('with the server in %s', (zone) => {
  async function childAt(time) {
    vi.stubEnv('TZ', zone);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
    setClock(time);
    return newRuledChild(server, { birthDate: '2022-06-01' });
  }

  test.each([
    ['a weekday', '2031-03-11', '2031-03-12', [0, 700, 700]],
    ['a Saturday', '2031-03-08', '2031-03-09', [0, 700, 700]],
    ['a Sunday', '2031-03-09', '2031-03-10', [0, 0, 700]],
    ['28 February in a leap year', '2032-02-28', '2032-02-29', [0, 700, 700]],
    ['29 February, a Sunday', '2032-02-29', '2032-03-01', [0, 0, 0]],
    ['the year, in mid-week', '2031-12-31', '2032-01-01', [0, 700, 0]],
  ])('the end of %s renews just the limits that end with it', async (_name, day, next, spentAfter) => {
    const { limit, spent, obstacles, child } = await childAt(`${day}T00:00:00`);
    for (const period of ['day', 'week', 'month']) await limit(null, period, period === 'day' ? 700 : 1400);
    await child.buy(300);
    setClock(`${day}T23:59:00`);
    expect([await obstacles(400), await obstacles(1)]).toEqual([[], ['limit']]);
    const before = await child.state();
    const midnight = inSaoPaulo(`${next}T00:00:00`);
    expect(before.limits.map(({ resetsAt }) => resetsAt === midnight.toISOString())).toEqual(
      spentAfter.map((cents) => cents === 0),
    );

    server.clock.set(midnight);
    expect([await spent(), (await child.state()).revision]).toEqual([spentAfter, before.revision]);
    expect(await obstacles(700)).toEqual([]);
    expect(await spent()).toEqual(spentAfter.map((cents) => cents + 700));
  });

  test("a change to yesterday's purchase counts in its week, and neither frees nor takes anything today", async () => {
    const { limit, spent, authorise, clear, credit, child } = await childAt('2031-03-11T23:59:00');
    await limit(null, 'day', 1000);
    await limit(null, 'week', 5000);
    const yesterdays = await authorise(1000);
    setClock('2031-03-12T00:00:00');
    await clear(1200, yesterdays);
    expect(await spent()).toEqual([0, 1200]);
    await child.buy(1000);
    await credit(700, yesterdays);
    expect(await spent()).toEqual([1000, 1500]);
    await limit('snack_bars', 'day', 9000);
    expect(await spent()).toEqual([1000, 1500, 1000]);
  });

  test('a trip holds through its last day, and then abroad is off', async () => {
    const { restrict, obstacles, child } = await childAt('2031-03-11T22:00:00');
    await restrict({ allowAbroad: true, abroadUntil: '2031-03-11' });
    setClock('2031-03-11T23:59:00');
    expect(await obstacles(100, { country: 'AR' })).toEqual([]);
    const { revision } = await child.state();

    setClock('2031-03-12T00:00:00');
    expect(await child.state()).toMatchObject({ allowAbroad: false, abroadUntil: null });
    expect(await obstacles(100, { country: 'AR' })).toEqual(['abroad']);
    // One revision for the decline, and one that tells the phones.
    await server.services.dueWork.catchUp();
    expect((await child.state()).revision).toBe(revision + 2);
  });
});

test("allowAbroad alone clears a trip's end, and a change of category leaves it", async () => {
  const { restrict } = await newRuledChild(server);
  const trip = { allowAbroad: true, abroadUntil: '2099-01-24' };
  for (const allowAbroad of [true, false]) {
    await restrict(trip);
    expect((await restrict({ categories: { online: false } })).child).toMatchObject(trip);
    expect((await restrict({ allowAbroad })).child).toMatchObject({ allowAbroad, abroadUntil: null });
  }
});

test.each([
  { abroadUntil: '2099-01-24' },
  { allowAbroad: false, abroadUntil: '2099-01-24' },
  { allowAbroad: true, abroadUntil: '2020-01-24' },
  { allowAbroad: true, abroadUntil: '2099-02-30' },
  { allowAbroad: true, abroadUntil: '24/01/2099' },
])('the trip %j is refused, and changes nothing', async (trip) => {
  const { restrict, child } = await newRuledChild(server);
  const before = await child.state();
  expect((await restrict({ ...trip, categories: { online: false } })).error.fields).toHaveProperty(
    'abroadUntil',
  );
  expect(await child.state()).toEqual(before);
});

test('a process whose clock is still before midnight spends from the day that another has begun', async () => {
  setClock('2031-03-12T00:00:01');
  const { limit, obstacles, spent, child } = await newRuledChild(server, { birthDate: '2022-06-01' });
  await limit(null, 'day', 1000);
  setClock('2031-03-11T23:59:00');
  const bought = await child.buy(600);
  expect([bought.status, await obstacles(600), await spent()]).toEqual(['approved', ['limit'], [600]]);
  await bought.reverse();
  expect(await spent()).toEqual([0]);
});
