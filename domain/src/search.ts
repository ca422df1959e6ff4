import type { Category } from './categories';
import { LANGUAGES } from './language';
import { CREDIT_NAMES, namedCreditOf, PICTURE_NAMES } from './names';
import { passesFilter } from './statement';
import { foldText } from './text';
import type { StatementQuery } from './wire/queries';
import type { Entry } from './wire/shapes';

export type Sought = Pick<StatementQuery, 'q' | 'category' | 'filter' | 'from' | 'to'>;

// Folded text has no capitals, so nothing that is typed matches a mark.
// The server stores lines: a change to their form needs a migration that empties both search tables.
const DIRECTION_MARKS = { in: 'I', out: 'U' };
const CATEGORY_MARKS: Record<Category, string> = {
  restaurants: 'R',
  snack_bars: 'S',
  entertainment: 'E',
  stationery_books: 'B',
  supermarkets: 'M',
  transport: 'T',
  pharmacies: 'P',
  toys_games: 'G',
  online: 'N',
  other: 'O',
};

export function searchLineOf({ kind, purchase, transfer, justification }: Entry): string {
  const [picture, credit] = [justification?.picture, namedCreditOf(transfer)];
  const names = LANGUAGES.map((language) =>
    picture ? PICTURE_NAMES[language][picture] : credit && CREDIT_NAMES[language][credit],
  );
  const marks = [
    passesFilter(kind, 'in') && DIRECTION_MARKS.in,
    passesFilter(kind, 'out') && DIRECTION_MARKS.out,
    purchase && CATEGORY_MARKS[purchase.category],
  ];
  const words = [purchase?.shopName, transfer?.note, justification?.text, ...names];
  return marks.filter(Boolean).join('') + foldText(words.join(' '));
}

/** An entry is wanted when its line has every one of these. */
export function termsOf({ q = '', category, filter }: Sought): string[] {
  return [
    ...new Set(foldText(q).split(' ')),
    category ? CATEGORY_MARKS[category] : '',
    filter === 'all' ? '' : DIRECTION_MARKS[filter],
  ].filter(Boolean);
}
