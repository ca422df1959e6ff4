import { decisionInput, requestInput, requestsQuery } from '@pataca/domain';
import { z } from 'zod';

import { route, type Route } from '../../core/callers/route';

import type { RequestService } from './request.service';

const anyDecision = z.object({ decision: z.unknown().optional() });

export function requestRoutes(requests: RequestService): Route[] {
  return [
    route('get', '/requests', 'family', ({ caller, query }) => requests.list(caller, query(requestsQuery))),
    route('get', '/requests/:id', 'family', async ({ caller, pathId }) => ({
      request: await requests.find(caller, pathId()),
    })),
    route('post', '/requests', 'child', ({ caller, body }) => requests.ask(caller, body(requestInput))),
    route('post', '/requests/:id/cancel', 'child', async ({ caller, pathId }) => ({
      request: await requests.cancel(caller, pathId()),
    })),
    route('post', '/requests/:id/decision', 'guardian', async ({ caller, confirm, pathId, body }) => {
      // Confirmation is checked before the rest of the input, and only an approval needs it.
      if (body(anyDecision).decision === 'approve') await confirm();
      const input = body(decisionInput);
      if (input.decision === 'decline')
        return { request: await requests.decline(caller, pathId(), input.reply) };
      const { decision: _decision, ...approval } = input;
      return { request: await requests.approve(caller, pathId(), approval) };
    }),
  ];
}
