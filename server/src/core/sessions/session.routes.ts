import { pinInput, pushTokenInput } from '@pataca/domain';

import { route, type Route } from '../callers/route';

import type { SessionService } from './session.service';

export function sessionRoutes(sessions: SessionService): Route[] {
  return [
    route('put', '/auth/pin', 'family', async ({ caller, confirm, body }) => {
      if (caller.pinDigest !== null) await confirm();
      await sessions.setPin(caller, body(pinInput).pinHash);
    }),
    route('put', '/push-token', 'family', async ({ caller, body }) => {
      await sessions.setPushToken(caller, body(pushTokenInput).token);
    }),
  ];
}
