import type { Language } from './language';
import { centsOfWritten, decimalSeparator, formatRoundReais } from './money';

export type AmountTrouble = 'ambiguous' | 'unreadable';
export type AmountReading = { cents: number; trouble?: never } | { cents?: never; trouble: AmountTrouble };

const CURRENCY = /^(r\$|brl)|(r\$|brl|reais|real)$/gi;
/** Plain digits, or groups of three that all follow one mark. Then, perhaps, a mark and the centavos. */
const AMOUNT = /^(\d{0,12}|[1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3}){0,2})(?:([.,])(\d{0,2}))?$/;
/** Well above the ceiling, so that an amount above it can be keyed in and be told why it is refused. */
const KEYABLE = /^(\d{0,6})(?:([.,])(\d{0,2}))?$/;

/**
 * Reads reais as people type or paste them, in either language's notation. Blank text is zero.
 * The language settles only a lone mark before three digits: its own thousands mark means thousands,
 * while its decimal mark may be the other language's thousands or one digit too many.
 */
export function readAmount(text: string, language: Language): AmountReading {
  const bare = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(CURRENCY, '')
    .trim();
  const match = AMOUNT.exec(bare);
  const [, reais = '', groupMark, decimalMark, centavos = ''] = match ?? [];
  if (!match || (groupMark && groupMark === decimalMark)) return { trouble: 'unreadable' };
  if (groupMark === decimalSeparator(language) && !decimalMark && reais.split(groupMark).length === 2)
    return { trouble: 'ambiguous' };
  return { cents: centsOfWritten(reais, centavos) };
}

function rekeyed(text: string, language: Language, change: (keys: string) => string): string {
  const keys = change(text.replace(new RegExp(`[^\\d${decimalSeparator(language)}]`, 'g'), ''));
  const match = KEYABLE.exec(keys);
  if (!match) return text;
  const [, reais, mark = '', centavos = ''] = match;
  return keys && `${formatRoundReais(Number(reais) * 100, language)}${mark}${centavos}`;
}

/** Adds a digit or the decimal mark to what the keypad has written. Reais come first: 5 is five reais. */
export function withAmountKey(text: string, key: string, language: Language): string {
  return rekeyed(text, language, (keys) => keys + key);
}

export function withoutLastAmountKey(text: string, language: Language): string {
  return rekeyed(text, language, (keys) => keys.slice(0, -1));
}
