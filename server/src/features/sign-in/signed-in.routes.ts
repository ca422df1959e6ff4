import { languageInput, logoutInput, pinInput, pushTokenInput } from '@pataca/domain';

import { route, type Route } from '../../core/callers/route';
import type { Core } from '../../core/core';
import { Refusal } from '../../platform/refusal';

import { endOtherSignIns, endSignIn, listSignIns } from './own-sign-ins';

export interface ContactNeeds {
  /** How a family reaches the bank, in the words that the app shows. */
  bankContact?: string;
}

/** The calls that are about the caller and their own sign-in. */
export function signedInRoutes(core: Core & ContactNeeds): Route[] {
  const { accounts, sessionService, ledger, bankContact = null } = core;
  return [
    route('get', '/me', 'family', async ({ caller }) => ({ ...(await accounts.me(caller)), bankContact })),
    route('get', '/auth/sign-ins', 'guardian', async ({ caller }) => ({
      signIns: await listSignIns(core, caller),
    })),
    route('delete', '/auth/other-sign-ins', 'confirmedGuardian', ({ caller }) =>
      endOtherSignIns(core, caller),
    ),
    route('delete', '/auth/sign-ins/:id', 'confirmedGuardian', ({ caller, pathId }) =>
      endSignIn(core, caller, pathId()),
    ),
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
