import { saoPauloDate } from './periods';

const YOUNGEST_AGE = 6;
export const OLDEST_AGE = 12;

/** Compares dates as text, so no time zone moves a birthday, and 29 February falls on 1 March. */
export function ageAt(birthDate: string, now: Date): number {
  const today = saoPauloDate(now);
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export function qualifiesByAge(birthDate: string, now: Date): boolean {
  const age = ageAt(birthDate, now);
  return age >= YOUNGEST_AGE && age <= OLDEST_AGE;
}

/** A child who has since turned 13 can still have a mistyped date put right. */
export function canCorrectBirthDate(birthDate: string, openedAt: Date, now: Date): boolean {
  return qualifiesByAge(birthDate, now) || qualifiesByAge(birthDate, openedAt);
}

const FLUENT_READING_AGE = 8;

/** Until a guardian says otherwise. */
export function isEarlyReaderByAge(birthDate: string, now: Date): boolean {
  return ageAt(birthDate, now) < FLUENT_READING_AGE;
}
