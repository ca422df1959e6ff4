import type { UnknownAction } from '@reduxjs/toolkit';

import { CallFailure, isFinalRefusal, mayHaveArrived, type ProblemCode } from '@/api/problem';
import { catchUp } from '@/features/sync/catch-up';
import { synced } from '@/store/connection.slice';
import { selectChild } from '@/store/family.selectors';
import type { Thunk } from '@/store/phone-store';

import type { Command, Outcome } from './command';

/** After this long nothing more is sent, since the user may no longer want it. */
const REPEAT_FOR_MS = 60_000;
const FIRST_PAUSE_MS = 250;
const LONGEST_PAUSE_MS = 4_000;

interface Settling {
  pinHash?: string;
  /** An earlier call for the same result got no verdict, so this one's refusal would not be the whole truth. */
  inDoubt?: boolean;
  /** Once this is false the call is not repeated. */
  isWanted: () => boolean;
  /** Whether the phone's state shows the call's result. */
  isShown: () => boolean;
  /** A try ended with no verdict. */
  onDoubt: () => void;
}

/** Says whether the phone is now level with the server. Before a sign-in there is nothing to read. */
export function readState(): Thunk<Promise<boolean>> {
  return async (dispatch, getState) => getState().session.role === null || dispatch(catchUp());
}

function pause(delayMs: number, endsIt: (action: UnknownAction) => boolean): Thunk {
  return (_dispatch, _getState, { listeners }) =>
    new Promise((resolve) => {
      const timer = setTimeout(wake, delayMs);
      const stop = listeners.startListening({ predicate: endsIt, effect: wake });
      function wake(): void {
        clearTimeout(timer);
        stop();
        resolve();
      }
    });
}

/** Repeats the call until the server gives a verdict, the state shows the result, or time is up. */
export function settleCall<Reply>(
  call: Pick<Command<Reply>, 'childId' | 'send' | 'doneIfRepeatGets' | 'askAgainIfStale'>,
  { pinHash = '', inDoubt = false, isWanted, isShown, onDoubt }: Settling,
): Thunk<Promise<Outcome<Reply>>> {
  return async (dispatch, getState, { api }) => {
    const currentRules = (): number | undefined => selectChild(getState(), call.childId)?.rulesRevision;
    // A result that was there beforehand proves nothing: an earlier, opposite call may still be on its way.
    const shownBefore = isShown();
    const hasAppeared = (): boolean => !shownBefore && isShown();
    const startedAt = Date.now();
    const timeLeft = (): number => REPEAT_FOR_MS - Math.abs(Date.now() - startedAt);
    let rulesRevision = currentRules();
    let pauses = 0;

    /** Null when the failure settles nothing. */
    async function judge(problem: ProblemCode): Promise<Outcome<Reply> | null> {
      if (mayHaveArrived(problem) || (inDoubt && problem === 'rate_limited')) return null;
      if (inDoubt && problem === call.doneIfRepeatGets) return { status: 'done' };
      if (inDoubt && !isFinalRefusal(problem)) return { status: 'unknown' };
      if (inDoubt || problem === 'stale') {
        // What stands in this try's way may be an earlier try's success.
        const holdsNewerRules = problem === 'stale' && rulesRevision !== currentRules();
        if (!holdsNewerRules && !(await dispatch(readState()))) return null;
        if (isShown()) return { status: 'done' };
      }
      return { status: 'refused', problem };
    }

    /** Hearing from the server ends the wait, unless the server itself asked for it. */
    function waitAfter({ retryAfterSeconds = 0 }: CallFailure): Promise<void> {
      const backoffMs = Math.min(FIRST_PAUSE_MS * 2 ** pauses++, LONGEST_PAUSE_MS);
      const delayMs = Math.min(Math.max(backoffMs, retryAfterSeconds * 1000), timeLeft());
      return dispatch(
        pause(
          Math.max(0, delayMs),
          (action) => (synced.match(action) && !retryAfterSeconds) || !isWanted() || hasAppeared(),
        ),
      );
    }

    while (isWanted() && timeLeft() > 0 && !hasAppeared()) {
      try {
        return { status: 'done', reply: await call.send(api, { pinHash, rulesRevision }) };
      } catch (failure) {
        if (!(failure instanceof CallFailure)) throw failure;
        const outcome = await judge(failure.code);
        const goesAgain =
          failure.code === 'stale' && !call.askAgainIfStale && rulesRevision !== currentRules();
        if (outcome?.status === 'refused' && goesAgain) rulesRevision = currentRules();
        else if (outcome) return outcome;
        else if (isWanted() && !hasAppeared()) {
          inDoubt = true;
          onDoubt();
          await waitAfter(failure);
        }
      }
    }
    return { status: hasAppeared() ? 'done' : 'unknown' };
  };
}
