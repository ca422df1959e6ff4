import type { Request } from 'express';

import { acceptedLanguage } from '../../platform/http/accepted-language';
import { clientAddress } from '../../platform/http/client-address';
import { bytesOf } from '../../platform/http/read-body';
import { Refusal } from '../../platform/refusal';
import type { SessionService } from '../sessions/session.service';

import { NativeWebhook } from './native-webhook';
import type { Guards, SignedIn } from './route';
import { bearerToken, Shares } from './shares';

export interface PartnerSecrets {
  bank: string;
  issuer: string;
}

function signedWith(secret: string): Guards['bank' | 'issuer'] {
  const webhook = new NativeWebhook(secret);
  return async (request) => {
    const bytes = bytesOf(request);
    try {
      webhook.verify(bytes, request.headers as Record<string, string>, { jsonParse: false });
    } catch (error) {
      throw new Refusal('unauthenticated', `The signature was refused: ${(error as Error).message}`);
    }
    return {};
  };
}

export function createGuards(sessions: SessionService, secrets: PartnerSecrets): Guards {
  async function family(request: Request): Promise<SignedIn> {
    const caller = await sessions.authenticate(bearerToken(request));
    return { caller, confirm: () => sessions.confirm(caller, request.get('X-Confirmation')) };
  }

  async function guardian(request: Request): Promise<SignedIn> {
    const signedIn = await family(request);
    if (signedIn.caller.childId !== null) throw new Refusal('forbidden');
    return signedIn;
  }

  return {
    shares: new Shares(),
    anyone: (request) =>
      Promise.resolve({
        visitor: {
          address: clientAddress(request),
          language: acceptedLanguage(request),
        },
      }),
    family,
    guardian,
    async confirmedGuardian(request) {
      const signedIn = await guardian(request);
      await signedIn.confirm();
      return signedIn;
    },
    async child(request) {
      const { caller, confirm } = await family(request);
      const { guardianId, childId } = caller;
      if (childId === null) throw new Refusal('forbidden');
      return { caller: { guardianId, childId }, confirm };
    },
    bank: signedWith(secrets.bank),
    issuer: signedWith(secrets.issuer),
  };
}
