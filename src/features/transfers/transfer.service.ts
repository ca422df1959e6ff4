import type { Transfer, TransferOrder } from '@pataca/domain';

import { CallFailure, isFinalRefusal, problemOf } from '@/api/problem';
import type { StopWatching } from '@/device/signals.adapter';
import { catchUp } from '@/features/sync/catch-up';
import { synced } from '@/store/connection.slice';
import type { Thunk } from '@/store/phone-store';
import {
  selectTrackedTransfers,
  transferDismissed,
  transferOrdered,
  transferSettled,
} from '@/store/transfers.slice';

/** Gives false when the server's verdict did not come, in which case the money may or may not have moved. */
export function submitTransfer(order: TransferOrder, pinHash: string): Thunk<Promise<boolean>> {
  return async (dispatch, _getState, { api, save }) => {
    let transfer: Transfer;
    try {
      ({ transfer } = await api.sendTransfer(order, pinHash));
    } catch (error) {
      if (!isFinalRefusal(problemOf(error))) return false;
      dispatch(transferDismissed(order.id));
      await save('transfers');
      throw error;
    }
    dispatch(transferSettled(transfer));

    return true;
  };
}

/** Stores the order before it is sent, so that an app killed in mid-send still knows its id. */
export function recordTransfer(order: TransferOrder): Thunk {
  return async (dispatch, _getState, { save }) => {
    dispatch(transferOrdered(order));
    await save('transfers').catch((error: unknown) => {
      dispatch(transferDismissed(order.id));
      throw error;
    });
  };
}

export function refreshBalances(): Thunk<Promise<true>> {
  return async (dispatch) => (await dispatch(catchUp())) || Promise.reject(new CallFailure('no_answer'));
}

/** Looks pending transfers up whenever the server is heard from. Not finding one proves nothing, so it stays. */
export function keepSettlingTransfers(): Thunk<StopWatching> {
  return (dispatch, getState, { api, listeners }) =>
    listeners.startListening({
      actionCreator: synced,
      async effect() {
        for (const { order } of selectTrackedTransfers(getState()).filter(
          ({ outcome }) => outcome === null,
        )) {
          const reply = await api.transfer(order.id).catch(() => null);
          if (reply) dispatch(transferSettled(reply.transfer));
        }
      },
    });
}
