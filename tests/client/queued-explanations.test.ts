import { expect, test } from 'vitest';

import { explanationOf, selectUnexplainedCount } from '@/features/explanations/explanation.selectors';
import { removeExplanation } from '@/features/explanations/remove-explanation';
import { keepSending } from '@/features/outbox/send-queue';
import { catchUp } from '@/features/sync/catch-up';
import { reachabilityLearnt } from '@/store/connection.slice';
import { selectEntry, selectOwnAccount } from '@/store/family.selectors';

import { childsPhone, keptFilesOf, LONG_CLIP, PHOTO, queueOf, untilIdle } from '../support/childs-phone';
import { dropping } from '../support/relay';
import { serverForFile } from '../support/servers';

const server = serverForFile();

async function withPurchase() {
  const scene = await childsPhone(server);
  const { child, app } = scene;
  await child.buy(100);
  await app.dispatch(catchUp());
  const [{ id }] = await child.entries();
  const entry = () => selectEntry(app.getState(), id);
  return {
    ...scene,
    explain: (text, files) => scene.explain(id, text, files),
    remove: () => app.dispatch(removeExplanation(entry())),
    onServer: async () => (await child.entries())[0].justification?.text ?? null,
    shown: () => [
      explanationOf(entry(), queueOf(app)).standing,
      selectUnexplainedCount(app.getState(), selectOwnAccount(app.getState())),
    ],
  };
}

test('a queued explanation is not called explained, and removing it before it leaves sends nothing', async () => {
  const { app, explain, remove, shown } = await withPurchase();
  app.dispatch(reachabilityLearnt(false));
  await explain('Pão', { photo: PHOTO });
  expect(shown()).toEqual(['queued', 0]);
  await remove();
  expect([shown(), queueOf(app), await keptFilesOf(app)]).toEqual([['none', 1], [], []]);
});

test('an accepted explanation stays explained, and is counted once, while the phone cannot catch up', async () => {
  const { child, relay, app, explain, shown } = await withPurchase();
  await child.buy(200);
  await app.dispatch(catchUp());
  relay.meddle = dropping('GET /statement');
  await explain('Pão');
  await untilIdle(app);
  expect(shown()).toEqual(['explained', 1]);

  relay.mend();
  app.keep(keepSending());
  await expect.poll(() => queueOf(app)).toEqual([]);
  expect(shown()).toEqual(['explained', 1]);
});

test('a new explanation takes the place of a refused one for the same purchase', async () => {
  const { app, explain, onServer, shown } = await withPurchase();
  await explain('First', { audio: LONG_CLIP });
  await expect.poll(shown).toEqual(['unsent', 1]);

  await explain('Second');
  await expect.poll(() => queueOf(app)).toEqual([]);
  expect(await onServer()).toBe('Second');
});

test.each([
  ['a change', ({ explain }) => explain('Second'), 'Second'],
  ['a removal', ({ remove }) => remove(), null],
])('an explanation that arrives late does not undo %s', async (_what, act, expected) => {
  const scene = await withPurchase();
  const { relay, app, explain, onServer } = scene;
  const held = new Promise(
    (resolve) => (relay.meddle = (_call, forward) => (relay.mend(), resolve(forward))),
  );
  await explain('First');
  await untilIdle(app);
  await act(scene);
  app.keep(keepSending());
  await expect.poll(() => queueOf(app)).toEqual([]);

  await (
    await held
  )();
  expect(await onServer()).toBe(expected);
});
