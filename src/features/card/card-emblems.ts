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

/** A blocked card is no alarm to a child, who has done nothing wrong. */
export function cardEmblem(state: keyof typeof CARD_EMBLEMS, forChild: boolean): Emblem {
  return forChild && state === 'blocked' ? { ...CARD_EMBLEMS.blocked, ink: 'violet' } : CARD_EMBLEMS[state];
}
