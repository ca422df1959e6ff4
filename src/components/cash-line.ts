import { countOut, type CashPile } from '@pataca/domain';

import { CASH_LOOKS } from '@/constants/cash';
import { gaps, TOUCH_TARGET } from '@/constants/tokens';

/** More of one kind than this are drawn as a stack. */
const MOST_LOOSE = 2;
const SMALLEST_SCALE = 0.7;
const SCALES = [1, 0.9, 0.8, SMALLEST_SCALE];
const COUNT_CHARACTER_WIDTH = 11;

const spread = (pile: CashPile): CashPile[] =>
  pile.count > MOST_LOOSE ? [pile] : Array.from({ length: pile.count }, () => ({ ...pile, count: 1 }));

function widthOf(piles: CashPile[], scale: number): number {
  return piles.reduce((sum, { cents, count }) => {
    const label = count > 1 ? gaps.md + `×${count}`.length * COUNT_CHARACTER_WIDTH : 0;
    return sum + gaps.xs + Math.max(TOUCH_TARGET, CASH_LOOKS[cents].width * scale + label);
  }, -gaps.xs);
}

/** Fits a sum into a width. Its pieces shrink a little, and then the smallest are left to share the last place. */
export function layOutCash(
  cents: number,
  width: number,
): { shown: CashPile[]; rest: CashPile[]; scale: number } {
  const piles = countOut(cents).flatMap(spread);
  const fitting = piles.filter((_pile, index) => widthOf(piles.slice(0, index + 1), SMALLEST_SCALE) <= width);
  const shown = fitting.length < piles.length ? fitting.slice(0, -1) : piles;
  const scale = SCALES.find((each) => widthOf(fitting, each) <= width) ?? SMALLEST_SCALE;
  return { shown, rest: piles.slice(shown.length), scale };
}
