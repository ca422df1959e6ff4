import { languageInput } from '@pataca/domain';

import { route, type Route } from '../callers/route';

import type { FamilyAccounts } from './account.service';

export function accountRoutes(accounts: FamilyAccounts): Route[] {
  return [
    route('get', '/me', 'family', ({ caller }) => accounts.me(caller)),
    route('put', '/me/language', 'guardian', ({ caller, body }) =>
      accounts.setMailLanguage(caller, body(languageInput).language),
    ),
    route('get', '/children', 'family', async ({ caller }) => ({
      children: await accounts.children(caller),
    })),
  ];
}
