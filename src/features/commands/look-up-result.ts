import { PAGE_LIMIT } from '@pataca/domain';

import type { PatacaApi } from '@/api/pataca-api';
import { signOut } from '@/features/session/session.service';
import { loadSignIns } from '@/features/session/sign-ins';
import type { KeptCommand } from '@/store/commands.slice';
import { selectChild } from '@/store/family.selectors';
import type { Thunk } from '@/store/phone-store';

async function hasMove(api: PatacaApi, goalId: string, id: string, before?: number): Promise<boolean> {
  const { moves, nextBefore } = await api.goalMoves(goalId, { before, limit: PAGE_LIMIT.most });
  return (
    moves.some((move) => move.id === id) || (nextBefore !== null && hasMove(api, goalId, id, nextBefore))
  );
}

function finishSigningOut(): Thunk<Promise<boolean>> {
  return async (dispatch, _getState, { api }) => {
    const isLast = (await api.signIns()).signIns.every(({ current }) => current);
    if (isLast) await dispatch(signOut('everywhere'));
    return isLast;
  };
}

/** Whether the command took effect, going by its `lookFor`. Undefined when that cannot tell. */
export function lookUpResult({ childId = '', lookFor }: KeptCommand): Thunk<Promise<boolean | undefined>> {
  return async (dispatch, getState, { api }) => {
    switch (lookFor?.what) {
      case 'goalMove':
        return hasMove(api, lookFor.goalId, lookFor.id);
      case 'noDevice':
        return (await api.devices(childId)).devices.every(({ id }) => id !== lookFor.id);
      case 'noSignIn':
        await dispatch(loadSignIns());
        return getState().signIns.list.every(({ id }) => id !== lookFor.id);
      case 'noOtherSignIn':
        return dispatch(finishSigningOut());
      case 'pass':
        // One that was used or ran out is listed nowhere, so its absence proves nothing.
        return selectChild(getState(), childId)?.passes.some(({ id }) => id === lookFor.id) || undefined;
      case undefined:
        return undefined;
    }
  };
}
