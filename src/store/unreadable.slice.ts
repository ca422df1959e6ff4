import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

/** What the user made, and the server cannot give back. */
export const OWN_PARTS = ['queue', 'transfers', 'commands'] as const;
export const unreadableSchema = z.array(z.enum(OWN_PARTS));

const initialState: z.infer<typeof unreadableSchema> = [];

/** The user's own stored parts that could not be read, until the user has been told. */
export const unreadableSlice = createSlice({
  name: 'unreadable',
  initialState,
  reducers: { unreadableTold: () => initialState },
});

export const { unreadableTold } = unreadableSlice.actions;
