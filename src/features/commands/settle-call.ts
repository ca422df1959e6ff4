import { isFinalRefusal, mayHaveArrived, problemOf, type ProblemCode } from '@/api/problem';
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

/** Ends early when the server is heard from, or there is nothing left to wait for. */
function pause(delayMs: number, isOver: () => boolean): Thunk {
  return (_dispatch, _getState, { listeners }) =>
    new Promise((resolve) => {
      const timer = setTimeout(wake, delayMs);
      const stop = listeners.startListening({
        predicate: (action) => synced.match(action) || isOver(),
        effect: wake,
      });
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
  { pinHash = '', isWanted, isShown, onDoubt }: Settling,
): Thunk<Promise<Outcome<Reply>>> {
  return async (dispatch, getState, { api }) => {
    const currentRules = (): number | undefined => selectChild(getState(), call.childId)?.rulesRevision;
    // A result that was there beforehand proves nothing: an earlier, opposite call may still be on its way.
    const shownBefore = isShown();
    const hasAppeared = (): boolean => !shownBefore && isShown();
    const deadline = Date.now() + REPEAT_FOR_MS;
    let rulesRevision = currentRules();
    let inDoubt = false;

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

    for (let pauses = 0; isWanted() && Date.now() < deadline;) {
      let outcome: Outcome<Reply> | null;
      try {
        return { status: 'done', reply: await call.send(api, { pinHash, rulesRevision }) };
      } catch (error) {
        if (problemOf(error) === 'on_phone') throw error;
        outcome = await judge(problemOf(error));
      }
      const isStale = outcome?.status === 'refused' && outcome.problem === 'stale';
      if (isStale && !call.askAgainIfStale && rulesRevision !== currentRules()) {
        rulesRevision = currentRules();
        continue;
      }
      if (outcome) return outcome;
      if (!isWanted()) break;

      inDoubt = true;
      onDoubt();
      await dispatch(
        pause(Math.min(FIRST_PAUSE_MS * 2 ** pauses++, LONGEST_PAUSE_MS), () => !isWanted() || hasAppeared()),
      );
      if (hasAppeared()) return { status: 'done' };
    }
    return { status: 'unknown' };
  };
}
