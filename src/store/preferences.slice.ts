import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const preferencesSchema = z.object({ hidesBankBalance: z.boolean() });
type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = { hidesBankBalance: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferred: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({ ...state, ...payload }),
  },
  selectors: { selectHidesBankBalance: ({ hidesBankBalance }) => hidesBankBalance },
});

export const { preferred } = preferencesSlice.actions;
export const { selectHidesBankBalance } = preferencesSlice.selectors;
