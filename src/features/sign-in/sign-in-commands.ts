import type { Command } from '@/features/commands/command';
import { ALL_SIGN_INS, signOut } from '@/features/session/session.service';

export const setPassword = (password: string): Command => ({
  subject: 'password',
  label: (t) => t.settings.savePassword,
  send: (api, { pinHash }) => api.setPassword(password, pinHash),
});

/** This phone goes last, so that it can still learn whether the others went. */
export const signOutEverywhere = (): Command => ({
  subject: ALL_SIGN_INS,
  label: (t) => t.settings.signOutEverywhere,
  send: (api, { pinHash }) => api.endOtherSignIns(pinHash),
  apply: () => signOut('everywhere'),
  lookFor: { what: 'noOtherSignIn' },
});
