import type { Child, Entry, Guardian, MoneyRequest, RulesSeries } from '@pataca/domain';

import type { ProblemCode } from '@/api/problem';
import { commandsTracked, isSettled, selectCommands, type TrackedCommand } from '@/store/commands.slice';
import { received } from '@/store/family.slice';
import type { Thunk } from '@/store/phone-store';

import type { Command, Outcome } from './command';
import { labelOf } from './describe-command';
import { readState, settleCall } from './settle-call';
import { showsResult } from './shows-result';

interface ReplyContent {
  guardian?: Guardian;
  child?: Child;
  request?: MoneyRequest;
  entry?: Entry;
}

const LAST_STAGES = { done: 'done', refused: 'failed', unknown: 'unconfirmed' } as const;

function nextInSeries(
  { carries }: Pick<Command, 'carries'>,
  tracked: TrackedCommand[],
): RulesSeries | undefined {
  const last = tracked.find(({ subject }) => carries?.includes(subject))?.series;
  return last && { id: last.id, step: last.step + 1 };
}

function track<Reply>(
  { subject, childId, label, page, leaves, removes, lookFor, carries = [] }: Command<Reply>,
  call: Pick<TrackedCommand, 'callId' | 'series'>,
): Thunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    const commands = [
      ...selectCommands(state).filter((earlier) => carries.includes(earlier.subject)),
      { subject, childId, label: labelOf({ label, childId }, state), page, leaves, removes, lookFor },
    ];
    dispatch(commandsTracked(commands.map((command) => ({ ...command, ...call, stage: 'sending' }))));
  };
}

function applyReply<Reply>({ apply }: Command<Reply>, reply: Reply): Thunk {
  return async (dispatch) => {
    const { guardian, child, request, entry }: ReplyContent = reply ?? {};
    const lists = { children: child && [child], requests: request && [request], entries: entry && [entry] };
    dispatch(received({ guardian, ...lists }));
    if (apply) await dispatch(apply(reply));
  };
}

/** The one way to change anything on the server. The store tracks the command until someone dismisses it. */
export function sendCommand<Reply>(command: Command<Reply>, pinHash = ''): Thunk<Promise<Outcome<Reply>>> {
  return async (dispatch, getState, { phone, save }) => {
    const callId = phone.crypto.newId();
    const series = nextInSeries(command, selectCommands(getState())) ?? { id: callId, step: 0 };
    const send: typeof command.send = (api, attempt) => command.send(api, { ...attempt, callId, series });
    const carried = (): TrackedCommand[] =>
      selectCommands(getState()).filter((each) => each.callId === callId);
    const mark = (stage: TrackedCommand['stage'], problem?: ProblemCode): unknown =>
      dispatch(commandsTracked(carried().map((each) => ({ ...each, stage, problem }))));

    const takenOver = [command.subject, ...(command.carries ?? [])];
    const inDoubt = selectCommands(getState()).some(
      (each) => takenOver.includes(each.subject) && !isSettled(each),
    );

    let outcome: Outcome<Reply>;
    try {
      dispatch(track(command, { callId, series }));
      // A phone with no room left must still be able to block a card.
      await save('commands').catch(phone.reportCrash);
      outcome = await dispatch(
        settleCall(
          { ...command, send },
          {
            pinHash,
            inDoubt,
            isWanted: () => carried().length > 0,
            isShown: () => carried().length > 0 && carried().every((each) => showsResult(getState(), each)),
            onDoubt: () => mark('checking'),
          },
        ),
      );
      if (outcome.status === 'done' && outcome.reply !== undefined)
        await dispatch(applyReply(command, outcome.reply));
    } catch (error) {
      phone.reportCrash(error);
      outcome = { status: 'refused', problem: 'on_phone' };
    }
    mark(LAST_STAGES[outcome.status], outcome.status === 'refused' ? outcome.problem : undefined);
    // With the socket down, this is how the phone learns what else changed, or what stood in the way.
    if (command.childId) void dispatch(readState());
    return outcome;
  };
}
