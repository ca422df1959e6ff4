import {
  childSchema,
  entrySchema,
  guardianSchema,
  moneyRequestSchema,
  STATEMENT_FILTERS,
  type Changes,
  type Child,
  type Entry,
  type Guardian,
  type MoneyRequest,
  type StatementFilter,
  type StatementPage,
} from '@pataca/domain';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { APP_VERSION } from '@/constants/app-version';

import { sessionEnded } from './session.slice';

/** How much of one child's history the phone holds. */
const feedSchema = z.object({
  /** The revision at which the phone began to follow changes. */
  startedAt: z.int(),
  /** Of the app that began to. */
  appVersion: z.string().nullable(),
  /** Every change up to this revision has been applied. */
  cursor: z.int(),
  /** The child has seen the answers to requests up to this revision. */
  answersSeen: z.int(),
  /** The revisions of later answers that they have seen too. */
  laterAnswersSeen: z.array(z.int()).optional(),
  /** For each filter, the sequence from which no entry is missing. 0 once the first entry is held. */
  completeFrom: z.record(z.enum(STATEMENT_FILTERS), z.int()),
});
export type Feed = z.infer<typeof feedSchema>;

export const familySchema = z.object({
  /** False until the list of children has come once. */
  known: z.boolean(),
  guardian: guardianSchema.nullable(),
  children: z.array(childSchema),
  feeds: z.record(z.string(), feedSchema),
  /** By child, newest first. */
  entries: z.record(z.string(), z.array(entrySchema)),
  /** Newest first. */
  requests: z.array(moneyRequestSchema),
});
export type FamilyState = z.infer<typeof familySchema>;

const initialState: FamilyState = {
  known: false,
  guardian: null,
  children: [],
  feeds: {},
  entries: {},
  requests: [],
};

/** Never replaces a newer revision with an older one, so the order of arrival doesn't matter. */
function merged<Thing extends { id: string; revision: number }>(
  held: Thing[],
  arrived: Thing[],
  order?: (one: Thing, other: Thing) => number,
): Thing[] {
  const byId = new Map(held.map((thing) => [thing.id, thing]));
  const isNewer = ({ id, revision }: Thing): boolean => revision > (byId.get(id)?.revision ?? -1);
  if (!arrived.some(isNewer)) return held;
  for (const thing of arrived) if (isNewer(thing)) byId.set(thing.id, thing);
  const things = [...byId.values()];
  return order ? things.sort(order) : things;
}

interface Arrival {
  guardian?: Guardian;
  children?: Child[];
  /** All of one child. */
  entries?: Entry[];
  requests?: MoneyRequest[];
}

/** `held` is not the draft, since reading through that would wrap every held entry in a proxy. */
function absorb(
  state: FamilyState,
  { guardian, children = [], entries = [], requests = [] }: Arrival,
  held: FamilyState = original(state) ?? state,
): void {
  if (guardian && guardian.revision > (held.guardian?.revision ?? -1)) state.guardian = guardian;
  state.children = merged(held.children, children);
  state.requests = merged(
    held.requests,
    requests,
    (one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt),
  );
  const childId = entries[0]?.childId;
  if (childId)
    state.entries[childId] = merged(
      held.entries[childId] ?? [],
      entries,
      (one, other) => other.sequence - one.sequence,
    );
}

export function isUnseenAnswer({ status, revision }: MoneyRequest, feed: Feed | undefined): boolean {
  const unseen =
    feed !== undefined && revision > feed.answersSeen && !feed.laterAnswersSeen?.includes(revision);
  return unseen && (status === 'approved' || status === 'declined');
}

export const familySlice = createSlice({
  name: 'family',
  initialState,
  reducers: {
    /** Any reply's content. It never moves a cursor. */
    received: (state, { payload }: PayloadAction<Arrival>) => absorb(state, payload),

    familyListed(state, { payload }: PayloadAction<Arrival>) {
      absorb(state, payload);
      state.known = true;
    },

    /** Begins at the newest page. What was held from before goes, since any of it may have changed unseen. */
    feedStarted(
      state,
      { payload }: PayloadAction<{ child: Child; page: StatementPage; requests: MoneyRequest[] }>,
    ) {
      const { child, page, requests } = payload;
      const held = original(state) ?? state;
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
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { received, familyListed, feedStarted, olderPageReceived, answerSeen, changesReceived } =
  familySlice.actions;
