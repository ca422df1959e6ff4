import { statementQuery, totalsQuery } from '@pataca/domain';

import { route, type Route } from '../../core/callers/route';

import type { StatementService } from './statement.service';

export function statementRoutes(statement: StatementService): Route[] {
  return [
    route('get', '/statement', 'family', ({ caller, query }) => {
      const wanted = query(statementQuery);
      return wanted.since === undefined
        ? statement.page(caller, wanted)
        : statement.changesSince(caller, wanted.childId, wanted.since);
    }),
    route('get', '/statement/summary', 'family', ({ caller, query }) =>
      statement.totals(caller, query(totalsQuery)),
    ),
    route('get', '/entries/:id', 'family', async ({ caller, pathId }) => ({
      entry: await statement.entry(caller, pathId()),
    })),
  ];
}
