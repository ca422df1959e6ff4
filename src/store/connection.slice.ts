import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ProblemCode } from '@/api/problem';

import { sessionEnded } from './session.slice';

interface ConnectionState {
  /** Whether the server works, whatever one route or one file does. */
  reachable: boolean;
  /** Why the latest catch-up has not brought the phone level. */
  stall: ProblemCode | 'slow' | null;
  /** When the phone was last known to hold all that the server does, in epoch milliseconds. */
  syncedAt: number | null;
}

const initialState: ConnectionState = { reachable: true, stall: null, syncedAt: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    reachabilityLearnt(state, { payload }: PayloadAction<boolean>) {
      state.reachable = payload;
    },
    synced(state, { payload }: PayloadAction<number>) {
      state.syncedAt = payload;
      state.stall = null;
    },
    syncStalled(state, { payload }: PayloadAction<ProblemCode | 'slow'>) {
      state.stall = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectReachable: ({ reachable }) => reachable,
    selectIsOutOfDate: ({ reachable, stall }) => !reachable || stall !== null,
  },
});

export const { reachabilityLearnt, synced, syncStalled } = connectionSlice.actions;
export const { selectReachable, selectIsOutOfDate } = connectionSlice.selectors;
