import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { sendCommand } from '@/features/commands/send-command';
import { isAllowed, restrict } from '@/features/restrictions/restriction-commands';
import { isUnderWay } from '@/store/commands.slice';

import { refusal } from '../support/relay';
import { serverForFile } from '../support/servers';
import { sceneFor } from '../support/write-faults';

const server = serverForFile();

const FATES = {
  answered: (forward) => forward(),
  lost: () => null,
  unanswered: (forward) => forward().then(() => null),
  failed: (forward) => forward().then(() => refusal(500, 'internal')),
  delayed: (forward, late) => void late.push(forward),
  overtaken: (forward, late) => Promise.all(late.splice(0).map((deliver) => deliver())).then(forward),
};

const flips = fc.array(fc.tuple(fc.constantFrom('toys_games', 'online', 'abroad'), fc.boolean()), {
  minLength: 2,
  maxLength: 6,
});
const fates = fc.array(fc.constantFrom(...Object.keys(FATES), 'delayed'), { minLength: 2, maxLength: 8 });

test('whatever befalls their calls, switches end as last chosen, and late calls change nothing', async () => {
  const property = fc.asyncProperty(flips, fates, async (choices, planned) => {
    const { app, relay, guardian, child, sync } = await sceneFor(server, {});
    const late = [];
    let writes = 0;
    relay.meddle = (call, forward) =>
      call.startsWith('GET') ? forward() : FATES[planned[writes++] ?? 'answered'](forward, late);

    for (const choice of choices) {
      const earlier = writes;
      void app.dispatch(sendCommand(restrict(app.getState(), child.id, ...choice), guardian.pinHash));
      await expect.poll(() => writes, { interval: 2 }).toBeGreaterThan(earlier);
    }
    await expect.poll(async () => (await sync(), app.getState().commands.some(isUnderWay))).toBe(false);
    for (const deliver of late) await deliver();

    const [wanted, held] = [[...new Map(choices)], await child.state()];
    expect(wanted.map(([restriction]) => [restriction, isAllowed(held, restriction)])).toEqual(wanted);
    expect(app.getState().commands.map(({ stage }) => stage)).toEqual(wanted.map(() => 'done'));
  });
  await fc.assert(property, { seed: 2027, numRuns: 20, endOnFailure: true });
});

test('four quick taps all take effect though the app is closed before the first is saved', async () => {
  const { app, relay, guardian, child } = await sceneFor(server, {});
  const places = ['toys_games', 'online', 'transport', 'abroad'];
  const onTheirWay = [];
  relay.meddle = (_call, forward) => new Promise(() => onTheirWay.push(forward));
  for (const [earlier, place] of places.entries()) {
    void app.dispatch(sendCommand(restrict(app.getState(), child.id, place, true), guardian.pinHash));
    await expect.poll(() => onTheirWay.length).toBeGreaterThan(earlier);
  }

  for (const deliver of onTheirWay) await deliver();
  const held = await child.state();
  expect(places.filter((place) => isAllowed(held, place))).toEqual(places);
});
