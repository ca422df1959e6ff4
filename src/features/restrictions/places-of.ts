import { CATEGORIES, type Child } from '@pataca/domain';

import { CATEGORY_PICTURES } from '@/constants/category-pictures';
import type { DrawingName } from '@/constants/drawings';

/** The pictures of the places where the card works, or with `allowed` false where it doesn't. */
export function placesOf({ categories, allowAbroad }: Child, allowed: boolean): DrawingName[] {
  const shops = CATEGORIES.filter((category) => categories[category] === allowed).map(
    (category) => CATEGORY_PICTURES[category],
  );
  return allowAbroad === allowed ? [...shops, 'abroad'] : shops;
}
