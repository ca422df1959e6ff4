import {
  STATEMENT_FILTERS,
  type Changes,
  type Child,
  type Entry,
  type MoneyRequest,
  type StatementFilter,
  type StatementPage,
} from '@pataca/domain';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { APP_VERSION } from '@/constants/app-version';

import { absorb, NO_FAMILY, type Arrival, type Feed } from './family-state';
import { sessionEnded } from './session.slice';

export function isUnseenAnswer({ status, revision }: MoneyRequest, feed: Feed | undefined): boolean {
  const unseen =
    feed !== undefined && revision > feed.answersSeen && !feed.laterAnswersSeen?.includes(revision);
  return unseen && (status === 'approved' || status === 'declined');
}

export const familySlice = createSlice({
  name: 'family',
  initialState: NO_FAMILY,
  reducers: {
    /** Any reply's content. It never moves a cursor. */
    received: (state, { payload }: PayloadAction<Arrival>) => absorb(state, payload),

    familyListed(state, { payload }: PayloadAction<Arrival & { bankContact?: string | null }>) {
      absorb(state, payload);
      // A cache that was lost may have held a child who is no longer listed.
      if (!state.known && payload.guardian) state.erasures += 1;
      state.known = true;
      state.bankContact = payload.bankContact ?? null;
    },

    childForgotten(state, { payload: id }: PayloadAction<string>) {
      state.gone = [...new Set([...state.gone, id])];
      if (!state.children.some((child) => child.id === id)) return;
      state.children = state.children.filter((child) => child.id !== id);
      state.requests = state.requests.filter(({ childId }) => childId !== id);
      delete state.entries[id];
      delete state.feeds[id];
      state.untoldLoss = true;
      state.erasures += 1;
    },

    childReturned(state, { payload }: PayloadAction<string>) {
      state.gone = state.gone.filter((id) => id !== payload);
      state.untoldLoss = false;
    },

    lossTold(state) {
      state.untoldLoss = false;
    },

    /** Begins at the newest page. What was held from before goes, since any of it may have changed unseen. */
    feedStarted(
      state,
      { payload }: PayloadAction<{ child: Child; page: StatementPage; requests: MoneyRequest[] }>,
    ) {
      const { child, page, requests } = payload;
      const held = original(state) ?? state;
      if (held.gone.includes(child.id)) return;
      const stays = ({ childId, revision }: Entry | MoneyRequest): boolean =>
        childId !== child.id || revision > page.revision;
      absorb(
        state,
        { entries: page.entries, requests },
        {
          ...held,
          children: held.children.map((one) =>
            one.id === child.id && one.revision <= child.revision ? child : one,
          ),
          entries: { [child.id]: held.entries[child.id]?.filter(stays) ?? [] },
          requests: held.requests.filter(stays),
        },
      );
      const oldest = page.nextBefore ?? 0;
      state.feeds[child.id] = {
        answersSeen: page.revision,
        ...held.feeds[child.id],
        startedAt: page.revision,
        appVersion: APP_VERSION,
        cursor: page.revision,
        completeFrom: { all: oldest, in: oldest, out: oldest },
      };
    },

    olderPageReceived(
      state,
      {
        payload,
      }: PayloadAction<{ childId: string; filter: StatementFilter; before: number; page: StatementPage }>,
    ) {
      const { childId, filter, before, page } = payload;
      const feed = state.feeds[childId];
      // A page asked for before the feed started afresh may be stale, or no longer join on.
      if (!feed || page.revision < feed.startedAt || before < feed.completeFrom[filter]) return;
      absorb(state, { entries: page.entries });
      for (const covered of filter === 'all' ? STATEMENT_FILTERS : [filter])
        feed.completeFrom[covered] = Math.min(feed.completeFrom[covered], page.nextBefore ?? 0);
    },

    answerSeen(state, { payload: { childId, revision } }: PayloadAction<MoneyRequest>) {
      const feed = state.feeds[childId];
      if (!feed) return;
      feed.laterAnswersSeen = [...(feed.laterAnswersSeen ?? []), revision];
      const unseen = state.requests.filter((each) => each.childId === childId && isUnseenAnswer(each, feed));
      const allSeenUpTo = Math.min(feed.cursor, ...unseen.map((each) => each.revision - 1));
      feed.answersSeen = Math.max(feed.answersSeen, allSeenUpTo);
      feed.laterAnswersSeen = feed.laterAnswersSeen.filter((seen) => seen > feed.answersSeen);
    },

    changesReceived(state, { payload }: PayloadAction<Changes>) {
      const { childId, since, until, child, entries, requests } = payload;
      absorb(state, { children: [child], entries, requests });
      const feed = state.feeds[childId];
      if (feed && since <= feed.cursor) feed.cursor = Math.max(feed.cursor, until);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => NO_FAMILY),
});

export const {
  received,
  familyListed,
  childForgotten,
  childReturned,
  lossTold,
  feedStarted,
  olderPageReceived,
  answerSeen,
  changesReceived,
} = familySlice.actions;
