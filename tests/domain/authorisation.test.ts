import { CATEGORIES, judgePurchase, switchesAllowing } from '@pataca/domain';
import { expect, test } from 'vitest';

const now = new Date('2027-03-10T15:00:00Z');
const till = { mcc: '5812', channel: 'in_store' };
const lunch = { ...till, shopName: 'La Boca', category: 'restaurants', country: 'AR', amountCents: 2000 };
const betting = { ...lunch, mcc: '7995', category: 'other' };
const shop = (rule, at = lunch) => ({ name: 'LA  BÓCA', country: 'AR', rule, tills: [at] });
const passAt = (attempt) => ({ ...attempt, expiresAt: '2027-03-10T15:00:00.001Z' });

const RULES_IN_ORDER = ['blocked', 'shop', 'category', 'abroad', 'funds', 'limit'];
const combinations = Array.from({ length: 64 }, (_, bits) =>
  RULES_IN_ORDER.filter((_rule, index) => bits & (1 << index)),
);
const breaking = (broken) => ({
  cardState: broken.includes('blocked') ? 'blocked' : 'active',
  shops: broken.includes('shop') ? [shop('block')] : [],
  categories: switchesAllowing(broken.includes('category') ? ['snack_bars'] : CATEGORIES),
  allowAbroad: !broken.includes('abroad'),
  abroadUntil: null,
  availableCents: broken.includes('funds') ? 1999 : 2000,
  limits: [
    {
      category: null,
      period: 'day',
      amountCents: 2500,
      spentCents: broken.includes('limit') ? 501 : 500,
      resetsAt: '2027-03-11T03:00:00.000Z',
    },
  ],
  passes: [],
});

test('every combination of broken rules gives just those obstacles, in order', () => {
  for (const broken of combinations)
    expect(judgePurchase(breaking(broken), lunch, now)).toEqual({ obstacles: broken });
});

test('a pass leaves only blocked and funds, and is used only where it turns a no into a yes', () => {
  const pass = passAt(lunch);
  for (const broken of combinations) {
    const obstacles = broken.filter((reason) => ['blocked', 'funds'].includes(reason));
    expect(judgePurchase({ ...breaking(broken), passes: [pass] }, lunch, now)).toEqual({
      obstacles,
      usedPass: broken.length > 0 && obstacles.length === 0 ? pass : undefined,
    });
  }
});

test('an allowed shop lifts category and abroad, and nothing else', () => {
  const rules = { ...breaking(RULES_IN_ORDER), shops: [shop('allow')] };
  expect(judgePurchase(rules, lunch, now).obstacles).toEqual(['blocked', 'funds', 'limit']);
});

test.each(['requested', 'issued', 'blocked', 'cancelled', null])(
  'a card that is %s declines as blocked',
  (cardState) => {
    expect(judgePurchase({ ...breaking([]), cardState }, lunch, now).obstacles).toEqual(['blocked']);
  },
);

test('no switch, shop rule or pass allows betting', () => {
  const rules = { ...breaking([]), shops: [shop('allow', betting)], passes: [passAt(betting)] };
  expect(judgePurchase(rules, betting, now)).toEqual({ obstacles: ['category'] });
});
