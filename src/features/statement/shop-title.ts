import { isNameless, type Purchase } from '@pataca/domain';

import type { Texts } from '@/i18n/use-texts';

/** A shop that sent no name goes by its category. */
export function shopTitle(purchase: Purchase, t: Texts): string {
  return isNameless(purchase) ? t.restrictions.categories[purchase.category].name : purchase.shopName;
}
