import {
  allowedCategories,
  restrictionsInput,
  saoPauloDate,
  switchesAllowing,
  type Child,
  type RestrictionsInput,
} from '@pataca/domain';

import { route } from '../../core/callers/route';
import { changeOpenChild } from '../../core/change-child';
import type { Core } from '../../core/core';
import type { Caller } from '../../core/families/access';
import type { ChildAccount } from '../../core/ledger/child-account';
import { invalidFields } from '../../platform/refusal';
import { setLimit } from '../limits/set-limit';

import { endTrips } from './end-trips';

type Restrict = (caller: Caller, input: RestrictionsInput) => Promise<Child>;

export async function applyRestrictions(account: ChildAccount, input: RestrictionsInput): Promise<void> {
  const { categories, allowAbroad, abroadUntil = null, limits = [] } = input;
  if (abroadUntil !== null && abroadUntil < saoPauloDate(account.booking.now))
    throw invalidFields({ abroadUntil: 'That day is over' });
  account.reviseRules(input);

  const switches = { ...switchesAllowing(account.child.allowedCategories), ...categories };
  account.change({ allowedCategories: allowedCategories(switches) });
  if (allowAbroad !== undefined) account.change({ allowAbroad, abroadUntil });
  for (const limit of limits) await setLimit(account, limit);
}

export function restrictions(core: Core): { restrict: Restrict } {
  const restrict: Restrict = (caller, input) =>
    changeOpenChild(core, caller, input.childId, (account) => applyRestrictions(account, input));

  core.routes.push(
    route('put', '/restrictions', 'confirmedGuardian', async ({ caller, body }) => ({
      child: await restrict(caller, body(restrictionsInput)),
    })),
  );
  core.dueWork.add(endTrips(core));
  return { restrict };
}
