import { statementQuery, totalsQuery } from '@pataca/domain';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';
import { search } from '../search/search';

import { StatementService } from './statement.service';

export function statement(core: Core): StatementService {
  const service = new StatementService(core, core.serviceOf(search));
  core.routes.push(
    route('get', '/statement', 'family', ({ caller, query }) => {
      const wanted = query(statementQuery);
      return wanted.since === undefined
        ? service.page(caller, wanted)
        : core.accounts.readFor(caller, wanted.childId, service.changesSince(wanted.childId, wanted.since));
    }),
    route('get', '/statement/summary', 'family', ({ caller, query }) =>
      service.totals(caller, query(totalsQuery)),
    ),
    route('get', '/entries/:id', 'family', async ({ caller, pathId }) => ({
      entry: await service.entry(caller, pathId()),
    })),
  );
  return service;
}
