import { CallFailure } from '@/api/problem';
import type { StopWatching } from '@/device/signals.adapter';
import {
  commandsDismissed,
  commandsTracked,
  isSettled,
  selectCommands,
  type TrackedCommand,
} from '@/store/commands.slice';
import { synced } from '@/store/connection.slice';
import { isOutlived } from '@/store/outlived-problem';
import type { Thunk } from '@/store/phone-store';

import { lookUpResult } from './look-up-result';
import { showsResult } from './shows-result';

/** Its call may yet arrive, although it is no longer being sent. */
const mayYetBeDone = ({ stage, problem }: TrackedCommand): boolean =>
  stage === 'unconfirmed' || problem === 'never_arrived';

const settled = (command: TrackedCommand, done: boolean): TrackedCommand => ({
  ...command,
  stage: done ? 'done' : 'failed',
  problem: done ? undefined : 'never_arrived',
});

/** A read that fails is made again at the next sync. */
function settleByLookingUp(command: TrackedCommand): Thunk {
  return async (dispatch, getState, { phone }) => {
    try {
      const done = await dispatch(lookUpResult(command));
      const now = selectCommands(getState()).find(({ lookFor }) => lookFor === command.lookFor);
      if (done !== undefined && now && mayYetBeDone(now)) dispatch(commandsTracked([settled(now, done)]));
    } catch (error) {
      if (!(error instanceof CallFailure)) phone.reportCrash(error);
    }
  };
}

/** Settles by the state the commands that are no longer being sent, and corrects what stops being true. */
export function keepCommandsTrue(): Thunk<StopWatching> {
  return (dispatch, getState, { listeners }) =>
    listeners.startListening({
      predicate: (action, after, before) =>
        synced.match(action) || after.family !== before.family || after.connection !== before.connection,
      effect(action, { getOriginalState }) {
        const [before, after] = [getOriginalState(), getState()];
        for (const command of selectCommands(after)) {
          const { stage, lookFor } = command;
          const shown = showsResult(after, command);
          const isDue = stage === 'unconfirmed' ? synced.match(action) : after.family !== before.family;

          if (shown && mayYetBeDone(command)) dispatch(commandsTracked([settled(command, true)]));
          else if (isSettled(command) && shown === (stage === 'failed'))
            dispatch(commandsDismissed([command]));
          else if (stage === 'unconfirmed' && shown === false && isDue)
            dispatch(commandsTracked([settled(command, false)]));
          else if (lookFor && mayYetBeDone(command) && isDue) void dispatch(settleByLookingUp(command));
          else if (isOutlived(command, before, after))
            dispatch(commandsTracked([{ ...command, problem: undefined }]));
        }
      },
    });
}
