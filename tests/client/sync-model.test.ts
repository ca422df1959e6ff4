import { setTimeout as sleep } from 'node:timers/promises';

import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { loadOlderEntries } from '@/features/statement/statement.service';
import { catchUp } from '@/features/sync/catch-up';
import { changesReceived, received } from '@/store/family.slice';

import { newFamily, times } from '../support/api';
import { signedInApp } from '../support/node-phone';
import { startRelay } from '../support/relay';
import { serverForFile } from '../support/servers';
import { openStream } from '../support/stream';
import { leaveFarBehind, phoneView, serverView } from '../support/synced';

const server = serverForFile();
const pick = (things, roll) => things[roll % things.length];
const takeOut = (things, roll) => things.splice(roll % things.length, 1)[0];

const STEPS = {
  transfer: ({ child }, roll) => child.receive(roll + 1),
  buy: async ({ child, purchases }, roll) => purchases.push(await child.buy(roll + 1)),
  reverse: ({ purchases }, roll) => pick(purchases, roll).reverse(1),
  explain: async ({ child }, roll) =>
    child.explain(pick(await child.entries(), roll).id, { text: `Lanche ${roll}` }),
  ask: async ({ child, replies }, roll) =>
    replies.push({ requests: [(await child.ask(roll + 1)).request].filter(Boolean) }),
  async approve({ guardian, replies }) {
    const [pending] = (await guardian.get('/requests?status=pending')).requests;
    if (pending)
      replies.push({
        requests: [
          (await guardian.post(`/requests/${pending.id}/decision`, { decision: 'approve' })).request,
        ],
      });
  },
  restrict: async ({ guardian, child, replies }, roll) =>
    replies.push({
      children: [
        (await guardian.put('/restrictions', { childId: child.id, allowAbroad: roll % 2 === 0 })).child,
      ],
    }),
  async fallFarBehind(world, roll) {
    // Rare, since it takes hundreds of calls.
    if (roll % 3 > 0 || world.fellBehind || !world.app.getState().family.feeds[world.child.id]) return;
    world.fellBehind = true;
    await STEPS.reverse(world, roll);
    await leaveFarBehind(world.child);
  },
  deliverAnyPush: ({ app, stream }, roll) =>
    stream.ofType('changes').length > 0 &&
    app.dispatch(changesReceived(pick(stream.ofType('changes'), roll))),
  deliverAnyWriteReply: ({ app, replies }, roll) =>
    replies.length > 0 && app.dispatch(received(pick(replies, roll))),
  startPoll: ({ app, running }) => running.push(app.dispatch(catchUp())),
  startPage: ({ app, child, running }, roll) =>
    running.push(
      app.dispatch(loadOlderEntries(child.id, pick(['all', 'in', 'out'], roll))).catch(() => null),
    ),
  releaseAnyReply: ({ held }, roll) => takeOut(held, roll)?.(true),
  releaseRepliesBackwards: ({ held }) =>
    held
      .splice(0)
      .reverse()
      .forEach((settle) => settle(true)),
  dropAnyReply: ({ held }, roll) => roll % 2 === 0 && takeOut(held, roll)?.(false),
};

test('whatever is dropped, repeated or reordered, the phone ends equal to the server and never goes back', async () => {
  const relay = await startRelay(server.url);
  const names = [
    ...Object.keys(STEPS),
    'deliverAnyPush',
    'startPoll',
    'releaseAnyReply',
    'releaseRepliesBackwards',
  ];
  const steps = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(500)), { minLength: 50, maxLength: 80 });

  let fellBehind = 0;

  await fc.assert(
    fc.asyncProperty(steps, fc.boolean(), async (chosen, startsLevel) => {
      const { guardian, child } = await newFamily(server, { childCents: 50_000 });
      const app = await signedInApp('guardian', guardian.with({ url: relay.url }));
      const world = {
        guardian,
        child,
        app,
        purchases: await times(55, () => child.buy(10)),
        stream: await openStream(guardian),
        replies: [],
        held: [],
        running: [],
      };
      if (startsLevel) await app.dispatch(catchUp());
      const revisionsShown = [];
      app.subscribe(() => revisionsShown.push(app.getState().family.children[0]?.revision ?? 0));
      let holding = true;
      relay.meddle = async (_call, forward) => {
        const reply = await forward();
        return holding
          ? new Promise((resolve) => world.held.push((arrives) => resolve(arrives && reply)))
          : reply;
      };

      for (const [name, roll] of chosen) {
        await STEPS[name](world, roll);
        await sleep(3);
      }
      holding = false;
      if (world.fellBehind) fellBehind += 1;
      STEPS.releaseRepliesBackwards(world);
      await Promise.all(world.running);
      await app.dispatch(catchUp());

      expect(await phoneView(app, child.id)).toEqual(await serverView(child));
      expect(app.getState().family.requests).toEqual((await guardian.get('/requests')).requests);
      expect(app.getState().family.guardian.balanceCents).toBe(await guardian.balance());
      expect(revisionsShown).toEqual(revisionsShown.toSorted((one, other) => one - other));
    }),
    { seed: 2027, numRuns: 20, endOnFailure: true },
  );
  expect(fellBehind).toBeGreaterThan(1);
}, 120_000);
