import type { CardState } from '@pataca/domain';

import type { Emblem } from '@/constants/icons';

export const CARD_EMBLEMS: Record<CardState | 'none' | 'unknown', Emblem> = {
  none: { icon: 'card', ink: 'quiet' },
  requested: { icon: 'clock', ink: 'waiting' },
  issued: { icon: 'mail', ink: 'waiting' },
  active: { icon: 'card', ink: 'accent' },
  blocked: { icon: 'lock', ink: 'danger' },
  cancelled: { icon: 'forbidden', ink: 'quiet' },
  unknown: { icon: 'info', ink: 'quiet' },
};
