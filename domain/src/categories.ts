export const CATEGORIES = [
  'restaurants',
  'snack_bars',
  'entertainment',
  'stationery_books',
  'supermarkets',
  'transport',
  'pharmacies',
  'toys_games',
  'online',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];
export type CategorySwitches = Record<Category, boolean>;

export const CHANNELS = ['in_store', 'online'] as const;
export type Channel = (typeof CHANNELS)[number];

/** ISO 18245 merchant category codes. The grouping is model-labelled. */
const MERCHANT_CODES: Record<Category, readonly number[]> = {
  restaurants: [5811, 5812],
  snack_bars: [5441, 5451, 5462, 5499, 5814],
  entertainment: [7032, 7832, 7841, 7911, 7922, 7929, 7933, 7941, 7991, 7994, 7996, 7997, 7998, 7999],
  stationery_books: [5111, 5192, 5942, 5943, 5970, 5994, 7338],
  supermarkets: [5300, 5411, 5422],
  transport: [4111, 4112, 4121, 4131, 4789],
  pharmacies: [5912],
  toys_games: [5816, 5945],
  online: [4816, 4899, 5262, 5815, 5817, 5818, 5964, 5965, 5968, 5969],
  other: [],
};

/** Betting, bars, tobacconists, weapons, cash and the like. No switch allows them. */
const ADULT_ONLY_CODES: readonly number[] = [
  4829, 5715, 5723, 5813, 5921, 5933, 5966, 5967, 5993, 6010, 6011, 6012, 6050, 6051, 6211, 6529, 6530, 6532,
  6533, 6534, 6536, 6537, 6538, 6540, 7273, 7297, 7800, 7801, 7802, 7995, 9223, 9406, 9754,
];

export function isAdultOnly(mcc: string): boolean {
  return ADULT_ONLY_CODES.includes(Number(mcc));
}

export function categoryOfPurchase(mcc: string, channel: Channel): Category {
  if (isAdultOnly(mcc)) return 'other';
  if (channel === 'online') return 'online';
  return CATEGORIES.find((category) => MERCHANT_CODES[category].includes(Number(mcc))) ?? 'other';
}

export function switchesAllowing(allowed: readonly Category[]): CategorySwitches {
  return Object.fromEntries(
    CATEGORIES.map((category) => [category, allowed.includes(category)]),
  ) as CategorySwitches;
}

export function allowedCategories(switches: CategorySwitches): Category[] {
  return CATEGORIES.filter((category) => switches[category]);
}
