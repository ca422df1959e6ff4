import {
  childSchema,
  judgePurchase,
  roomToSpend,
  saoPauloDate,
  spendingRulesOf,
  timedRulesAt,
} from '@pataca/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { newRuledChild } from '../support/ruled-child';
import { serverForFile } from '../support/servers';

const server = serverForFile();

const SHOPS = [
  {},
  { channel: 'online' },
  { country: 'AR' },
  { merchant: 'PAG*BRINQUEDOS PIÃO', mcc: '5945' },
];
const obstaclesTo = (child, purchase, now) => judgePurchase(spendingRulesOf(child), purchase, now).obstacles;
const pick = (options, number) => options[number % options.length];

/** Each gets the entry of the purchase before it. */
const CHANGES = {
  limit: ({ limit }, n) =>
    limit(
      pick([null, 'snack_bars', 'toys_games'], n),
      pick(['purchase', 'day', 'week', 'month'], n),
      n % 5 ? n * 2 : null,
    ),
  shop: ({ shop }, n, { id }) => shop(pick(['allow', 'block', null], n), { entryId: id }),
  trip: ({ restrict }) => restrict({ allowAbroad: true, abroadUntil: saoPauloDate(server.clock.now()) }),
  pass: ({ pass }, _n, entry) => entry.kind === 'card_decline' && pass(entry),
  refund: ({ credit }, n, { purchaseId }) => credit(n, purchaseId),
  async setBalance({ child, balance }, n) {
    await child.receive(await balance(), { direction: 'to_guardian' });
    await child.receive(n * 2);
  },
};

test('a phone that has heard nothing for minutes or days still gives the verdict that the server gives', async () => {
  server.clock.set(new Date('2031-03-25T20:00:00-03:00'));
  const ruled = await newRuledChild(server, {
    birthDate: '2022-06-01',
    childCents: 6000,
    categories: ['snack_bars'],
  });
  const steps = fc.sample(
    fc.record({
      change: fc.constantFrom(...Object.keys(CHANGES)),
      number: fc.integer({ min: 1, max: 3000 }),
      minutes: fc.constantFrom(0, 0, 0, 20, 40, 300, 1500),
      // Null tries the last purchase again.
      next: fc.option(fc.tuple(fc.integer({ min: 1, max: 2500 }), fc.constantFrom(...SHOPS)), { freq: 2 }),
    }),
    { seed: 2031, numRuns: 200, unbiased: true },
  );

  const seen = new Set();
  let attempt = [100, SHOPS[0]];
  let entry = await ruled.visit(...attempt);
  for (const { change, number, minutes, next } of steps) {
    await CHANGES[change](ruled, number, entry);
    const cached = childSchema.parse(await ruled.child.state());
    server.clock.advanceMinutes(minutes);
    const now = server.clock.now();
    expect(await ruled.child.state()).toMatchObject(timedRulesAt(cached, now));

    entry = await ruled.visit(...(attempt = next ?? attempt));
    const { purchase } = entry;
    expect(obstaclesTo(cached, purchase, now)).toEqual(purchase.obstacles);
    const unaided = obstaclesTo({ ...cached, passes: [] }, purchase, now);
    const fits = purchase.amountCents <= roomToSpend(spendingRulesOf(cached), purchase.category, now).cents;
    expect(fits).toBe(!unaided.includes('funds') && !unaided.includes('limit'));
    seen.add(purchase.declineReason ?? (unaided.length > 0 ? 'passed' : 'approved'));
  }
  expect([...seen].sort()).toEqual(['abroad', 'approved', 'category', 'funds', 'limit', 'passed', 'shop']);
}, 90_000);
