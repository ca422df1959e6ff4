import { countOut, formatReais, formatRoundReais, sayReais, withSpokenAmounts } from '@pataca/domain';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const anyAmount = fc.oneof(fc.nat(30_000), fc.nat(99_999_999_999));

test.each([
  [0, 'zero reais', 'zero reais'],
  [1, 'um centavo', 'one centavo'],
  [100, 'um real', 'one real'],
  [101, 'um real e um centavo', 'one real and one centavo'],
  [1600, 'dezesseis reais', 'sixteen reais'],
  [2450, 'vinte e quatro reais e cinquenta centavos', 'twenty-four reais and fifty centavos'],
  [100_00, 'cem reais', 'one hundred reais'],
  [101_00, 'cento e um reais', 'one hundred and one reais'],
  [555_00, 'quinhentos e cinquenta e cinco reais', 'five hundred and fifty-five reais'],
  [1000_00, 'mil reais', 'one thousand reais'],
  [1020_00, 'mil e vinte reais', 'one thousand and twenty reais'],
  [1100_00, 'mil e cem reais', 'one thousand one hundred reais'],
  [2345_00, 'dois mil trezentos e quarenta e cinco reais', 'two thousand three hundred and forty-five reais'],
  [100_000_00, 'cem mil reais', 'one hundred thousand reais'],
  [1_000_000_00, 'um milhão de reais', 'one million reais'],
  [2_500_000_00, 'dois milhões e quinhentos mil reais', 'two million five hundred thousand reais'],
  [-350, 'menos três reais e cinquenta centavos', 'minus three reais and fifty centavos'],
])('%i centavos are said as "%s"', (cents, pt, en) => {
  expect([sayReais(cents, 'pt'), sayReais(cents, 'en')]).toEqual([pt, en]);
});

test.each([
  ['Você tem R$\u00a024,50.', 'Você tem vinte e quatro reais e cinquenta centavos.'],
  ['Só r$5, tá? Ou R$ 2.5', 'Só cinco reais, tá? Ou dois reais e cinquenta centavos'],
  ['+R$ 1.000 e -R$ 3', 'mil reais e menos três reais'],
  ['de R$ 5-R$ 10', 'de cinco reais-dez reais'],
  ['R$ sem número, 3 balas', 'R$ sem número, 3 balas'],
])('the amounts in "%s" are spelt out', (written, said) => {
  expect(withSpokenAmounts(written, 'pt')).toBe(said);
});

test('whatever amount a screen writes is said as that amount', () => {
  fc.assert(
    fc.property(
      anyAmount,
      fc.constantFrom('pt', 'en'),
      fc.constantFrom(formatReais, formatRoundReais),
      (cents, language, write) => {
        const said = withSpokenAmounts(write(cents, language), language);
        expect(said).toBe(sayReais(cents, language));
        expect(said).not.toMatch(/\d|undefined| {2}/);
      },
    ),
    { seed: 1 },
  );
});

test('R$ 24,50 is counted out as a twenty, two twos and a fifty-centavo coin', () => {
  expect(countOut(2450)).toEqual([
    { cents: 2000, count: 1 },
    { cents: 200, count: 2 },
    { cents: 50, count: 1 },
  ]);
  expect([countOut(0), countOut(-500)]).toEqual([[], []]);
});

test('the notes and coins add up to the sum', () => {
  fc.assert(
    fc.property(anyAmount, (total) => {
      expect(countOut(total).reduce((sum, { cents, count }) => sum + cents * count, 0)).toBe(total);
    }),
    { seed: 1 },
  );
});
