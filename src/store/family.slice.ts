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

import { sessionEnded } from './session.slice';

const feedSchema = z.object({
  /** Every change up to this revision has been applied. */
  cursor: z.int(),
  /** The child has seen the answers to requests up to this revision. */
  answersSeen: z.int(),
  /** For each filter, the sequence from which no entry is missing. 0 once the first entry is held. */
  wholeFrom: z.record(z.enum(STATEMENT_FILTERS), z.int()),
});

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

function absorb(state: FamilyState, { guardian, children = [], entries = [], requests = [] }: Arrival): void {
  // Reading through the draft would wrap every held entry in a proxy.
  const held = original(state) ?? state;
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

    feedOpened(
      state,
      { payload }: PayloadAction<{ childId: string; page: StatementPage; requests: MoneyRequest[] }>,
    ) {
      const { childId, page, requests } = payload;
      absorb(state, { entries: page.entries, requests });
      const oldest = page.nextBefore ?? 0;
      state.feeds[childId] ??= {
        cursor: page.revision,
        answersSeen: page.revision,
        wholeFrom: { all: oldest, in: oldest, out: oldest },
      };
    },

    olderPageReceived(
      state,
      { payload }: PayloadAction<{ childId: string; filter: StatementFilter; page: StatementPage }>,
    ) {
      const { childId, filter, page } = payload;
      absorb(state, { entries: page.entries });
      const wholeFrom = state.feeds[childId]?.wholeFrom;
      if (!wholeFrom) return;
      for (const covered of filter === 'all' ? STATEMENT_FILTERS : [filter])
        wholeFrom[covered] = Math.min(wholeFrom[covered], page.nextBefore ?? 0);
    },

    answersSeen(state) {
      for (const { childId, revision } of state.requests) {
        const feed = state.feeds[childId];
        if (feed) feed.answersSeen = Math.max(feed.answersSeen, revision);
      }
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

export const { received, familyListed, feedOpened, olderPageReceived, answersSeen, changesReceived } =
  familySlice.actions;
