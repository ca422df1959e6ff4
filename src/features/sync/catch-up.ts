import type { Child } from '@pataca/domain';
import pLimit from 'p-limit';

import { problemOf, type ProblemCode } from '@/api/problem';
import { UnreadableReply } from '@/api/read-reply';
import { APP_VERSION } from '@/constants/app-version';
import { selectReachable, synced, syncStalled } from '@/store/connection.slice';
import type { FamilyState, Feed } from '@/store/family-state';
import { selectChild } from '@/store/family.selectors';
import {
  changesReceived,
  childForgotten,
  childReturned,
  familyListed,
  feedStarted,
} from '@/store/family.slice';
import type { Thunk } from '@/store/phone-store';

const RECENT_REQUESTS = 20;
/** Each takes up to two calls, and the server bounds a caller's calls in flight. */
const CHILDREN_AT_ONCE = 2;
/** Three replies of changes. Starting afresh takes three calls too, and far fewer bytes. */
const MOST_REVISIONS_TO_REPLAY = 600;
/** With the wait for the socket before it, this is the 10 seconds after which a server counts as slow. */
const OVERDUE_MS = 8_000;

function startFeed(child: Child): Thunk {
  return async (dispatch, _getState, { api }) => {
    const childId = child.id;
    const page = await api.statementPage({ childId });
    // After the page, so that they are at least as new as the revision that the cursor starts at.
    const lists = await Promise.all([
      api.requests({ childId, status: 'pending' }),
      api.requests({ childId, limit: RECENT_REQUESTS }),
    ]);
    dispatch(feedStarted({ child, page, requests: lists.flatMap(({ requests }) => requests) }));
  };
}

/** Another version of the app kept only the fields and values that it knew. */
const isWorthFollowing = (feed: Feed | undefined, { revision }: Child): boolean =>
  feed?.appVersion === APP_VERSION && revision - feed.cursor <= MOST_REVISIONS_TO_REPLAY;

function catchUpChild(child: Child): Thunk {
  return async (dispatch, getState, { api }) => {
    if (!isWorthFollowing(getState().family.feeds[child.id], child)) await dispatch(startFeed(child));
    for (;;) {
      const cursor = getState().family.feeds[child.id]?.cursor;
      if (cursor === undefined || cursor >= (selectChild(getState(), child.id)?.revision ?? 0)) return;
      const changes = await api.changes(child.id, cursor);
      dispatch(changesReceived(changes));
      if (changes.until <= cursor) return;
    }
  };
}

/** The list speaks only of what the phone held, or had forgotten, when it was asked for. */
function keepOnlyListed(listed: Child[], whenAsked: FamilyState): Thunk<void> {
  return (dispatch, getState) => {
    const isOvertaken = getState().family.gone !== whenAsked.gone;
    for (const { id, erasedAt } of whenAsked.children)
      if (!listed.some((child) => child.id === id && child.erasedAt === erasedAt))
        dispatch(childForgotten(id));
    for (const { id } of listed)
      if (!isOvertaken && getState().family.gone.includes(id)) dispatch(childReturned(id));
  };
}

/** Gives the first problem that it met. One child's holds up no other child. */
function catchUpFamily(): Thunk<Promise<ProblemCode | undefined>> {
  return async (dispatch, getState, { api, phone }) => {
    const problems: ProblemCode[] = [];
    function note(error: unknown): void {
      problems.push(problemOf(error));
      if (problemOf(error) === 'on_phone' || error instanceof UnreadableReply) phone.reportCrash(error);
    }

    try {
      const whenAsked = getState().family;
      const [me, { children }] = await Promise.all([api.me(), api.children()]);
      dispatch(keepOnlyListed(children, whenAsked));
      const guardian = me.role === 'guardian' ? me.guardian : undefined;
      dispatch(familyListed({ guardian, children, bankContact: me.bankContact }));
      await pLimit(CHILDREN_AT_ONCE).map(children, async (child) => {
        const signedOut = !selectChild(getState(), child.id);
        if (signedOut || !selectReachable(getState())) problems.push('no_answer');
        else await dispatch(catchUpChild(child)).catch(note);
      });
    } catch (error) {
      note(error);
    }
    return problems[0];
  };
}

/** Brings the phone level with the server as it is from now on, and says whether it got there. */
export function catchUp(): Thunk<Promise<boolean>> {
  return (dispatch, _getState, { api, catchUps }) =>
    catchUps(async () => {
      // The sign-in may have ended while this waited for its turn.
      if (!api.transport.token()) return false;
      const overdue = setTimeout(() => dispatch(syncStalled('slow')), OVERDUE_MS);
      const problem = await dispatch(catchUpFamily()).finally(() => clearTimeout(overdue));
      dispatch(problem ? syncStalled(problem) : synced(Date.now()));
      return !problem;
    });
}
