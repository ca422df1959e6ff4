import { daysBetween, saoPauloDate, type Child } from '@pataca/domain';

import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';

import { promisedPayday } from './paydays';

export interface Countdown {
  /** Null when no date can be promised. */
  nights: number | null;
  words: string;
  sentence: string;
}

/** What a child is told of the next allowance. Nothing, if there is none or it is paused. */
export function useCountdown(child: Child): Countdown | null {
  const {
    allowances: { moons },
    format,
  } = useTexts();
  const now = useNow();
  const payday = promisedPayday(child, now);
  if (payday) {
    const nights = daysBetween(saoPauloDate(now), payday.date);
    return {
      nights,
      words: moons.words(nights),
      sentence: moons.sentence(nights, format.money(payday.cents)),
    };
  }
  return child.allowances.some(({ unpaidOn }) => unpaidOn)
    ? { nights: null, words: moons.late, sentence: moons.late }
    : null;
}
