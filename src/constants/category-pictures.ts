import type { Category, Picture, Thing } from '@pataca/domain';

/** A child knows a kind of shop by its picture, and by that picture's name. */
export const CATEGORY_PICTURES: Record<Category, Thing> = {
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

/** Where the thing in a picture is usually bought. A gift, for one, could come from anywhere. */
export const PICTURE_CATEGORIES: Partial<Record<Picture, Category>> = {
  snack: 'snack_bars',
  ice_cream: 'snack_bars',
  sweet: 'snack_bars',
  drink: 'snack_bars',
  meal: 'restaurants',
  outing: 'entertainment',
  book: 'stationery_books',
  school: 'stationery_books',
  market: 'supermarkets',
  transport: 'transport',
  pharmacy: 'pharmacies',
  toy: 'toys_games',
  game: 'toys_games',
  internet: 'online',
  sport: 'other',
  clothes: 'other',
  bicycle: 'other',
};
