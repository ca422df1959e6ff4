import { expect, test } from 'vitest';

import { roomSentence } from '@/features/limits/describe-limit';
import { statusOf, storyOf } from '@/features/requests/describe-request';
import { CATALOGUES } from '@/i18n/use-texts';

test.each([
  ['money', 'You asked for R$3.00 and got R$2.00.'],
  ['task', 'It is worth R$3.00, and this time you earned R$2.00.'],
  ['withdraw', 'You asked for R$3.00 and can spend R$2.00 of it.'],
  ['goal', 'You can start saving for it.'],
])('a yes for less to a request of kind %s says what really happened', (kind, detail) => {
  const onServer = { kind, amountCents: 300, approvedAmountCents: 200 };
  const request = { ...onServer, standing: 'approved', onServer };
  expect(storyOf(request, { guardians: [] }, CATALOGUES.en).detail).toBe(detail);
  expect(statusOf(request, CATALOGUES.en)).toBe(kind === 'goal' ? 'Approved' : 'Approved at R$2.00');
});

test.each([
  ['Lanche de novo amanhã', 'day', 500],
  ['Lanche de novo amanhã, se chegar dinheiro', 'day', 0],
  ['Lanche de novo quando chegar dinheiro', null, 0],
])('with no room left, a child is promised only what will hold: %s', (words, period, availableCents) => {
  expect(roomSentence({ cents: 0, period }, 'snack_bars', { availableCents }, CATALOGUES.pt)).toBe(words);
});

test.each(['pt', 'en'])('no two pictures share a name in %s', (language) => {
  const names = Object.values(CATALOGUES[language].pictures.names);
  expect([...new Set(names)]).toEqual(names);
});
