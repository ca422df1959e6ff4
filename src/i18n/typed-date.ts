import { formatWithMask } from 'react-native-mask-input';
import { z } from 'zod';

import { translated } from './describe-issue';
import type { Texts } from './use-texts';

// The library's date mask drops the digits of an impossible date in silence. Ours lets it be refused by name.
const DATE_MASK = Array.from('00/00/0000', (place) => (place === '0' ? /\d/ : place));

export function maskDate(typed: string): string {
  const text = typed
    .replace(/(\d{4})-(\d\d)-(\d\d)/, '$3/$2/$1')
    // A separator after one digit means that the day or month is complete: 1/3/2018 is 01/03/2018.
    .replace(/(^|\D)(\d)(?=\D)/g, (_match, before: string, digit: string) => `${before}0${digit}`);
  return formatWithMask({ text, mask: DATE_MASK }).masked;
}

/** From day/month/year to the wire's `YYYY-MM-DD`, by text alone so that no time zone moves it. */
export function dateField(t: Texts): z.ZodType<string> {
  const toWire = (typed: string): string => typed.split('/').reverse().join('-');
  function problemWith(typed: string): string | null {
    if (typed.length < DATE_MASK.length) return t.children.dateIncomplete;
    return z.iso.date().safeParse(toWire(typed)).success ? null : t.children.noSuchDate(typed);
  }
  return z
    .string()
    .superRefine((typed, context) => {
      const problem = problemWith(typed);
      if (problem) context.addIssue({ code: 'custom', ...translated(problem) });
    })
    .transform(toWire);
}
