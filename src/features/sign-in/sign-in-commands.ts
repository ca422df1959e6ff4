import type { Command } from '@/features/commands/command';
import { ALL_SIGN_INS, wipePhone } from '@/features/session/session.service';

export const setPassword = (password: string): Command => ({
  subject: 'password',
  label: (t) => t.settings.savePassword,
  send: (api, { pinHash }) => api.setPassword(password, pinHash),
});

export const signOutEverywhere: Command = {
  subject: ALL_SIGN_INS,
  label: (t) => t.settings.signOutEverywhere,
  send: (api) => api.logout(true),
  apply: wipePhone,
  // Once it is done this phone can read nothing, so any state at all shows that it is not.
  removes: {},
};
