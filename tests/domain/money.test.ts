import {
  exchangeRate,
  formatForeignAmount,
  formatReais,
  formatRoundReais,
  formatSignedReais,
} from '@pataca/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const plain = (text) => text.replaceAll('\u00a0', ' ');

test.each([
  [0, 'R$ 0,00', 'R$0.00'],
  [1, 'R$ 0,01', 'R$0.01'],
  [123456, 'R$ 1.234,56', 'R$1,234.56'],
  [-850, '-R$ 8,50', '-R$8.50'],
  [Number.MAX_SAFE_INTEGER, 'R$ 90.071.992.547.409,91', 'R$90,071,992,547,409.91'],
])('%i centavos read %s and %s', (cents, portuguese, english) => {
  expect(plain(formatReais(cents, 'pt'))).toBe(portuguese);
  expect(formatReais(cents, 'en')).toBe(english);
});

test('a credit carries a plus, and a round amount can drop its centavos', () => {
  expect([formatSignedReais(5000, 'en'), formatRoundReais(5000, 'en'), formatRoundReais(5050, 'en')]).toEqual(
    ['+R$50.00', 'R$50', 'R$50.50'],
  );
});

test.each([
  ['JPY', 'JPY 12,345'],
  ['CLP', 'CLP 12,345'],
  ['USD', 'USD 123.45'],
  ['KWD', 'KWD 12.345'],
])('%s keeps its own decimals', (currency, expected) => {
  expect(plain(formatForeignAmount(12345, currency, 'en'))).toBe(expected);
});

test('no digit of any amount is lost or changed in formatting', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), fc.constantFrom('pt', 'en'), (cents, language) => {
      expect(Number(formatReais(cents, language).replace(/\D/g, ''))).toBe(cents);
    }),
    { seed: 1 },
  );
});

test.each([
  [3000, 550, 'USD', { minorUnits: 100, cents: 545 }],
  [1450, 2500, 'CLP', { minorUnits: 1000, cents: 580 }],
  [2000, 450_000, 'ARS', { minorUnits: 100_000, cents: 444 }],
  [3500, 2000, 'KWD', { minorUnits: 1000, cents: 1750 }],
])(
  '%i centavos for %i minor units of %s is quoted for a round amount worth a real or more',
  (cents, price, currency, rate) => {
    expect(exchangeRate(cents, price, currency)).toEqual(rate);
  },
);
