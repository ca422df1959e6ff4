import { ROLES, type Role } from '@pataca/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** Why a sign-in ended, when whoever finds the phone signed out would wonder. */
export const farewellSchema = z.object({
  role: z.enum(ROLES),
  cause: z.enum(['elsewhere', 'everywhere', 'wrongPins', 'noPin']),
});
export type Farewell = z.infer<typeof farewellSchema>;

interface SignInState {
  /** Null when nobody is signed in. */
  role: Role | null;
  hasPin: boolean;
  usesBiometrics: boolean;
  locked: boolean;
  /** The child that the guardian's Statement tab shows, and that Send starts with. */
  chosenChildId?: string;
  /** The server has been asked to end all of the guardian's sign-ins, so the end of this one is its answer. */
  leavingEverywhere?: boolean;
  farewell?: Farewell | null;
}

const SIGNED_OUT: SignInState = { role: null, hasPin: false, usesBiometrics: false, locked: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT,
  reducers: {
    sessionChanged: (state, { payload }: PayloadAction<Partial<SignInState>>) => ({ ...state, ...payload }),
    sessionEnded: () => SIGNED_OUT,
  },
  selectors: { selectSession: (state) => state, selectIsGuardian: ({ role }) => role === 'guardian' },
});

export const { sessionChanged, sessionEnded } = sessionSlice.actions;
export const { selectSession, selectIsGuardian } = sessionSlice.selectors;
