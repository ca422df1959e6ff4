import type { Shop } from '@pataca/domain';

import type { Emblem } from '@/constants/icons';

/** `elsewhere` is a shop that is allowed, but not where this purchase was made. */
export type ShopStanding = Shop['rule'] | 'none' | 'elsewhere';

export const SHOP_EMBLEMS: Record<ShopStanding, Emblem> = {
  allow: { icon: 'check', ink: 'accent' },
  block: { icon: 'forbidden', ink: 'danger' },
  elsewhere: { icon: 'shop', ink: 'waiting' },
  none: { icon: 'shop', ink: 'quiet' },
  unknown: { icon: 'shop', ink: 'quiet' },
};
