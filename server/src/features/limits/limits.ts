import { limitInput } from '@pataca/domain';

import { route } from '../../core/callers/route';
import { changeOpenChild } from '../../core/change-child';
import type { Core } from '../../core/core';

import { setLimit } from './set-limit';

export function limits(core: Core): void {
  core.routes.push(
    route('put', '/limits', 'confirmedGuardian', async ({ caller, body }) => {
      const input = body(limitInput);
      const child = await changeOpenChild(core, caller, input.childId, (account) => {
        account.reviseRules(input);
        return setLimit(account, input);
      });
      return { child };
    }),
  );
}
