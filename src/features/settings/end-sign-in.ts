import type { SignIn } from '@pataca/domain';

import { CallFailure } from '@/api/problem';
import type { Command } from '@/features/commands/command';
import { signInEnded } from '@/store/sign-ins.slice';

export const endSignIn = ({ id, deviceLabel }: SignIn): Command => ({
  subject: `sign-in:${id}`,
  label: (t) => t.myPhones.order(deviceLabel ?? t.myPhones.unnamed),
  // One that is not found has ended in some other way.
  send: (api, { pinHash }) =>
    api.endSignIn(id, pinHash).catch((error: unknown) => {
      if (error instanceof CallFailure && error.code === 'not_found') return null;
      throw error;
    }),
  apply: () => (dispatch) => dispatch(signInEnded(id)),
  lookFor: { what: 'noSignIn', id },
});
