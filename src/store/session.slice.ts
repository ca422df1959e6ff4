import { ROLES, type Role } from '@pataca/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** Why a sign-in ended, when whoever finds the phone signed out would wonder. */
export const farewellSchema = z.object({
  role: z.enum(ROLES),
  cause: z.enum(['elsewhere', 'everywhere', 'cutShort', 'wrongPins', 'noPin']),
});
export type Farewell = z.infer<typeof farewellSchema> & {
  /** Whose it was, on a shared device. It is never stored. */
  name?: string;
};

/** What this phone knows of a sign-in code. The server says less, so as not to reveal who is a customer. */
export interface MailedCode {
  email: string;
  /** Epoch milliseconds. */
  askedAt: number;
  /** `unconfirmed` when asking got no reply, and `earlier` for a code that the guardian already had. */
  mailing: 'sent' | 'unconfirmed' | 'earlier';
  wrongTries: number;
  /** A try that got no reply, and may have used the code up. */
  unanswered?: string;
  /** Why no retyping can help. */
  spentBy?: 'tries' | 'time' | 'lostReply';
}

/** Someone has left their own seat in order to add a person, perhaps with the code for it. */
export interface Adding {
  pairingCode?: string;
}

interface SignInState {
  /** Null when nobody is signed in. */
  role: Role | null;
  hasPin: boolean;
  usesBiometrics: boolean;
  locked: boolean;
  /** The child that the guardian's Statement tab shows, and that Send starts with. */
  chosenChildId?: string;
  farewell?: Farewell | null;
  mailedCode?: MailedCode;
  adding?: Adding;
}

const SIGNED_OUT: SignInState = { role: null, hasPin: false, usesBiometrics: false, locked: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: SIGNED_OUT,
  reducers: {
    sessionChanged: (state, { payload }: PayloadAction<Partial<SignInState>>) => ({ ...state, ...payload }),
    sessionEnded: () => SIGNED_OUT,
  },
  selectors: {
    selectSession: (state) => state,
    selectIsGuardian: ({ role }) => role === 'guardian',
    selectIsUnlocked: ({ hasPin, locked }) => hasPin && !locked,
  },
});

export const { sessionChanged, sessionEnded } = sessionSlice.actions;
export const { selectSession, selectIsGuardian, selectIsUnlocked } = sessionSlice.selectors;
