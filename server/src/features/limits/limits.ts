import { limitInput } from '@pataca/domain';

import { route } from '../../core/callers/route';
import { changeSettings } from '../../core/change-settings';
import type { Core } from '../../core/core';

import { setLimit } from './set-limit';

export function limits(core: Core): void {
  core.routes.push(
    route('put', '/limits', 'confirmedGuardian', async ({ caller, body }) => {
      const input = body(limitInput);
      const child = await changeSettings(core, caller, input.childId, (account) => {
        account.reviseRules(input);
        return setLimit(account, input);
      });
      return { child };
    }),
  );
}
