import type { Role } from '@pataca/domain';

import { commandsDismissed, isSettled, selectCommand, selectCommands } from '@/store/commands.slice';
import type { Thunk } from '@/store/phone-store';
import { sessionChanged, sessionEnded, type Farewell } from '@/store/session.slice';

import { storedFarewell, storedInstallMark, storedPin, storedSignIn, type PinRecord } from './credentials';
import { selectOwnName } from './person';
import { retireToken } from './retired-tokens';

/** The subject of the command that signs out everywhere. */
export const ALL_SIGN_INS = 'sign-ins';

export function setFarewell(farewell: Farewell | null): Thunk {
  return (dispatch, _getState, { phone }) => {
    dispatch(sessionChanged({ farewell }));
    if (!farewell) return storedFarewell.remove(phone.storage);
    return storedFarewell.write(phone.storage, { role: farewell.role, cause: farewell.cause });
  };
}

/** Wipes all but the queue, which waits to see who pairs next, and the choice of language. */
function wipe(cause?: Farewell['cause']): Thunk {
  return async (dispatch, getState, { api, phone, save, household }) => {
    const { role } = getState().session;
    const name = selectOwnName(getState());
    api.transport.setToken(null);
    dispatch(sessionEnded());
    const othersStay = household.people.length > 0;
    await Promise.all([
      storedSignIn.remove(phone.secrets),
      storedPin.remove(phone.secrets),
      phone.files.clearDownloads(),
      role && household.clearLeftovers(),
      save(),
      role && cause && dispatch(setFarewell({ role, cause, name: othersStay ? name : undefined })),
    ]);
  };
}

/** For when the server says that the sign-in is over. */
export function wipeEndedSignIn(): Thunk {
  return async (dispatch, getState) => {
    const asked = selectCommand(getState(), ALL_SIGN_INS);
    if (getState().session.role) await dispatch(wipe(asked && !isSettled(asked) ? 'cutShort' : 'elsewhere'));
  };
}

/** Needs no connection, and waits for none. */
export function signOut(cause?: Farewell['cause']): Thunk {
  return async (dispatch, _getState, { api }) => {
    const token = api.transport.token();
    await Promise.all([token && dispatch(retireToken(token)), dispatch(wipe(cause))]);
  };
}

export function resumeSession(): Thunk {
  return async (dispatch, _getState, { api, phone }) => {
    const [installed, farewell, signIn, pin] = await Promise.all([
      storedInstallMark.read(phone.storage),
      storedFarewell.read(phone.storage),
      storedSignIn.read(phone.secrets, phone.reportCrash),
      storedPin.read(phone.secrets, phone.reportCrash),
    ]);
    // A sign-in with no PIN is dropped too, or whoever opens the app next could choose one.
    if (!installed || !signIn || !pin) {
      // A full disk must not stop the launch, which would lock out the others on the device.
      await Promise.all([
        signIn && dispatch(retireToken(signIn.token)),
        dispatch(wipe()),
        dispatch(setFarewell(installed && signIn ? { role: signIn.role, cause: 'noPin' } : farewell)),
      ]).catch(phone.reportCrash);
      return;
    }
    api.transport.setToken(signIn.token);
    dispatch(
      sessionChanged({ role: signIn.role, hasPin: true, usesBiometrics: pin.usesBiometrics, locked: true }),
    );
  };
}

export function beginSession(role: Role, token: string, pin?: PinRecord, locked = false): Thunk {
  return async (dispatch, getState, { api, phone }) => {
    await storedInstallMark.write(phone.storage, true);
    if (pin) await storedPin.write(phone.secrets, pin);
    await storedSignIn.write(phone.secrets, { token, role });
    api.transport.setToken(token);
    dispatch(commandsDismissed(selectCommands(getState())));
    dispatch(
      sessionChanged({
        role,
        hasPin: pin !== undefined,
        usesBiometrics: pin?.usesBiometrics ?? false,
        locked,
      }),
    );
  };
}
