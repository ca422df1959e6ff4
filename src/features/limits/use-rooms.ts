import {
  CATEGORIES,
  roomToSpend,
  spendingRulesOf,
  type Category,
  type Child,
  type Room,
} from '@pataca/domain';

import { CATEGORY_PICTURES } from '@/constants/category-pictures';
import type { DrawingName } from '@/constants/drawings';
import { shopExceptions } from '@/features/shops/shop-exceptions';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';

import { limitsOn, roomSentence } from './describe-limit';

export interface ShownRoom extends Room {
  category: Category | null;
  picture: DrawingName;
  sentence: string;
}

/** The child's one number for each limited place where the card works, and last the one for all the others. */
export function useRooms(child: Child): ShownRoom[] {
  const t = useTexts();
  const now = useNow();
  if (child.card?.state !== 'active') return [];

  const isLimited = (category: Category | null): boolean => limitsOn(child, category).length > 0;
  const ofAllowedShops = shopExceptions(child, true).map(({ category }) => category);
  const open = CATEGORIES.filter(
    (category) => child.categories[category] || ofAllowedShops.includes(category),
  );
  return [...open, ...(open.every(isLimited) ? [] : [null])].filter(isLimited).map((category) => {
    const room = roomToSpend(spendingRulesOf(child), category, now);
    const picture = category ? CATEGORY_PICTURES[category] : 'card';
    return { ...room, category, picture, sentence: roomSentence(room, category, child, t) };
  });
}

/** The one that matters most today: of those with a daily limit, or else of all, the one with least left. */
export function foremostRoom(rooms: ShownRoom[], child: Child): ShownRoom | undefined {
  // An overall limit that leaves more than the money there is would only repeat the balance.
  const telling = rooms.filter(({ category, period }) => category ?? period);
  const daily = telling.filter(({ category }) =>
    limitsOn(child, category).some(({ period }) => period === 'day'),
  );
  return (daily.length > 0 ? daily : telling).sort((one, other) => one.cents - other.cents)[0];
}
