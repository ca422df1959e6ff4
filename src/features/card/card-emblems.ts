import type { CardState } from '@pataca/domain';

import type { Emblem } from '@/constants/icons';

export const CARD_EMBLEMS: Record<CardState | 'none' | 'unknown', Emblem> = {
  none: { icon: 'card', ink: 'quiet' },
  requested: { icon: 'making', ink: 'waiting' },
  issued: { icon: 'delivery', ink: 'waiting' },
  active: { icon: 'card', ink: 'accent' },
  blocked: { icon: 'lock', ink: 'danger' },
  cancelled: { icon: 'forbidden', ink: 'quiet' },
  unknown: { icon: 'info', ink: 'quiet' },
};

/** To a child a blocked card is no alarm, and having none is nothing grey. */
const CHILD_INKS: Partial<Record<keyof typeof CARD_EMBLEMS, Emblem['ink']>> = {
  blocked: 'violet',
  none: 'blue',
};

export function cardEmblem(state: keyof typeof CARD_EMBLEMS, forChild: boolean): Emblem {
  const { icon, ink } = CARD_EMBLEMS[state];
  return { icon, ink: forChild ? (CHILD_INKS[state] ?? ink) : ink };
}
