import { justificationInput, justificationRemovalInput } from '@pataca/domain';

import { route, type Route } from '../../core/callers/route';

import type { ExplanationService } from './explanation.service';

export function explanationRoutes(explanations: ExplanationService): Route[] {
  return [
    route('post', '/justifications', 'child', async ({ caller, body }) => ({
      justification: await explanations.explain(caller, body(justificationInput)),
    })),
    route('post', '/justifications/remove', 'child', ({ caller, body }) =>
      explanations.remove(caller, body(justificationRemovalInput)),
    ),
  ];
}
