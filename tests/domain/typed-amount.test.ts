import {
  decimalSeparator,
  formatReais,
  formatRoundReais,
  readAmount,
  withAmountKey,
  withoutLastAmountKey,
} from '@pataca/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const anyLanguage = fc.constantFrom('pt', 'en');
const inBoth = (text) => [readAmount(text, 'pt'), readAmount(text, 'en')];
const keyed = (keys, language) =>
  Array.from(keys).reduce(
    (text, key) => (key === '<' ? withoutLastAmountKey(text, language) : withAmountKey(text, key, language)),
    '',
  );

test.each([
  ['20', 2000],
  ['21,1', 2110],
  ['R$ 15', 1500],
  ['12,5', 1250],
  ['12.50', 1250],
  ['1.234,56', 123_456],
  ['1,234.56', 123_456],
  ['1\u202f234,56', 123_456],
  ['1.000.000', 100_000_000],
  [' r$\u00a07,00\n', 700],
  ['\u200e20 reais', 2000],
  ['BRL 3', 300],
  ['１２', 1200],
  [',5', 50],
  ['12,', 1200],
  ['', 0],
])('%j is %i centavos in both languages', (text, cents) => {
  expect(inBoth(text)).toEqual([{ cents }, { cents }]);
});

test('a lone mark before three digits is thousands in the language that writes them so, and is never guessed in the other', () => {
  expect(inBoth('2.000')).toEqual([{ cents: 200_000 }, { trouble: 'ambiguous' }]);
  expect(inBoth('R$2,000')).toEqual([{ trouble: 'ambiguous' }, { cents: 200_000 }]);
});

test.each(['vinte', '-5', 'US$ 5', '1e3', '12 50', '1,2,3', '0,505', '1.234.56', '12,3456', '9'.repeat(20)])(
  '%s is refused',
  (text) => {
    expect(inBoth(text)).toEqual([{ trouble: 'unreadable' }, { trouble: 'unreadable' }]);
  },
);

test('any amount that the app writes reads back the same in that language, and as nothing else in the other', () => {
  const anyCents = fc.oneof(
    fc.nat(10 ** 9),
    fc.nat(10 ** 7).map((reais) => reais * 100),
  );
  fc.assert(
    fc.property(anyCents, anyLanguage, anyLanguage, (cents, written, read) => {
      expect(readAmount(formatReais(cents, written), read)).toEqual({ cents });
      expect(readAmount(formatRoundReais(cents, written), read)).toBeOneOf(
        written === read ? [{ cents }] : [{ cents }, { trouble: 'ambiguous' }],
      );
    }),
    { seed: 11, numRuns: 1000 },
  );
});

test.each([
  ['5', 'R$5'],
  ['5.5', 'R$5.5'],
  ['.05', 'R$0.05'],
  ['007', 'R$7'],
  ['1..109', 'R$1.10'],
  ['2000', 'R$2,000'],
  ['2000<', 'R$200'],
  ['12.<<<<', ''],
])('the keys %s write %j', (keys, text) => {
  expect(keyed(keys, 'en')).toBe(text);
});

test('whatever is keyed reads as the digits shown', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...'0123456789.<')), anyLanguage, (keys, language) => {
      const text = keyed(keys.join('').replaceAll('.', decimalSeparator(language)), language);
      const shown = Number(keyed(keys, 'en').replace(/[^\d.]/g, ''));
      expect(readAmount(text, language)).toEqual({ cents: Math.round(shown * 100) });
    }),
    { seed: 11, numRuns: 1000 },
  );
});
