import { afterEach, expect, test, vi } from 'vitest';

import { underSystemDialog } from '@/device/system-dialog';
import { lockAfterAbsence } from '@/features/lock/auto-lock';
import { choosePin, confirmationHash, judgePin } from '@/features/lock/pin.service';
import { signIn } from '@/features/sign-in/sign-in.service';
import { sessionChanged } from '@/store/session.slice';

import { askForCode, newFamily } from '../support/api';
import { launchApp } from '../support/node-phone';
import { dropping, losingReplyTo, startRelay } from '../support/relay';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const passSeconds = (seconds) => vi.setSystemTime(Date.now() + seconds * 1000);
afterEach(() => vi.useRealTimers());

async function guardiansPhone(pin = '246810') {
  const { guardian, child } = await newFamily(server);
  const relay = await startRelay(server.url);
  const app = await launchApp(relay.url);
  await app.dispatch(signIn(guardian.email, { code: await askForCode(server, guardian.email) }));
  if (pin) await app.dispatch(choosePin(pin));
  return { app, relay, child };
}

test('wrong PINs bring growing waits that survive a restart and hold back the right PIN too', async () => {
  const { app } = await guardiansPhone();
  passSeconds(0);
  const waitAfter = async (phone, pin) =>
    Math.max(0, (await phone.dispatch(judgePin(pin))).waitUntil - Date.now()) / 1000;
  for (const expected of [0, 0, 0, 0, 30]) expect(await waitAfter(app, '000000')).toBe(expected);

  const restarted = await launchApp(server.url, structuredClone(app.disk));
  expect([restarted.getState().session.locked, await waitAfter(restarted, '246810')]).toEqual([true, 30]);
  passSeconds(30);
  expect(await waitAfter(restarted, '000000')).toBe(60);
  passSeconds(60);
  expect(await restarted.dispatch(judgePin('246810'))).toEqual({ right: true });
  expect(await waitAfter(restarted, '000000')).toBe(0);
});

test('a minute in the background locks the app, while less, or a system dialog, does not', async () => {
  const { app } = await guardiansPhone();
  app.keep(lockAfterAbsence());
  const lockedAfter = async (seconds) => {
    app.signals.emit('foreground', false);
    passSeconds(seconds);
    app.signals.emit('foreground', true);
    return app.getState().session.locked;
  };
  expect([
    await lockedAfter(59),
    await underSystemDialog(() => lockedAfter(120)),
    await lockedAfter(60),
  ]).toEqual([false, false, true]);

  app.dispatch(sessionChanged({ locked: false }));
  expect(await underSystemDialog(() => lockedAfter(300)), 'a dialog left open').toBe(true);
});

test.each([
  ['a first PIN that never reached the server', null, dropping],
  ['a first PIN whose reply was lost', null, losingReplyTo],
  ['a changed PIN that never reached the server', '246810', dropping],
  ['a changed PIN whose reply was lost', '246810', losingReplyTo],
])('%s still confirms the next call', async (_what, earlierPin, fault) => {
  const { app, relay, child } = await guardiansPhone(earlierPin);
  relay.meddle = fault('PUT /auth/pin');
  await app.dispatch(choosePin('135790'));
  relay.mend();

  const pinHash = await app.dispatch(confirmationHash());
  const reply = await app.dispatch((_dispatch, _getState, { api }) =>
    api.restrict({ childId: child.id, allowAbroad: true }, pinHash),
  );
  expect([reply.child.allowAbroad, await app.dispatch(judgePin('135790'))]).toEqual([true, { right: true }]);
});

test('after a reinstall, what was left in the secure store is cleared', async () => {
  const { app } = await guardiansPhone();
  const reinstalled = await launchApp(server.url, { ...structuredClone(app.disk), storage: new Map() });
  expect([reinstalled.getState().session.role, reinstalled.disk.secrets.size]).toEqual([null, 0]);
});

test('a sign-in that never got its PIN does not survive a restart', async () => {
  const { app } = await guardiansPhone(null);
  expect((await launchApp(server.url, structuredClone(app.disk))).getState().session.role).toBeNull();
});
