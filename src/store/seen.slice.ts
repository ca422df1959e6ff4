import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { sessionEnded } from './session.slice';

/** Far more than can still be news. */
const MOST_KEPT = 1000;

export const seenSchema = z.array(z.string());
const initialState: z.infer<typeof seenSchema> = [];

/** The keys of the news that this person has looked at on this phone, oldest first. */
export const seenSlice = createSlice({
  name: 'seen',
  initialState,
  reducers: {
    newsSeen: (seen, { payload }: PayloadAction<string[]>) =>
      [...new Set([...seen, ...payload])].slice(-MOST_KEPT),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: { selectIsSeen: (seen, key: string) => seen.includes(key) },
});

export const { newsSeen } = seenSlice.actions;
export const { selectIsSeen } = seenSlice.selectors;
