import { childEditInput, newChildInput } from '@pataca/domain';
import { z } from 'zod';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';

import { ChildService } from './child.service';

/** Release 1 only trimmed a name, and its fingerprints are of that. */
const nameAsTyped = z.object({ firstName: z.string().trim() });

export function children(core: Core): ChildService {
  const service = new ChildService(core);
  core.routes.push(
    route('get', '/children', 'family', async ({ caller }) => ({
      children: await core.accounts.children(caller),
    })),
    route('post', '/children', 'guardian', ({ caller, body }) =>
      service.open(caller, body(newChildInput), body(nameAsTyped).firstName),
    ),
    route('patch', '/children/:id', 'guardian', async ({ caller, pathId, body }) => ({
      child: await service.edit(caller, pathId(), body(childEditInput)),
    })),
    route('post', '/children/:id/close', 'confirmedGuardian', async ({ caller, pathId }) => ({
      child: await service.close(caller, pathId()),
    })),
  );
  return service;
}
