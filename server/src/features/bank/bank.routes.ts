import { bankEventInput } from '@pataca/domain';

import { route, type Route } from '../../core/callers/route';

import type { BankService } from './bank.service';

export function bankRoutes(bank: BankService): Route[] {
  return [
    route('post', '/bank/events', 'bank', async ({ body }) => ({
      guardian: await bank.receive(body(bankEventInput)),
    })),
  ];
}
