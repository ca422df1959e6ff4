import type { SignIn } from '@pataca/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from './session.slice';

interface SignInsState {
  list: SignIn[];
  /** The guardian's `lastSignInAt` when the list was asked for. */
  asOf: string | null;
}

const initialState: SignInsState = { list: [], asOf: null };

export const signInsSlice = createSlice({
  name: 'signIns',
  initialState,
  reducers: {
    signInsListed: (_state, { payload }: PayloadAction<SignInsState>) => payload,
    signInEnded(state, { payload }: PayloadAction<string>) {
      state.list = state.list.filter(({ id }) => id !== payload);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { signInsListed, signInEnded } = signInsSlice.actions;
