import { logoutInput, pinInput, pushTokenInput } from '@pataca/domain';

import { route, type Route } from '../../http/route';

import type { SessionService } from './session.service';

export function sessionRoutes(sessions: SessionService): Route[] {
  return [
    route('put', '/auth/pin', 'family', async ({ caller, confirm, body }) => {
      if (caller.pinDigest !== null) await confirm();
      await sessions.setPin(caller, body(pinInput).pinHash);
    }),
    route('post', '/auth/logout', 'guardian', async ({ caller, body }) => {
      await sessions.signOut(caller, body(logoutInput).everywhere === true);
    }),
    route('put', '/push-token', 'family', async ({ caller, body }) => {
      await sessions.setPushToken(caller, body(pushTokenInput).token);
    }),
  ];
}
