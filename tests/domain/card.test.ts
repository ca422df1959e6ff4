import {
  canRequestCard,
  CARD_STATES,
  cardStateAfter,
  CATEGORIES,
  categoryOfPurchase,
  obstaclesTo,
  offeredCardActions,
  switchesAllowing,
} from '@pataca/domain';
import { expect, test } from 'vitest';

const RULES_IN_ORDER = ['blocked', 'category', 'abroad', 'funds'];
const combinations = Array.from({ length: 16 }, (_, bits) => [
  RULES_IN_ORDER.filter((_rule, index) => bits & (1 << index)),
]);
const everythingAllowed = {
  cardState: 'active',
  categories: switchesAllowing(CATEGORIES),
  allowAbroad: true,
  balanceCents: 2000,
};
const lunch = { mcc: '5812', channel: 'in_store', country: 'AR', amountCents: 2000 };

test.each(combinations)('breaking %j gives those obstacles, in order', (broken) => {
  const rules = {
    cardState: broken.includes('blocked') ? 'blocked' : 'active',
    categories: switchesAllowing(broken.includes('category') ? ['snack_bars'] : ['restaurants']),
    allowAbroad: !broken.includes('abroad'),
    balanceCents: broken.includes('funds') ? 1999 : 2000,
  };
  expect(obstaclesTo(rules, lunch)).toEqual(broken);
});

test.each(['requested', 'issued', 'blocked', 'cancelled'])(
  'a card that is %s declines as blocked',
  (cardState) => {
    expect(obstaclesTo({ ...everythingAllowed, cardState }, lunch)).toEqual(['blocked']);
  },
);

test.each(['in_store', 'online'])('no switch allows betting, %s', (channel) => {
  expect(obstaclesTo(everythingAllowed, { ...lunch, mcc: '7995', channel })).toEqual(['category']);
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
