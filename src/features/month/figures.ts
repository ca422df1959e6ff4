import { CATEGORIES, type Category, type StatementTotals } from '@pataca/domain';

import type { Emblem } from '@/constants/icons';
import type { Texts } from '@/i18n/use-texts';

export interface Figure {
  name: keyof Texts['month']['figures'];
  cents: number;
}

export const FIGURE_EMBLEMS: Record<Figure['name'], Emblem> = {
  opening: { icon: 'purse', ink: 'quiet' },
  got: { icon: 'moneyIn', ink: 'moneyIn' },
  earned: { icon: 'task', ink: 'blue' },
  refunded: { icon: 'undo', ink: 'teal' },
  spent: { icon: 'card', ink: 'violet' },
  takenBack: { icon: 'moneyOut', ink: 'orange' },
  closing: { icon: 'purse', ink: 'accent' },
  now: { icon: 'purse', ink: 'accent' },
  saved: { icon: 'piggy', ink: 'waiting' },
  freed: { icon: 'piggy', ink: 'waiting' },
};

/** Saving is what went into goals, and never what happened to be left over. */
export const headlinesOf = ({ gotCents, earnedCents, spentCents, savedCents }: StatementTotals): Figure[] => [
  { name: 'got', cents: gotCents },
  { name: 'earned', cents: earnedCents },
  { name: 'spent', cents: spentCents },
  { name: savedCents < 0 ? 'freed' : 'saved', cents: savedCents },
];

/** All that leads from the opening balance to the closing one. Money out is below zero. */
export function movementsOf(totals: StatementTotals): Figure[] {
  const movements: Figure[] = [
    { name: 'got', cents: totals.gotCents },
    { name: 'earned', cents: totals.earnedCents },
    { name: 'refunded', cents: totals.refundedCents },
    { name: 'spent', cents: -totals.spentCents },
    { name: 'takenBack', cents: -totals.takenBackCents },
  ];
  return movements.filter(({ cents }) => cents !== 0);
}

/** Its words say which way the money went, so only a balance keeps its sign. */
export function tellFigure({ name, cents }: Figure, t: Texts): string {
  const isBalance = name === 'opening' || name === 'closing' || name === 'now';
  return t.month.says[name](t.format.money(isBalance ? cents : Math.abs(cents)));
}

/** Largest first. They add up to what was spent, since a refund is a movement of the month that it came in. */
export function slicesOf({ paidByCategory }: StatementTotals): { category: Category; cents: number }[] {
  return CATEGORIES.map((category) => ({ category, cents: paidByCategory[category] }))
    .filter(({ cents }) => cents > 0)
    .sort((one, other) => other.cents - one.cents);
}
