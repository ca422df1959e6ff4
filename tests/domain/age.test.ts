import { ageAt, qualifiesByAge } from '@pataca/domain';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'America/Sao_Paulo', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a 1 March birthday comes at midnight in São Paulo on a machine in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(ageAt('2018-03-01', new Date('2027-03-01T02:59:59Z'))).toBe(8);
    expect(ageAt('2018-03-01', new Date('2027-03-01T03:00:00Z'))).toBe(9);
  },
);

test('a 29 February birthday falls on 1 March in other years', () => {
  const ageOn = (day) => ageAt('2020-02-29', new Date(`${day}T15:00:00Z`));
  expect(['2026-02-28', '2026-03-01', '2028-02-28', '2028-02-29'].map(ageOn)).toEqual([5, 6, 7, 8]);
});

test('a child qualifies from the 6th birthday to the day before the 13th', () => {
  const qualifiesOn = (day) => qualifiesByAge('2015-06-10', new Date(`${day}T15:00:00Z`));
  expect(['2021-06-09', '2021-06-10', '2028-06-09', '2028-06-10'].map(qualifiesOn)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
