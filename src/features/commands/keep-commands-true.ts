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

import { showsResult } from './shows-result';

/** Settles by the state the commands that are no longer being sent, and corrects what stops being true. */
export function keepCommandsTrue(): Thunk<StopWatching> {
  return (dispatch, getState, { listeners }) =>
    listeners.startListening({
      predicate: (action, after, before) =>
        synced.match(action) || after.family !== before.family || after.connection !== before.connection,
      effect(action, { getOriginalState }) {
        const [before, after] = [getOriginalState(), getState()];
        for (const command of selectCommands(after)) {
          const mark = (stage: TrackedCommand['stage'], problem?: 'never_arrived'): unknown =>
            dispatch(commandsTracked([{ ...command, stage, problem }]));
          const { stage } = command;
          const shown = showsResult(after, command);

          if (shown && (stage === 'unconfirmed' || command.problem === 'never_arrived')) mark('done');
          else if (isSettled(command) && shown === (stage === 'failed'))
            dispatch(commandsDismissed([command]));
          else if (stage === 'unconfirmed' && shown === false && synced.match(action))
            mark('failed', 'never_arrived');
          else if (isOutlived(command, before, after)) mark('failed');
        }
      },
    });
}
