/** What a child asks for, buys or does, said without writing. */
const THINGS = [
  'snack',
  'book',
  'toy',
  'outing',
  'transport',
  'gift',
  'ice_cream',
  'sweet',
  'drink',
  'meal',
  'school',
  'game',
  'sport',
  'clothes',
  'market',
  'pharmacy',
  'internet',
  'bicycle',
  'bed',
  'dog_walk',
  'plant',
  'table',
  'dishes',
  'broom',
  'laundry',
  'rubbish',
  'homework',
  'other',
] as const;

/** Avatars. The pig is left out, since it stands for saving. */
export const ANIMALS = [
  'fox',
  'unicorn',
  'panda',
  'lion',
  'frog',
  'whale',
  'rabbit',
  'cat',
  'dog',
  'monkey',
  'dinosaur',
  'penguin',
] as const;

export const PICTURES = [...THINGS, ...ANIMALS] as const;
export type Picture = (typeof PICTURES)[number];
