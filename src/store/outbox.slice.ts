import { pictureField, REQUEST_KINDS } from '@pataca/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { refusalCodeSchema, type ProblemCode } from '@/api/problem';

export const FILE_KINDS = ['audio', 'photo'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

const queuedFileSchema = z.object({
  uploadId: z.string(),
  /** Null for a file that the server already has. */
  keptName: z.string().nullable(),
  seconds: z.number().nullable(),
});
export type QueuedFile = z.infer<typeof queuedFileSchema>;

/** A request's kind, and what that kind sends. Without it a request is for money. */
const aboutSchema = z
  .object({
    entryId: z.string(),
    cardId: z.string(),
    goalId: z.string(),
    taskId: z.string(),
    doneOn: z.string(),
  })
  .partial()
  .extend({ kind: z.enum(REQUEST_KINDS) });

const queuedMessageSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('request'),
    amountCents: z.int(),
    reason: z.string(),
    picture: pictureField,
    about: aboutSchema.optional(),
  }),
  z.object({
    kind: z.literal('explanation'),
    entryId: z.string(),
    text: z.string().nullable(),
    picture: pictureField,
  }),
  z.object({ kind: z.literal('removal'), entryId: z.string() }),
]);
export type QueuedMessage = z.infer<typeof queuedMessageSchema>;

const queuedItemSchema = z.object({
  id: z.string(),
  childId: z.string(),
  createdAt: z.iso.datetime(),
  message: queuedMessageSchema,
  audio: queuedFileSchema.nullable(),
  photo: queuedFileSchema.nullable(),
  /** The server may have it: a try to post it began, and was not refused. */
  posted: z.boolean(),
  /** The server has it. The item stands in for it until the phone has caught up. */
  accepted: z.boolean().default(false),
  /** A request that is to be cancelled on the server, if it is there. */
  cancelled: z.boolean(),
  refusal: refusalCodeSchema.nullable(),
  refusedFile: z.enum(FILE_KINDS).nullable().default(null),
});
export type QueuedItem = z.infer<typeof queuedItemSchema>;
export const queueSchema = z.array(queuedItemSchema);

type ItemMarks = Pick<QueuedItem, 'posted' | 'accepted' | 'cancelled' | 'refusal' | 'refusedFile'>;
export const UNSENT: ItemMarks = {
  posted: false,
  accepted: false,
  cancelled: false,
  refusal: null,
  refusedFile: null,
};

/** Why the last try of an item settled nothing. */
interface Setback {
  problem: ProblemCode;
  file: FileKind | null;
  /** In a row. */
  tries: number;
  /** How long the item rests before the next try. Zero once it may go. */
  restMs: number;
}

/** Each lane carries one item at a time, so that a slow upload holds up no cancellation. */
export type Lane = 'files' | 'words' | 'catchingUp';

interface OutboxState {
  /** Oldest first. */
  items: QueuedItem[];
  sending: { id: string; lane: Lane }[];
  setbacks: Partial<Record<string, Setback>>;
}

const initialState: OutboxState = { items: [], sending: [], setbacks: {} };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemQueued(state, { payload }: PayloadAction<QueuedItem>) {
      state.items.push(payload);
    },
    itemMarked(state, { payload }: PayloadAction<{ id: string } & Partial<ItemMarks>>) {
      state.items = state.items.map((item) => (item.id === payload.id ? { ...item, ...payload } : item));
    },
    itemRemoved(state, { payload }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== payload);
      delete state.setbacks[payload];
    },
    itemSetBack(state, { payload: { id, ...setback } }: PayloadAction<{ id: string } & Setback>) {
      state.setbacks[id] = setback;
    },
    /** With no id, every item's. */
    restEnded(state, { payload }: PayloadAction<string | undefined>) {
      for (const [id, setback] of Object.entries(state.setbacks))
        if (setback && id === (payload ?? id)) setback.restMs = 0;
    },
    sendingStarted(state, { payload }: PayloadAction<{ id: string; lane: Lane }>) {
      state.sending.push(payload);
    },
    sendingEnded(state, { payload }: PayloadAction<string>) {
      state.sending = state.sending.filter(({ id }) => id !== payload);
    },
  },
  selectors: {
    selectQueue: ({ items }) => items,
    selectQueuedItem: ({ items }, id: string | undefined) => items.find((item) => item.id === id),
    selectSetback: ({ setbacks }, id: string) => setbacks[id],
  },
});

export const { itemQueued, itemMarked, itemRemoved, itemSetBack, restEnded, sendingStarted, sendingEnded } =
  outboxSlice.actions;
export const { selectQueue, selectQueuedItem, selectSetback } = outboxSlice.selectors;
