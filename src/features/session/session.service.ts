import type { Role } from '@pataca/domain';

import type { Thunk } from '@/store/phone-store';
import { sessionChanged, sessionEnded } from '@/store/session.slice';

import { storedInstallMark, storedPin, storedSignIn, type PinRecord } from './credentials';

/** Wipes all but the queue, which waits to see who pairs next, and the choice of language. */
export function wipePhone(): Thunk {
  return async (dispatch, _getState, { api, phone, save }) => {
    api.transport.setToken(null);
    dispatch(sessionEnded());
    await Promise.all([
      storedSignIn.remove(phone.secrets),
      storedPin.remove(phone.secrets),
      phone.files.clearCache(),
      save(),
    ]);
  };
}

export function resumeSession(): Thunk {
  return async (dispatch, _getState, { api, phone }) => {
    const [installed, signIn, pin] = await Promise.all([
      storedInstallMark.read(phone.storage),
      storedSignIn.read(phone.secrets),
      storedPin.read(phone.secrets),
    ]);
    // A sign-in with no PIN is dropped too, or whoever opens the app next could choose one.
    if (!installed || !signIn || !pin) {
      await dispatch(wipePhone());
      return storedInstallMark.write(phone.storage, true);
    }
    api.transport.setToken(signIn.token);
    dispatch(
      sessionChanged({ role: signIn.role, hasPin: true, usesBiometrics: pin.usesBiometrics, locked: true }),
    );
  };
}

export function beginSession(role: Role, token: string, pin?: PinRecord): Thunk {
  return async (dispatch, _getState, { api, phone }) => {
    if (pin) await storedPin.write(phone.secrets, pin);
    await storedSignIn.write(phone.secrets, { token, role });
    api.transport.setToken(token);
    dispatch(sessionChanged({ role, hasPin: pin !== undefined }));
  };
}

/** This phone signs out even offline. Signing out everywhere needs the server's word. */
export function signOut(everywhere: boolean): Thunk {
  return async (dispatch, _getState, { api }) => {
    await api.logout(everywhere).catch((error: unknown) => {
      if (everywhere) throw error;
    });
    await dispatch(wipePhone());
  };
}
