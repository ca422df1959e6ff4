import { bankEventInput } from '@pataca/domain';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';

import { BankService } from './bank.service';

export function bank(core: Core): BankService {
  const service = new BankService(core);
  core.routes.push(
    route('post', '/bank/events', 'bank', async ({ body }) => ({
      guardian: await service.receive(body(bankEventInput)),
    })),
  );
  return service;
}
