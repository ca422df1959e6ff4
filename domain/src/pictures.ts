/** What a child can say without writing. */
export const PICTURES = [
  'snack',
  'book',
  'toy',
  'outing',
  'transport',
  'gift',
  'bicycle',
  'bed',
  'other',
] as const;
export type Picture = (typeof PICTURES)[number];
