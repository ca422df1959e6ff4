import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { refusalCodeSchema } from '@/api/problem';

const queuedFileSchema = z.object({
  uploadId: z.string(),
  /** Null for a file that the server already has. */
  keptName: z.string().nullable(),
  seconds: z.number().nullable(),
});
export type QueuedFile = z.infer<typeof queuedFileSchema>;

const queuedMessageSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('request'), amountCents: z.int(), reason: z.string() }),
  z.object({ kind: z.literal('explanation'), entryId: z.string(), text: z.string().nullable() }),
]);
export type QueuedMessage = z.infer<typeof queuedMessageSchema>;

const queuedItemSchema = z.object({
  id: z.string(),
  childId: z.string(),
  createdAt: z.iso.datetime(),
  message: queuedMessageSchema,
  audio: queuedFileSchema.nullable(),
  photo: queuedFileSchema.nullable(),
  /** Set before the first try to post it. From then on the server may have it. */
  posted: z.boolean(),
  cancelled: z.boolean(),
  refusal: refusalCodeSchema.nullable(),
});
export type QueuedItem = z.infer<typeof queuedItemSchema>;
export const queueSchema = z.array(queuedItemSchema);

interface OutboxState {
  /** Oldest first. */
  items: QueuedItem[];
  sending: boolean;
}

const initialState: OutboxState = { items: [], sending: false };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemQueued(state, { payload }: PayloadAction<QueuedItem>) {
      state.items.push(payload);
    },
    itemMarked(
      state,
      {
        payload,
      }: PayloadAction<{ id: string } & Partial<Pick<QueuedItem, 'posted' | 'cancelled' | 'refusal'>>>,
    ) {
      state.items = state.items.map((item) => (item.id === payload.id ? { ...item, ...payload } : item));
    },
    itemRemoved(state, { payload }: PayloadAction<string>) {
      state.items = state.items.filter(({ id }) => id !== payload);
    },
    sendingChanged(state, { payload }: PayloadAction<boolean>) {
      state.sending = payload;
    },
  },
  selectors: {
    selectQueue: ({ items }) => items,
    selectQueuedItem: ({ items }, id: string) => items.find((item) => item.id === id),
  },
});

export const { itemQueued, itemMarked, itemRemoved, sendingChanged } = outboxSlice.actions;
export const { selectQueue, selectQueuedItem } = outboxSlice.selectors;
