import type { Schedule } from './schedule';

/** `request` is the child's own saving, or a withdrawal that they asked for. */
export const MOVE_ORIGINS = ['guardian', 'request', 'allowance', 'bonus', 'clearing', 'closing'] as const;
export type MoveOrigin = (typeof MOVE_ORIGINS)[number];

export const BONUS_SCHEDULE: Schedule = { every: 'month', day: 1 };

interface Savings {
  savedCents: number;
  targetCents: number;
}

/** Rounded down. */
export function percentOf(cents: number, percent: number): number {
  return Math.floor((cents * percent) / 100);
}

export function roomInGoal({ savedCents, targetCents }: Savings): number {
  return Math.max(0, targetCents - savedCents);
}

/** The bonus that a goal would get as it stands. */
export function bonusCentsOf(goal: Savings & { bonusPercent: number }): number {
  return Math.min(percentOf(goal.savedCents, goal.bonusPercent), roomInGoal(goal));
}
