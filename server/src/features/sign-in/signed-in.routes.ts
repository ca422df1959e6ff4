import { languageInput, logoutInput, pinInput, pushTokenInput } from '@pataca/domain';

import { route, type Route } from '../../core/callers/route';
import type { Core } from '../../core/core';
import { Refusal } from '../../platform/refusal';

/** The calls that are about the caller and their own sign-in. */
export function signedInRoutes({ accounts, sessionService, ledger }: Core): Route[] {
  return [
    route('get', '/me', 'family', ({ caller }) => accounts.me(caller)),
    route('put', '/me/language', 'guardian', ({ caller, body }) => {
      const { language } = body(languageInput);
      return ledger.book(
        (booking) => ({ account: booking.guardian(caller.guardianId) }),
        ({ account }) => {
          if (account.guardian.language !== language) account.change({ language });
        },
      );
    }),
    route('put', '/auth/pin', 'family', async ({ caller, confirm, body }) => {
      if (caller.pinDigest !== null) await confirm();
      await sessionService.setPin(caller, body(pinInput).pinHash);
    }),
    route('put', '/push-token', 'family', async ({ caller, body }) => {
      await sessionService.setPushToken(caller, body(pushTokenInput).token);
    }),
    route('post', '/auth/logout', 'family', async ({ caller, body }) => {
      if (!body(logoutInput).everywhere) return sessionService.signOut(caller);
      if (caller.childId !== null) throw new Refusal('forbidden', 'A child signs out only its own device');
      return sessionService.signOutEverywhere(caller.guardianId);
    }),
  ];
}
