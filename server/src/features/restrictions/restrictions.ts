import {
  allowedCategories,
  restrictionsInput,
  switchesAllowing,
  type Child,
  type RestrictionsInput,
} from '@pataca/domain';

import { route } from '../../core/callers/route';
import { changeSettings } from '../../core/change-settings';
import type { Core } from '../../core/core';
import type { Caller } from '../../core/families/access';

type Restrict = (caller: Caller, input: RestrictionsInput) => Promise<Child>;

export function restrictions(core: Core): { restrict: Restrict } {
  const restrict: Restrict = (caller, { childId, categories, allowAbroad, rulesRevision }) =>
    changeSettings(core, caller, childId, (account) => {
      const switches = { ...switchesAllowing(account.child.allowedCategories), ...categories };
      account.reviseRules({ rulesRevision });
      account.change({ allowAbroad, allowedCategories: allowedCategories(switches) });
    });

  core.routes.push(
    route('put', '/restrictions', 'confirmedGuardian', async ({ caller, body }) => ({
      child: await restrict(caller, body(restrictionsInput)),
    })),
  );
  return { restrict };
}
