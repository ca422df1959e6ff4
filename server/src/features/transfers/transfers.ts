import { transferOrderInput } from '@pataca/domain';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';

import { TransferService } from './transfer.service';

export function transfers(core: Core): TransferService {
  const service = new TransferService(core);
  core.routes.push(
    route('post', '/transfers', 'confirmedGuardian', async ({ caller, body }) => ({
      transfer: await service.send(caller, body(transferOrderInput)),
    })),
    route('post', '/transfers/:id/cancel', 'guardian', async ({ caller, pathId }) => ({
      transfer: await service.cancelUnlessArrived(caller, pathId()),
    })),
    route('get', '/transfers/:id', 'guardian', async ({ caller, pathId }) => ({
      transfer: await service.find(caller, pathId()),
    })),
  );
  return service;
}
