import { categoryOfPurchase, HOME_COUNTRY, type Category, type Child } from '@pataca/domain';

interface ShopException {
  id: string;
  name: string;
  category: Category;
}

/** The shops that a child could not guess from the kinds of place: allowed where their kind is off, or blocked where it is on. */
export function shopExceptions({ shops, categories, allowAbroad }: Child, allowed: boolean): ShopException[] {
  return shops
    .filter(({ rule }) => rule === (allowed ? 'allow' : 'block'))
    .flatMap(({ id, name, country, tills }) => {
      const category = tills
        .map(({ mcc, channel }) => (channel === 'unknown' ? 'other' : categoryOfPurchase(mcc, channel)))
        .find((each) => (categories[each] && (allowAbroad || country === HOME_COUNTRY)) !== allowed);
      return category ? { id, name, category } : [];
    });
}
