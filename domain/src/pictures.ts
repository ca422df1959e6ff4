/** What a child asks for or buys, said without writing. */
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
  'other',
] as const;
export type Thing = (typeof THINGS)[number];

/** What a child does as a task. None is also a thing, so that a picture has one meaning. */
const CHORES = [
  'bed',
  'dog_walk',
  'plant',
  'table',
  'dishes',
  'broom',
  'laundry',
  'rubbish',
  'homework',
  'tidying',
  'reading',
  'cooking',
] as const;
export type Chore = Exclude<(typeof CHORES)[number], Thing>;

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

export const PICTURES = [...THINGS, ...CHORES, ...ANIMALS] as const;
export type Picture = (typeof PICTURES)[number];
