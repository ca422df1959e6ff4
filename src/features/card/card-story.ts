import type { Child } from '@pataca/domain';

import { nicknameOf } from '@/features/children/nickname-of';
import type { Texts } from '@/i18n/use-texts';

/** What the card's state means, in a child's words. */
export function cardStory(child: Child, t: Texts): string {
  const state = child.card?.state ?? 'none';
  return state === 'active' ? t.spoken.cardWorks : t.card.forChild[state](nicknameOf(child, t));
}
