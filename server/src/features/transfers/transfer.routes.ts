import { transferOrderInput } from '@pataca/domain';

import { route, type Route } from '../../core/callers/route';

import type { TransferService } from './transfer.service';

export function transferRoutes(transfers: TransferService): Route[] {
  return [
    route('post', '/transfers', 'confirmedGuardian', async ({ caller, body }) => ({
      transfer: await transfers.send(caller, body(transferOrderInput)),
    })),
    route('post', '/transfers/:id/cancel', 'guardian', async ({ caller, pathId }) => ({
      transfer: await transfers.cancelUnlessArrived(caller, pathId()),
    })),
    route('get', '/transfers/:id', 'guardian', async ({ caller, pathId }) => ({
      transfer: await transfers.find(caller, pathId()),
    })),
  ];
}
