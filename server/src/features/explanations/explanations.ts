import { justificationInput, justificationRemovalInput } from '@pataca/domain';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';
import { childData } from '../../core/families/child-data';

import { ExplanationService } from './explanation.service';
import { Justifications, NO_MEDIA } from './justification.model';

export function explanations(core: Core): ExplanationService {
  const service = new ExplanationService(core);
  core.routes.push(
    route('post', '/justifications', 'child', async ({ caller, body }) => ({
      justification: await service.explain(caller, body(justificationInput)),
    })),
    route('post', '/justifications/remove', 'child', async ({ caller, body }) => {
      await service.explain(caller, body(justificationRemovalInput));
    }),
  );
  core.childData.push(
    childData(Justifications, {
      copy: { pagedBy: 'updatedAt' },
      erasure: { ...NO_MEDIA, text: null, picture: null },
    }),
  );
  return service;
}
