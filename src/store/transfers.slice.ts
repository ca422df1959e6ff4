import { transferOrderInput, transferSchema, type TransferOrder } from '@pataca/domain';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { refusalCodeSchema } from '@/api/problem';

import { childForgotten } from './family.slice';
import { sessionEnded } from './session.slice';

const keptTransferSchema = z.object({
  order: transferOrderInput,
  /** The server's record of it, once that has come. */
  outcome: transferSchema.nullable(),
  refusal: refusalCodeSchema.nullable().default(null),
  /** Its end has been on screen. */
  seen: z.boolean().default(false),
});
export const trackedTransfersSchema = z
  .array(keptTransferSchema)
  .transform((transfers) => transfers.filter(({ seen }) => !seen));

/** A transfer from Confirm until the guardian has seen how it ended. */
export type TrackedTransfer = z.infer<typeof keptTransferSchema> & {
  /** What the app is doing about it. Nothing after a restart. */
  work?: 'sending' | 'checking' | 'discarding';
};

const initialState: TrackedTransfer[] = [];

export const transfersSlice = createSlice({
  name: 'transfers',
  initialState,
  reducers: {
    transferOrdered(state, { payload }: PayloadAction<TransferOrder>) {
      state.push({ order: payload, outcome: null, refusal: null, seen: false, work: 'sending' });
    },
    transferMarked(
      state,
      { payload: { id, ...marks } }: PayloadAction<{ id: string } & Partial<TrackedTransfer>>,
    ) {
      // A status that only a newer server knows is neither a success nor a failure.
      if (marks.outcome?.status === 'unknown') return state;
      return state.map((tracked) => (tracked.order.id === id ? { ...tracked, ...marks } : tracked));
    },
    /** One that was only ever behind the lock stays, for Home to tell of. */
    receiptClosed: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ order, seen }) => order.id !== payload || !seen),
    transferDismissed: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ order }) => order.id !== payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(childForgotten, (state, { payload }) =>
        state.filter(({ order }) => order.childId !== payload),
      ),
  selectors: {
    selectTrackedTransfers: (state) => state,
    selectTransferWith: (state, childId: string) => state.find(({ order }) => order.childId === childId),
    selectTrackedTransfer: (state, id: string) => state.find(({ order }) => order.id === id),
  },
});

export const { transferOrdered, transferMarked, receiptClosed, transferDismissed } = transfersSlice.actions;
export const { selectTrackedTransfers, selectTrackedTransfer, selectTransferWith } = transfersSlice.selectors;

/** Those that may or may not have moved money. */
export const selectUnsettledTransfers = createSelector(selectTrackedTransfers, (transfers) =>
  transfers.filter(({ outcome, refusal }) => !outcome && !refusal),
);
