import {
  canRequestCard,
  CARD_STATES,
  cardStateAfter,
  categoryOfPurchase,
  offeredCardActions,
} from '@pataca/domain';
import { expect, test } from 'vitest';

test.each(['in_store', 'online'])('betting is under other, %s', (channel) => {
  expect(categoryOfPurchase('7995', channel)).toBe('other');
});

test('bought online is online whatever the shop sells, and an unlisted code is other', () => {
  expect([
    categoryOfPurchase('5942', 'in_store'),
    categoryOfPurchase('5942', 'online'),
    categoryOfPurchase('0742', 'in_store'),
  ]).toEqual(['stationery_books', 'online', 'other']);
});

test.each([
  ['issue', ['issued', 'issued', null, null, null]],
  ['activate', [null, 'active', 'active', null, null]],
  ['block', [null, null, 'blocked', 'blocked', null]],
  ['unblock', [null, null, 'active', 'active', null]],
  ['lost', ['cancelled', 'cancelled', 'cancelled', 'cancelled', 'cancelled']],
])('%s takes requested, issued, active, blocked and cancelled to %j', (action, expected) => {
  expect(CARD_STATES.map((state) => cardStateAfter(state, action))).toEqual(expected);
});

test('the app offers only the actions that change the state', () => {
  expect(CARD_STATES.map(offeredCardActions)).toEqual([
    ['lost'],
    ['activate', 'lost'],
    ['block', 'lost'],
    ['unblock', 'lost'],
    [],
  ]);
  expect([null, ...CARD_STATES].filter(canRequestCard)).toEqual([null, 'cancelled']);
});
