import { expect, test } from 'vitest';

import { CATALOGUES } from '@/i18n/use-texts';

test('a due date is written as that day, though it starts earlier in UTC', () => {
  const { format } = CATALOGUES.en;

  expect(format.date('2027-01-01T00:00:00.000Z')).toBe('31 December 2026');
  expect(format.date('2027-01-01')).toBe('1 January 2027');
  expect(format.day('2027-01-01', '2027-01-01')).toBe('Today');
  expect(format.day('2026-12-30', '2027-01-01')).toBe('30 December 2026');
});
