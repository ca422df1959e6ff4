import { expect, test } from 'vitest';

import { sendCommand } from '@/features/commands/send-command';
import { confirmationHash } from '@/features/lock/pin.service';
import { keepEndingRetired } from '@/features/session/retired-tokens';
import { signOut } from '@/features/session/session.service';
import { signOutEverywhere } from '@/features/sign-in/sign-in-commands';
import { catchUp } from '@/features/sync/catch-up';

import { guardiansPhone } from '../support/guardians-phone';
import { launchApp } from '../support/node-phone';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const restart = (app, changes) => launchApp(server.url, { ...structuredClone(app.disk), ...changes });

test('signing out with no connection ends the sign-in on the server later, even after a restart', async () => {
  const { app, relay, isStillSignedIn } = await guardiansPhone(server);
  relay.meddle = () => null;
  await app.dispatch(signOut());
  expect([app.getState().session.role, await isStillSignedIn()]).toEqual([null, true]);

  const restarted = await restart(app);
  restarted.keep(keepEndingRetired());
  await expect.poll(() => restarted.disk.secrets.size).toBe(0);
  expect([restarted.getState().session.farewell, await isStillSignedIn()]).toEqual([null, false]);
});

test('a phone signed out from elsewhere is told so, even after a restart', async () => {
  const { app, guardian } = await guardiansPhone(server);
  await guardian.post('/auth/logout', { everywhere: true });
  await app.dispatch(catchUp());
  expect((await restart(app)).getState().session.farewell).toEqual({ role: 'guardian', cause: 'elsewhere' });
});

test('a phone that another one signs out first does not claim to have signed out everywhere', async () => {
  const { app, guardian, relay } = await guardiansPhone(server);
  const pinHash = await app.dispatch(confirmationHash());
  relay.meddle = (_call, forward) => guardian.delete('/auth/other-sign-ins').then(() => forward());
  await app.dispatch(sendCommand(signOutEverywhere(), pinHash));
  expect((await restart(app)).getState().session.farewell).toEqual({ role: 'guardian', cause: 'cutShort' });
  expect((await guardian.get('/me')).outcome).toBe('ok');
});

test('after a reinstall, what was left in the secure store is ended and cleared', async () => {
  const { app, isStillSignedIn } = await guardiansPhone(server);
  const reinstalled = await restart(app, { storage: new Map() });
  expect(reinstalled.getState().session).toMatchObject({ role: null, farewell: null });
  await expect.poll(() => reinstalled.disk.secrets.size).toBe(0);
  expect(await isStillSignedIn()).toBe(false);
});

test('a sign-in that never got its PIN does not survive a restart', async () => {
  const { app, isStillSignedIn } = await guardiansPhone(server, null);
  expect((await restart(app)).getState().session).toMatchObject({ role: null, farewell: { cause: 'noPin' } });
  await expect.poll(isStillSignedIn).toBe(false);
});
