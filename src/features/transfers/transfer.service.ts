import type { Transfer, TransferOrder } from '@pataca/domain';

import { CallFailure, isFinalRefusal, refusalCodeSchema } from '@/api/problem';
import type { StopWatching } from '@/device/signals.adapter';
import type { Command, Outcome } from '@/features/commands/command';
import { settleCall } from '@/features/commands/settle-call';
import { catchUp } from '@/features/sync/catch-up';
import { synced } from '@/store/connection.slice';
import type { Thunk } from '@/store/phone-store';
import {
  selectTrackedTransfer,
  selectUnsettledTransfers,
  transferDismissed,
  transferMarked,
  transferOrdered,
  type TrackedTransfer,
} from '@/store/transfers.slice';

type Work = TrackedTransfer['work'];
export type TransferOutcome = Outcome<{ transfer: Transfer | null }>;

/** Makes a call about a tracked transfer, until the transfer is settled or other work on it begins. */
function workOn(
  id: string,
  [atFirst, inDoubt]: [Work, Work],
  send: Command<{ transfer: Transfer | null }>['send'],
): Thunk<Promise<TransferOutcome>> {
  return async (dispatch, getState) => {
    const tracked = (): TrackedTransfer | undefined => selectTrackedTransfer(getState(), id);
    const isWanted = (): boolean => [atFirst, inDoubt].includes(tracked()?.work);
    dispatch(transferMarked({ id, work: atFirst }));
    const outcome = await dispatch(
      settleCall(
        { send },
        {
          isWanted,
          isShown: () => Boolean(tracked()?.outcome),
          onDoubt: () => dispatch(transferMarked({ id, work: inDoubt })),
        },
      ),
    ).finally(() => isWanted() && dispatch(transferMarked({ id, work: undefined })));
    if (outcome.status === 'done' && outcome.reply?.transfer)
      dispatch(transferMarked({ id, outcome: outcome.reply.transfer }));
    return outcome;
  };
}

/** Sends a tracked transfer under its own id, so it cannot move money twice. */
export function resendTransfer(order: TransferOrder, pinHash: string): Thunk<Promise<TransferOutcome>> {
  return async (dispatch) => {
    const outcome = await dispatch(
      workOn(order.id, ['sending', 'checking'], (api) => api.sendTransfer(order, pinHash)),
    );
    if (outcome.status === 'refused' && isFinalRefusal(outcome.problem))
      dispatch(transferMarked({ id: order.id, refusal: outcome.problem }));
    return outcome;
  };
}

/** Stores the order before it is sent, so that an app killed in mid-send still knows its id. */
export function sendTransfer(order: TransferOrder, pinHash: string): Thunk<Promise<TransferOutcome>> {
  return async (dispatch, _getState, { save }) => {
    dispatch(transferOrdered(order));
    await save('transfers').catch((error: unknown) => {
      dispatch(transferDismissed(order.id));
      throw error;
    });
    const outcome = await dispatch(resendTransfer(order, pinHash));
    // With no earlier try that could still arrive, even a passing refusal ends it.
    if (outcome.status === 'refused')
      dispatch(transferMarked({ id: order.id, refusal: refusalCodeSchema.parse(outcome.problem) }));
    return outcome;
  };
}

/** Has the server promise never to make the transfer. One that turns out to have arrived gets its receipt. */
export function discardTransfer(id: string): Thunk<Promise<TransferOutcome>> {
  return async (dispatch) => {
    const outcome = await dispatch(workOn(id, ['discarding', 'discarding'], (api) => api.cancelTransfer(id)));
    if (outcome.status === 'done' && outcome.reply?.transfer === null) dispatch(transferDismissed(id));
    return outcome;
  };
}

/** Saved at once, since people close the app on a receipt. */
export function acknowledgeTransfer(id: string): Thunk {
  return (dispatch, _getState, { phone, save }) => {
    dispatch(transferMarked({ id, seen: true }));
    return save('transfers').catch(phone.reportCrash);
  };
}

export function refreshBalances(): Thunk<Promise<true>> {
  return async (dispatch) => (await dispatch(catchUp())) || Promise.reject(new CallFailure('no_answer'));
}

/** Looks transfers in doubt up whenever the server is heard from. Not finding one proves nothing, so it stays. */
export function keepSettlingTransfers(): Thunk<StopWatching> {
  return (dispatch, getState, { api, listeners }) =>
    listeners.startListening({
      actionCreator: synced,
      async effect() {
        for (const { order, work } of selectUnsettledTransfers(getState())) {
          const reply = work === 'sending' ? null : await api.transfer(order.id).catch(() => null);
          if (reply) dispatch(transferMarked({ id: order.id, outcome: reply.transfer }));
        }
      },
    });
}
