import type { Category, Picture } from '@pataca/domain';

/** A child knows a kind of shop by its picture, and by that picture's name. */
export const CATEGORY_PICTURES: Record<Category, Picture> = {
  restaurants: 'meal',
  snack_bars: 'snack',
  entertainment: 'outing',
  stationery_books: 'book',
  supermarkets: 'market',
  transport: 'transport',
  pharmacies: 'pharmacy',
  toys_games: 'toy',
  online: 'internet',
  other: 'other',
};
