import { randomUUID } from 'node:crypto';

import {
  isAdultOnly,
  isNameless,
  isSameTill,
  MAX_SHOP_RULES,
  shopNameOf,
  type ShopRule,
} from '@pataca/domain';

import type { ChildAccount } from '../../core/ledger/child-account';
import { together } from '../../platform/database/query';
import { invalidFields, Refusal } from '../../platform/refusal';
import type { PurchaseRecord } from '../purchases/purchase.model';

import { Shops, storedShopKey, type ShopRecord } from './shop.model';

function saveShop({ booking }: ChildAccount, shop: ShopRecord): void {
  if (shop.rule === 'allow' && shop.tills.some(({ mcc }) => isAdultOnly(mcc)))
    throw invalidFields({ rule: 'An adult-only merchant cannot be allowed' });
  booking.save(Shops, shop);
}

/** Allows or blocks the shop where a purchase was made, or with null forgets it. */
export async function ruleShopOfPurchase(
  account: ChildAccount,
  purchase: PurchaseRecord,
  rule: ShopRule | null,
): Promise<void> {
  const { childId, mcc, channel, country } = purchase;
  const shopName = shopNameOf(purchase);
  if (isNameless({ shopName, mcc })) throw invalidFields({ entryId: 'This purchase names no shop' });

  const key = storedShopKey({ shopName, country });
  if (rule === null) return account.booking.remove(Shops, { childId, key });
  const { listed, count } = await account.booking.read(
    together({ listed: Shops.one({ childId, key }), count: Shops.count({ childId }) }),
  );
  if (!listed && count >= MAX_SHOP_RULES)
    throw new Refusal('too_many', `A child may have rules for ${MAX_SHOP_RULES} shops`);

  // Allowing a shop's website must not close its counter.
  const kept = rule === 'allow' && listed?.rule === 'allow' ? listed.tills : [];
  const tills = kept.some((till) => isSameTill(till, purchase)) ? kept : [...kept, { mcc, channel }];
  saveShop(account, { childId, key, id: randomUUID(), name: shopName, country, ...listed, rule, tills });
}

export async function ruleListedShop(
  account: ChildAccount,
  id: string,
  rule: ShopRule | null,
): Promise<void> {
  const { booking, child } = account;
  if (rule === null) return booking.remove(Shops, { childId: child.id, id });
  const listed = await booking.read(Shops.one({ childId: child.id, id }));
  if (!listed) throw new Refusal('not_found', "That shop is not on the child's list");
  saveShop(account, { ...listed, rule });
}
