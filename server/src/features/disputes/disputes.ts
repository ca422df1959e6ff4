import { disputeInput } from '@pataca/domain';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';

import { DisputeService } from './dispute.service';

export function disputes(core: Core): DisputeService {
  const service = new DisputeService(core);
  core.routes.push(
    route('post', '/disputes', 'confirmedGuardian', async ({ caller, body }) => ({
      dispute: await service.open(caller, body(disputeInput)),
    })),
  );
  return service;
}
