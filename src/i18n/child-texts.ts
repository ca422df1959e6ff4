import { CATEGORIES } from '@pataca/domain';

import { CATEGORY_PICTURES } from '@/constants/category-pictures';

import type { Texts } from './use-texts';

/** A catalogue as a child reads it: plainer words, a kind of shop by its picture's name, and no zero centavos. */
export function forChildren(t: Texts): Texts {
  const money = t.format.roundMoney;
  const categories = { ...t.restrictions.categories };
  for (const category of CATEGORIES)
    categories[category] = { ...categories[category], name: t.pictures.names[CATEGORY_PICTURES[category]] };

  const changed: Partial<Texts> = {
    ...t.childWords,
    restrictions: { ...t.restrictions, categories },
    format: { ...t.format, money, signedMoney: (cents) => `${cents > 0 ? '+' : ''}${money(cents)}` },
  };
  // Inherited and not copied, so that each other section still loads only when a screen asks for it.
  return Object.setPrototypeOf(changed, t) as Texts;
}
