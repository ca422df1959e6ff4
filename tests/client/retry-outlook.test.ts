import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { rescuePlan } from '@/features/rescue/rescue-plan';
import { retryOutlook } from '@/features/statement/retry-outlook';

import { newDeclinedChild, TOY_SHOP } from '../support/declined-child';
import { serverForFile } from '../support/servers';

const server = serverForFile();

const CHANGES = {
  switchOn: ({ restrict }) => restrict({ categories: { toys_games: true } }),
  blockShop: ({ shop, decline }) => shop('block', { entryId: decline.id }),
  limit: ({ limit }) => limit(null, 'month', 2000),
  send: ({ child }) => child.receive(540),
  takeBack: ({ child }) => child.receive(700, { direction: 'to_guardian' }),
  overdraw: ({ clear }) => clear(4000),
  emptyBank: async ({ guardian }) => guardian.deposit(-(await guardian.balance())),
  blockCard: ({ guardian, child }) => guardian.post('/card/block', { cardId: child.cardId }),
  pass: ({ pass, decline }) => pass(decline),
  wait: () => server.clock.advanceMinutes(31),
};

test('the till decides a retry as the app said it would, and approves it after any plan with no hitch', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(Object.keys(CHANGES), { maxLength: 4 }),
      fc.boolean(),
      async (changes, rescues) => {
        const family = await newDeclinedChild(server);
        const { guardian, child, decline, pass, obstacles } = family;
        for (const change of changes) await CHANGES[change](family);
        const outlook = retryOutlook(
          decline,
          { child: await child.state(), entries: [], requests: [] },
          server.clock.now(),
        );
        const { hitch, sendCents, reachCents } = rescuePlan(
          decline.purchase,
          outlook,
          await guardian.balance(),
        );
        if (!rescues || reachCents === 0)
          return void expect(await obstacles(2990, TOY_SHOP)).toEqual(outlook.obstacles);
        await pass(decline, 'once', { amountCents: sendCents });
        expect(reachCents === 2990).toBe(hitch === null);
        expect(await obstacles(reachCents, TOY_SHOP)).toEqual([]);
      },
    ),
    { seed: 15, numRuns: 25 },
  );
});
