import { choosePin } from '@/features/lock/pin.service';
import { signInWithCode } from '@/features/sign-in/sign-in.service';

import { askForCode, newFamily } from './api';
import { launchApp } from './node-phone';
import { startRelay } from './relay';

/** A guardian's second phone, signed in as the screens do it, behind a relay. */
export async function guardiansPhone(server, pin = '246810') {
  const { guardian, child } = await newFamily(server);
  const relay = await startRelay(server.url);
  const app = await launchApp(relay.url);
  await app.dispatch(signInWithCode(guardian.email, await askForCode(server, guardian.email)));
  if (pin) await app.dispatch(choosePin(pin));
  const token = app.dispatch((_dispatch, _getState, { api }) => api.transport.token());
  const isStillSignedIn = async () => (await guardian.with({ token }).get('/me')).outcome === 'ok';
  return { app, relay, guardian, child, isStillSignedIn };
}
