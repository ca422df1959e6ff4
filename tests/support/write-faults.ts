import { expect, onTestFinished, vi } from 'vitest';

import { keepCommandsTrue } from '@/features/commands/keep-commands-true';
import { sendCommand } from '@/features/commands/send-command';
import { catchUp } from '@/features/sync/catch-up';
import { selectCommands } from '@/store/commands.slice';
import { languageChanged } from '@/store/language.slice';
import { sessionEnded } from '@/store/session.slice';

import { newFamily } from './api';
import { launchApp, signedInApp } from './node-phone';
import { refusal, startRelay } from './relay';

const STAGES = { done: 'done', failed: 'not done' };

/** A row with a `command` is sent, and read back, the usual way. */
const AS_COMMAND = {
  act: (scene) => scene.app.dispatch(sendCommand(scene.row.command(scene), scene.guardian.pinHash)),
  told: ({ app }) => STAGES[selectCommands(app.getState()).at(-1)?.stage] ?? 'unsure',
};

/** For a command whose success takes the child off the phone, and the command with it. */
export const untilChildIsGone = (command) => ({
  act: (scene) => AS_COMMAND.act({ ...scene, row: { command } }),
  told: (scene) => (scene.app.getState().family.untoldLoss ? 'done' : AS_COMMAND.told(scene)),
});

async function openApp(scene, launching) {
  scene.app = await launching;
  for (const work of [keepCommandsTrue, ...(scene.row.background ?? [])]) scene.app.keep(work());
  const { dispatch } = scene.app;
  dispatch(languageChanged({ chosen: 'en' }));
  onTestFinished(() => dispatch(sessionEnded()));
  await scene.sync();
}

/** A new family, and a phone of theirs that reaches the server through a relay. */
export async function sceneFor(server, ownRow, founding = newFamily(server, ownRow.family)) {
  const row = { role: 'guardian', ...AS_COMMAND, ...ownRow };
  const family = await founding;
  const relay = await startRelay(server.url);
  const scene = {
    ...family,
    server,
    relay,
    row,
    told: () => row.told(scene),
    sync: async () => scene.app.getState().session.role && scene.app.dispatch(catchUp()),
    restart(disk) {
      relay.meddle = () => null;
      return openApp(scene, launchApp(server.url, disk));
    },
    timesOnServer: async () => Number(await row.onServer(scene)),
  };
  Object.assign(scene, await row.prepare?.(scene));
  await openApp(
    scene,
    row.role ? signedInApp(row.role, scene[row.role].with({ url: relay.url })) : launchApp(relay.url),
  );
  return scene;
}

/** Starts the row's action, lets `meddle` answer its first write, and gives that write's `forward`. */
async function actWith(scene, meddle) {
  const { app, relay, row } = scene;
  const spy = vi.spyOn(
    app.dispatch((_dispatch, _getState, { api }) => api),
    row.call,
  );
  const met = new Promise((resolve) => {
    relay.meddle = (call, forward) => {
      if (call.startsWith('GET') || spy.mock.calls.length === 0) return forward();
      relay.mend();
      return Promise.resolve(meddle(forward)).finally(() => resolve(forward));
    };
  });
  scene.acting = Promise.resolve(row.act(scene)).then((outcome) => (scene.outcome = outcome));
  return met;
}

const untilTold = (scene) => expect.poll(async () => (await scene.sync(), scene.told())).not.toBe('unsure');

const answering = (meddle) => async (scene) => {
  await actWith(scene, meddle);
  await untilTold(scene);
};

const restartingAfter = (meddle) => async (scene) => {
  let disk;
  await actWith(scene, async (forward) => {
    await meddle(forward);
    disk = structuredClone(scene.app.disk);
  });
  await scene.restart(disk);
  await scene.row.afterRestart?.(scene);
  if (!scene.row.unsureAfterRestart) await untilTold(scene);
};

/** Each runs until the user has been told all that they will be. */
export const FAULTS = {
  'a lost request': answering(() => null),
  'a lost reply': answering((forward) => forward().then(() => null)),
  'a 500 before it took effect': answering(() => refusal(500, 'internal')),
  'a 500 after it took effect': answering((forward) => forward().then(() => refusal(500, 'internal'))),
  'a 429': answering(() => refusal(429, 'rate_limited', { headers: { 'retry-after': '0' } })),
  async 'a reply that comes after the news of it'(scene) {
    await actWith(scene, (forward) => forward().finally(scene.sync));
    await untilTold(scene);
  },
  async 'a request that arrives after its repeat'(scene) {
    const deliver = await actWith(scene, () => null);
    await untilTold(scene);
    await deliver();
    await scene.sync();
  },
  'a restart before it arrived': restartingAfter(() => null),
  'a restart before the reply': restartingAfter((forward) => forward()),
};
