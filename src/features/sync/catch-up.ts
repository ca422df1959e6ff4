import { synced } from '@/store/connection.slice';
import { selectChild } from '@/store/family.selectors';
import { changesReceived, familyListed, feedOpened } from '@/store/family.slice';
import type { Thunk } from '@/store/phone-store';

const RECENT_REQUESTS = 20;

function openFeed(childId: string): Thunk {
  return async (dispatch, _getState, { api }) => {
    const page = await api.statementPage({ childId });
    // After the page, so that they are at least as new as the revision that the cursor starts at.
    const lists = await Promise.all([
      api.requests({ childId, status: 'pending' }),
      api.requests({ childId, limit: RECENT_REQUESTS }),
    ]);
    dispatch(feedOpened({ childId, page, requests: lists.flatMap(({ requests }) => requests) }));
  };
}

function catchUpChild(childId: string): Thunk {
  return async (dispatch, getState, { api }) => {
    if (!getState().family.feeds[childId]) await dispatch(openFeed(childId));
    for (;;) {
      const cursor = getState().family.feeds[childId]?.cursor;
      if (cursor === undefined || cursor >= (selectChild(getState(), childId)?.revision ?? 0)) return;
      const changes = await api.changes(childId, cursor);
      dispatch(changesReceived(changes));
      if (changes.until <= cursor) return;
    }
  };
}

/** Brings the phone level with the server, and says whether it got there. Safe to run several times at once. */
export function catchUp(): Thunk<Promise<boolean>> {
  return async (dispatch, _getState, { api }) => {
    try {
      const [me, { children }] = await Promise.all([api.me(), api.children()]);
      dispatch(familyListed({ guardian: me.role === 'guardian' ? me.guardian : undefined, children }));
      await Promise.all(children.map(({ id }) => dispatch(catchUpChild(id))));
      dispatch(synced(Date.now()));
      return true;
    } catch {
      return false;
    }
  };
}
