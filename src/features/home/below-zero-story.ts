import type { Child } from '@pataca/domain';

import { nicknameOf } from '@/features/children/nickname-of';
import type { Texts } from '@/i18n/use-texts';

/** A balance below zero in a child's words, or null when it is not. */
export function belowZeroStory(
  child: Child,
  t: Texts,
): { title: string; text: string; detail: string } | null {
  const { missing, forChild, whatNow } = t.purchases.belowZero;
  if (child.balanceCents >= 0) return null;
  return {
    title: missing(t.format.money(-child.balanceCents)),
    text: forChild,
    detail: whatNow(nicknameOf(child, t)),
  };
}
