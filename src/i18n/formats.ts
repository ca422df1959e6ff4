import {
  decimalSeparator,
  formatForeignAmount,
  formatReais,
  formatRoundReais,
  formatSignedReais,
  readAmount,
  type AmountReading,
  type Language,
} from '@pataca/domain';
import type { Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

type Instant = Date | string | number;

/** `new Date` would take a bare date such as a due date for midnight in UTC, which in Brazil is the day before. */
const asDate = (instant: Instant): Date =>
  typeof instant === 'string' ? parseISO(instant) : new Date(instant);

interface Conventions {
  language: Language;
  locale: Locale;
  today: string;
  yesterday: string;
  patterns: Record<'day' | 'dayOfYear' | 'monthOfYear', string>;
  countries: Record<string, string | string[]>;
}

export interface Formats {
  decimalKey: string;
  readAmount: (text: string) => AmountReading;
  /** Zero for text that is no amount. */
  centsOf: (text: string) => number;
  money: (cents: number) => string;
  signedMoney: (cents: number) => string;
  roundMoney: (cents: number) => string;
  foreignMoney: (minorUnits: number, currency: string) => string;
  time: (instant: Instant) => string;
  date: (instant: Instant) => string;
  dateAndTime: (instant: Instant) => string;
  /** "Today", "Yesterday" or the date, in the phone's time zone. */
  day: (instant: Instant, now: Instant) => string;
  dayAndTime: (instant: Instant, now: Date) => string;
  month: (instant: Instant) => string;
  monthOfYear: (instant: Instant) => string;
  minutesAndSeconds: (seconds: number) => string;
  country: (code: string) => string;
}

export function createFormats({
  language,
  locale,
  today,
  yesterday,
  patterns,
  countries,
}: Conventions): Formats {
  const inPattern =
    (pattern: string) =>
    (instant: Instant): string =>
      format(asDate(instant), pattern, { locale });
  const time = inPattern('HH:mm');
  function day(instant: Instant, now: Instant): string {
    const [date, current] = [asDate(instant), asDate(now)];
    const pattern = date.getFullYear() === current.getFullYear() ? patterns.day : patterns.dayOfYear;
    return [today, yesterday][differenceInCalendarDays(current, date)] ?? inPattern(pattern)(date);
  }

  return {
    decimalKey: decimalSeparator(language),
    readAmount: (text) => readAmount(text, language),
    centsOf: (text) => readAmount(text, language).cents ?? 0,
    money: (cents) => formatReais(cents, language),
    signedMoney: (cents) => formatSignedReais(cents, language),
    roundMoney: (cents) => formatRoundReais(cents, language),
    foreignMoney: (minorUnits, currency) => formatForeignAmount(minorUnits, currency, language),
    time,
    date: inPattern(patterns.dayOfYear),
    dateAndTime: inPattern(`${patterns.dayOfYear}, HH:mm`),
    day,
    dayAndTime: (instant, now) => `${day(instant, now)}, ${time(instant)}`,
    month: inPattern('MMMM'),
    monthOfYear: (instant) =>
      inPattern(patterns.monthOfYear)(instant).replace(/^./, (initial) => initial.toUpperCase()),
    minutesAndSeconds: (seconds) =>
      `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`,
    country: (code) => [countries[code]].flat()[0] ?? code,
  };
}
