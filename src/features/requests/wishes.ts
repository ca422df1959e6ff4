import { CATEGORY_EMBLEMS, type Emblem } from '@/constants/icons';
import { CATALOGUES, type Texts } from '@/i18n/use-texts';

type Wish = keyof Texts['requests']['wishes'];

export const WISH_EMBLEMS: Record<Wish, Emblem> = {
  snack: CATEGORY_EMBLEMS.snack_bars,
  book: CATEGORY_EMBLEMS.stationery_books,
  toy: CATEGORY_EMBLEMS.toys_games,
  outing: CATEGORY_EMBLEMS.entertainment,
  transport: CATEGORY_EMBLEMS.transport,
  gift: { icon: 'gift', ink: 'red' },
};
export const WISHES = Object.keys(WISH_EMBLEMS) as Wish[];

/** A reason is the word of the picture chosen, in either language, and then whatever the child wrote. */
export function splitReason(reason: string): { wish: Wish | undefined; ownWords: string } {
  const [firstWord = ''] = reason.split(/[\s:]/);
  const wish = WISHES.find((each) =>
    Object.values(CATALOGUES).some(({ requests }) => requests.wishes[each] === firstWord),
  );
  return { wish, ownWords: (wish ? reason.slice(firstWord.length + 1) : reason).trim() };
}
