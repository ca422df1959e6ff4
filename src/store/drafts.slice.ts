import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QueuedFile } from './outbox.slice';
import { sessionEnded } from './session.slice';

/** A clip or photo that was just made and is still in the cache folder. */
interface FreshFile {
  uri: string;
  seconds: number | null;
}

export type Attachment = FreshFile | QueuedFile;
export type Attachments = Record<'audio' | 'photo', Attachment | null>;

export interface Draft {
  values: Record<string, string>;
  attachments: Attachments;
}

const initialState: Partial<Record<string, Draft>> = {};

/** What a child has put into a form and neither sent nor given up, wherever the app takes them meanwhile. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftKept(state, { payload: { name, ...draft } }: PayloadAction<{ name: string } & Draft>) {
      state[name] = draft;
    },
    draftDropped(state, { payload }: PayloadAction<string>) {
      delete state[payload];
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { draftKept, draftDropped } = draftsSlice.actions;
