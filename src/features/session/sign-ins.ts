import type { SignIn } from '@pataca/domain';

import { CallFailure } from '@/api/problem';
import type { StopWatching } from '@/device/signals.adapter';
import { synced } from '@/store/connection.slice';
import type { Thunk } from '@/store/phone-store';
import type { PhoneState } from '@/store/root-reducer';
import { signInsListed } from '@/store/sign-ins.slice';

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
