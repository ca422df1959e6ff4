import { shopRuleInput, type Child, type Shop, type ShopRuleInput } from '@pataca/domain';

import { route } from '../../core/callers/route';
import { changeOpenChild } from '../../core/change-child';
import type { Core } from '../../core/core';
import type { Caller } from '../../core/families/access';
import { childData } from '../../core/families/child-data';
import { found } from '../../platform/refusal';
import { purchaseOfEntry } from '../purchases/purchase-of-entry';
import { purchases } from '../purchases/purchases';

import { ruleListedShop, ruleShopOfPurchase } from './shop-changes';
import { Shops, storedShopKey, type ShopRecord } from './shop.model';

type SetRule = (caller: Caller, input: ShopRuleInput) => Promise<Child>;

function shopView({ id, name, country, rule, tills }: ShopRecord): Shop {
  return { id, name, country, rule, tills };
}

export function shops(core: Core): { setRule: SetRule } {
  const setRule: SetRule = (caller, { childId, entryId, shopId, rule, rulesRevision }) =>
    changeOpenChild(core, caller, childId, async (account) => {
      if (entryId) await ruleShopOfPurchase(account, await purchaseOfEntry(account, entryId), rule);
      else await ruleListedShop(account, found(shopId), rule);
      account.reviseRules({ rulesRevision });
    });

  core.routes.push(
    route('put', '/shops', 'confirmedGuardian', async ({ caller, body }) => ({
      child: await setRule(caller, body(shopRuleInput)),
    })),
  );
  core.accounts.addToChildView(({ id }) => ({
    shops: Shops.all({ childId: id }, { orderBy: 'name' }).map((listed) => listed.map(shopView)),
  }));
  core.serviceOf(purchases).addRule((childId, where) =>
    Shops.one({ childId, key: storedShopKey(where) }).map((shop) => ({
      shops: shop ? [shop] : [],
    })),
  );
  core.childData.push(childData(Shops, { erasure: 'remove' }));
  return { setRule };
}
