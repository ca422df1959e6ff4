import { expect, test } from '@jest/globals';

import { maskPairingCode } from '@/features/pairing/code-mask';
import { maskDate } from '@/i18n/typed-date';

const keyByKey = (mask, keys) => Array.from(keys).reduce((shown, key) => mask(shown + key), '');

test.each(['01032018', '01/03/2018', '1/3/2018', '1-3-2018', '01.03.2018', '1 3 2018'])(
  'the birth date %s reads 01/03/2018, typed or pasted',
  (typed) => {
    expect([keyByKey(maskDate, typed), maskDate(` ${typed} `)]).toEqual(['01/03/2018', '01/03/2018']);
  },
);

test('a birth date pasted year first is turned round', () => {
  expect(maskDate('2018-03-01')).toBe('01/03/2018');
});

test.each(['abcd2345', 'ABCD-2345', 'abcd 2345', 'ab cd – 23 45'])(
  'the pairing code %s reads ABCD-2345, typed or pasted',
  (typed) => {
    expect([keyByKey(maskPairingCode, typed), maskPairingCode(typed)]).toEqual(['ABCD-2345', 'ABCD-2345']);
  },
);
