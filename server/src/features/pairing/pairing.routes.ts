import { childQuery, pairCheckInput, pairInput } from '@pataca/domain';

import { route, type Route } from '../../http/route';

import type { PairingService } from './pairing.service';

export function pairingRoutes(pairing: PairingService): Route[] {
  return [
    route('post', '/children/:id/pairing-code', 'guardian', async ({ caller, pathId }) => ({
      pairingCode: await pairing.regenerate(caller, pathId()),
    })),
    route('post', '/pair/check', 'anyone', async ({ body, visitor }) => {
      await pairing.check(body(pairCheckInput).code, visitor.address);
    }),
    route('post', '/pair', 'anyone', ({ body, visitor }) => pairing.pair(body(pairInput), visitor.address)),
    route('get', '/devices', 'guardian', async ({ caller, query }) => ({
      devices: await pairing.devices(caller, query(childQuery).childId),
    })),
    route('delete', '/devices/:id', 'guardian', ({ caller, pathId }) => pairing.unpair(caller, pathId())),
  ];
}
