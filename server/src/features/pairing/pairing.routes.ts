import { childQuery, logoutInput, pairCheckInput, pairInput } from '@pataca/domain';

import { route, type Route } from '../../core/callers/route';
import type { SessionService } from '../../core/sessions/session.service';
import { Refusal } from '../../platform/refusal';

import type { PairingService } from './pairing.service';

export function pairingRoutes(pairing: PairingService, sessions: SessionService): Route[] {
  return [
    route('post', '/children/:id/pairing-code', 'guardian', async ({ caller, pathId }) => ({
      pairingCode: await pairing.regenerate(caller, pathId()),
    })),
    route('post', '/pair/check', 'anyone', async ({ body, visitor }) => {
      await pairing.check(body(pairCheckInput), visitor.address);
    }),
    route('post', '/pair', 'anyone', ({ body, visitor }) => pairing.pair(body(pairInput), visitor.address)),
    route('get', '/devices', 'guardian', async ({ caller, query }) => ({
      devices: await pairing.devices(caller, query(childQuery).childId),
    })),
    route('delete', '/devices/:id', 'guardian', ({ caller, pathId }) => pairing.unpair(caller, pathId())),
    route('post', '/auth/logout', 'family', async ({ caller, body }) => {
      const everywhere = body(logoutInput).everywhere === true;
      if (caller.childId === null) return sessions.signOut(caller, everywhere);
      if (everywhere) throw new Refusal('forbidden', 'A child signs out only its own device');
      return pairing.unpair(caller, caller.id);
    }),
  ];
}
