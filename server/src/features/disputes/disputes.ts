import { disputeInput } from '@pataca/domain';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';
import { childData } from '../../core/families/child-data';
import { statement } from '../statement/statement';

import { Disputes } from './dispute.model';
import { DisputeService } from './dispute.service';

export function disputes(core: Core): DisputeService {
  const service = new DisputeService(core);
  core.routes.push(
    route('post', '/disputes', 'confirmedGuardian', async ({ caller, body }) => {
      const input = body(disputeInput);
      const dispute = await service.open(caller, input);
      return { dispute, entry: await core.serviceOf(statement).entry(caller, input.entryId) };
    }),
  );
  core.childData.push(childData(Disputes, { erasure: { note: null } }));
  return service;
}
