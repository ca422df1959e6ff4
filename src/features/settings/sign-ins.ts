import type { SignIn } from '@pataca/domain';

import { CallFailure } from '@/api/problem';
import type { StopWatching } from '@/device/signals.adapter';
import type { Command } from '@/features/commands/command';
import { synced } from '@/store/connection.slice';
import type { Thunk } from '@/store/phone-store';
import type { PhoneState } from '@/store/root-reducer';
import { signInEnded, signInsListed } from '@/store/sign-ins.slice';

const selectLastSignIn = ({ family }: PhoneState): string | null => family.guardian?.lastSignInAt ?? null;

export function loadSignIns(): Thunk<Promise<true>> {
  return async (dispatch, getState, { api }) => {
    const asOf = selectLastSignIn(getState());
    dispatch(signInsListed({ asOf, list: (await api.signIns()).signIns }));
    return true;
  };
}

/** Reads the list after each new sign-in. A read that fails is made again at the next sync. */
export function keepSignInsListed(): Thunk<StopWatching> {
  return (dispatch, getState, { listeners, phone }) =>
    listeners.startListening({
      predicate: (action, after, before) =>
        synced.match(action) || selectLastSignIn(after) !== selectLastSignIn(before),
      async effect() {
        if (selectLastSignIn(getState()) === getState().signIns.asOf) return;
        await dispatch(loadSignIns()).catch(
          (error: unknown) => error instanceof CallFailure || phone.reportCrash(error),
        );
      },
    });
}

/** The sign-ins that came after this phone's own. */
export function selectLaterSignIns({ signIns: { list } }: PhoneState): SignIn[] {
  return list.slice(list.findIndex(({ current }) => current) + 1);
}

export const endSignIn = ({ id, deviceLabel }: SignIn): Command => ({
  subject: `sign-in:${id}`,
  label: (t) => t.myPhones.order(deviceLabel ?? t.myPhones.unnamed),
  // One that is not found has ended in some other way.
  send: (api, { pinHash }) =>
    api.endSignIn(id, pinHash).catch((error: unknown) => {
      if (error instanceof CallFailure && error.code === 'not_found') return null;
      throw error;
    }),
  apply: () => (dispatch) => dispatch(signInEnded(id)),
  lookFor: { what: 'noSignIn', id },
});
