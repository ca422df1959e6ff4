import { afterEach, expect, test, vi } from 'vitest';

import { underSystemDialog } from '@/device/system-dialog';
import { lockAfterAbsence } from '@/features/lock/auto-lock';
import { isGuessablePin } from '@/features/lock/guessable-pin';
import { judgePin, readPinTries, triesLeft } from '@/features/lock/pin-tries';
import { choosePin, confirmationHash } from '@/features/lock/pin.service';
import { sessionChanged } from '@/store/session.slice';

import { guardiansPhone } from '../support/guardians-phone';
import { launchApp } from '../support/node-phone';
import { dropping, losingReplyTo } from '../support/relay';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const passSeconds = (seconds) => vi.setSystemTime(Date.now() + seconds * 1000);
afterEach(() => vi.useRealTimers());

test('wrong PINs bring growing waits that survive a restart and hold back the right PIN too', async () => {
  const { app } = await guardiansPhone(server);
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
  const { app } = await guardiansPhone(server);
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
  const { app, relay, child } = await guardiansPhone(server, earlierPin);
  relay.meddle = fault('PUT /auth/pin');
  await app.dispatch(choosePin('135790'));
  relay.mend();

  const pinHash = await app.dispatch(confirmationHash());
  const reply = await app.dispatch((_dispatch, _getState, { api }) =>
    api.restrict({ childId: child.id, allowAbroad: true }, pinHash),
  );
  expect([reply.child.allowAbroad, await app.dispatch(judgePin('135790'))]).toEqual([true, { right: true }]);
});

test('moving the clock forward buys ten guesses, with a warning from the fifth, and then the sign-in is over', async () => {
  const { app, isStillSignedIn } = await guardiansPhone(server);
  const warnings = [];
  for (let guess = 1; guess < 10; guess += 1) {
    warnings.push(triesLeft(await app.dispatch(judgePin('000000'))));
    passSeconds(3600);
  }
  expect(warnings).toEqual([null, null, null, null, 5, 4, 3, 2, 1]);

  await app.dispatch(judgePin('000000'));
  const restarted = await launchApp(server.url, structuredClone(app.disk));
  expect(restarted.getState().session).toMatchObject({ role: null, farewell: { cause: 'wrongPins' } });
  await expect.poll(isStillSignedIn).toBe(false);
});

test('a wait keeps its length when the clock is set back a year', async () => {
  const { app } = await guardiansPhone(server);
  passSeconds(0);
  for (let guess = 0; guess < 5; guess += 1) await app.dispatch(judgePin('000000'));
  passSeconds(-365 * 24 * 3600);
  expect((await app.dispatch(readPinTries())).waitUntil - Date.now()).toBe(30_000);
  passSeconds(29);
  expect((await app.dispatch(judgePin('246810'))).right).toBe(false);
  passSeconds(1);
  expect((await app.dispatch(judgePin('246810'))).right).toBe(true);
});

test('a sign-in left at its first PIN screen ends after a minute away', async () => {
  const { app, isStillSignedIn } = await guardiansPhone(server, null);
  app.keep(lockAfterAbsence());
  app.signals.emit('foreground', false);
  passSeconds(60);
  app.signals.emit('foreground', true);
  expect(app.getState().session).toMatchObject({ role: null, farewell: { cause: 'noPin' } });
  await expect.poll(isStillSignedIn).toBe(false);
});

test('runs and repetitions are too easy to guess', () => {
  const guessable = ['000000', '123456', '654321', '567890', '121212', '739739'];
  expect([...guessable, '246810', '120312', '000001'].filter(isGuessablePin)).toEqual(guessable);
});
