import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from './session.slice';

interface ConnectionState {
  reachable: boolean;
  /** When the phone was last known to hold all that the server does, in epoch milliseconds. */
  syncedAt: number | null;
}

const initialState: ConnectionState = { reachable: true, syncedAt: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    reachabilityLearnt(state, { payload }: PayloadAction<boolean>) {
      state.reachable = payload;
    },
    synced(state, { payload }: PayloadAction<number>) {
      state.syncedAt = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: { selectReachable: ({ reachable }) => reachable },
});

export const { reachabilityLearnt, synced } = connectionSlice.actions;
export const { selectReachable } = connectionSlice.selectors;
