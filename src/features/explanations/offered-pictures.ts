import type { Category, Picture, Thing } from '@pataca/domain';

import { CATEGORY_PICTURES } from '@/constants/category-pictures';

/** Most wanted first, since a small screen shows only the first few. */
const USUAL: Thing[] = [
  'snack',
  'book',
  'toy',
  'outing',
  'transport',
  'gift',
  'ice_cream',
  'game',
  'school',
  'sweet',
  'sport',
  'clothes',
  'drink',
];

export const SAVED_UP_FOR: Thing[] = ['bicycle', 'toy', 'game', 'sport', 'book', 'outing', 'clothes', 'gift'];

const ALSO_SOLD: Partial<Record<Category, Thing[]>> = {
  restaurants: ['snack', 'drink', 'ice_cream'],
  snack_bars: ['drink', 'ice_cream', 'sweet'],
  entertainment: ['game', 'sport'],
  stationery_books: ['school'],
  supermarkets: ['snack', 'drink', 'sweet'],
  toys_games: ['game', 'sport'],
  online: ['game'],
};

export const picturesSoldAt = (category: Category): Thing[] => [
  CATEGORY_PICTURES[category],
  ...(ALSO_SOLD[category] ?? []),
];

/** `count` pictures: the likely ones first, "other" last, and the chosen one among them. */
export function offeredPictures(count: number, likely: Picture[], chosen: Picture | null): Picture[] {
  const offered: Picture[] = [...new Set([...likely, ...USUAL])]
    .filter((picture) => picture !== 'other')
    .slice(0, count - 1);
  if (chosen && chosen !== 'other' && !offered.includes(chosen)) offered.splice(-1, 1, chosen);
  return [...offered, 'other'];
}
