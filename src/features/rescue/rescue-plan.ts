import { isNameless, MAX_AMOUNT_CENTS, type Purchase } from '@pataca/domain';

import type { RetryOutlook } from '@/features/statement/retry-outlook';

export interface RescuePlan {
  /** What goes along from the guardian's balance. */
  sendCents: number | null;
  /** What one confirmation cannot clear. */
  hitch: 'card' | 'debt' | 'bank' | null;
  /** The most that the child could pay there afterwards. */
  reachCents: number;
  /** Allowing the shop for good would lift something. */
  offersAlways: boolean;
}

/** What a guardian's one confirmation would do about a decline. */
export function rescuePlan(
  purchase: Purchase,
  { obstacles, missingCents }: RetryOutlook,
  bankCents: number,
): RescuePlan {
  const { amountCents } = purchase;
  const offersAlways =
    !isNameless(purchase) && obstacles.some((each) => ['shop', 'category', 'abroad'].includes(each));
  const stuck = { sendCents: null, reachCents: 0, offersAlways };
  if (obstacles.includes('blocked')) return { ...stuck, hitch: 'card' };
  if (missingCents > amountCents) return { ...stuck, hitch: 'debt' };
  if (missingCents <= Math.min(bankCents, MAX_AMOUNT_CENTS))
    return { sendCents: missingCents || null, hitch: null, reachCents: amountCents, offersAlways };
  // With no money sent, a pass still opens the shop for something cheaper.
  return { ...stuck, hitch: 'bank', reachCents: obstacles.length > 1 ? amountCents - missingCents : 0 };
}
