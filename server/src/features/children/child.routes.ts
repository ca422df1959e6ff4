import { childEditInput, newChildInput, restrictionsInput } from '@pataca/domain';

import { route, type Route } from '../../core/callers/route';

import type { ChildService } from './child.service';

export function childRoutes(children: ChildService): Route[] {
  return [
    route('post', '/children', 'guardian', ({ caller, body }) => children.open(caller, body(newChildInput))),
    route('patch', '/children/:id', 'guardian', async ({ caller, pathId, body }) => ({
      child: await children.edit(caller, pathId(), body(childEditInput)),
    })),
    route('post', '/children/:id/close', 'confirmedGuardian', async ({ caller, pathId }) => ({
      child: await children.close(caller, pathId()),
    })),
    route('put', '/restrictions', 'confirmedGuardian', async ({ caller, body }) => ({
      child: await children.restrict(caller, body(restrictionsInput)),
    })),
  ];
}
