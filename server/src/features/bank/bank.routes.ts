import { bankEventInput } from '@pataca/domain';

import type { BankService } from './bank.service';
import { route, type Route } from '../../http/route';

export function bankRoutes(bank: BankService): Route[] {
  return [
    route('post', '/bank/events', 'bank', async ({ body }) => ({
      guardian: await bank.receive(body(bankEventInput)),
    })),
  ];
}
