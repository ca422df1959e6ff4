import type { AvatarColor, Picture } from '@pataca/domain';

export interface Likeness {
  avatarColor: AvatarColor;
  picture?: Picture | null;
}

const ANIMAL_BY_COLOUR: Record<AvatarColor, Picture> = {
  ocean: 'whale',
  mint: 'panda',
  lime: 'frog',
  sun: 'lion',
  orange: 'fox',
  rose: 'rabbit',
  grape: 'unicorn',
  sky: 'penguin',
};

/** A child for whom none was chosen has the animal that goes with their colour. */
export function animalOf({ picture, avatarColor }: Likeness): Picture {
  return picture ?? ANIMAL_BY_COLOUR[avatarColor];
}
