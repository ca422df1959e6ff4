import { transferOrderInput, transferSchema, type Transfer, type TransferOrder } from '@pataca/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { sessionEnded } from './session.slice';

/** A transfer from Confirm until the guardian has seen how it ended. `outcome` is null while it is pending. */
const trackedTransferSchema = z.object({ order: transferOrderInput, outcome: transferSchema.nullable() });
type TrackedTransfer = z.infer<typeof trackedTransferSchema>;
export const trackedTransfersSchema = z.array(trackedTransferSchema);

const initialState: TrackedTransfer[] = [];

export const transfersSlice = createSlice({
  name: 'transfers',
  initialState,
  reducers: {
    transferOrdered(state, { payload }: PayloadAction<TransferOrder>) {
      if (!state.some(({ order }) => order.id === payload.id)) state.push({ order: payload, outcome: null });
    },
    transferSettled: (state, { payload }: PayloadAction<Transfer>) =>
      state.map((tracked) => (tracked.order.id === payload.id ? { ...tracked, outcome: payload } : tracked)),
    transferDismissed: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ order }) => order.id !== payload),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: { selectTrackedTransfers: (state) => state },
});

export const { transferOrdered, transferSettled, transferDismissed } = transfersSlice.actions;
export const { selectTrackedTransfers } = transfersSlice.selectors;
