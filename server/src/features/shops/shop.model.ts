import { shopKey, type ShopRule, type Till } from '@pataca/domain';

import { choice, json, key, text, uuid } from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';
import { digestOf } from '../../platform/digest';

/** The shops that a child has a rule for. */
export const Shops = defineModel('shops', {
  childId: key(uuid),
  key: key(text),
  id: uuid,
  name: text,
  country: text,
  rule: choice<ShopRule>(),
  tills: json<Till[]>(),
});
export type ShopRecord = RowOf<typeof Shops>;

/** A digest, since a stranger chooses the name, and the longest would not fit in an index. */
export function storedShopKey(shop: { shopName: string; country: string }): string {
  return digestOf(shopKey(shop));
}
