import { beforeAll, expect, test } from 'vitest';

import { newCardHolder } from '../support/card-holder';
import { newRuledChild } from '../support/ruled-child';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const nameless = { merchantName: '', shopName: 'MCC 5462' };
const noOriginal = { originalAmount: null, originalCurrency: null };
const PADDED = 'PAG*CantinaDaTia       SAO PAULO     BR';
let holder;

beforeAll(async () => {
  holder = await newCardHolder(server);
  await holder.guardian.put('/restrictions', { childId: holder.child.id, allowAbroad: true });
});

test.each([
  ...[undefined, null, '', '   ', '\0\0\0', {}].map((merchant) => [{ merchant }, nameless]),
  [{ merchant: 'Cantina\0\0\0' }, { merchantName: 'Cantina', shopName: 'Cantina' }],
  [{ merchant: 'Caf\ud800' }, { merchantName: 'Caf' }],
  [{ merchant: '🍦'.repeat(201) }, { merchantName: '🍦'.repeat(200) }],
  [{ merchant: 99 }, { shopName: '99' }],
  [{ merchant: PADDED }, { merchantName: PADDED, shopName: 'CantinaDaTia' }],
  [{ mcc: 5812 }, { mcc: '5812', category: 'restaurants' }],
  [{ mcc: 742 }, { mcc: '0742' }],
  ...[null, 'food', 58_140].map((mcc) => [{ mcc }, { mcc: '0000', category: 'other' }]),
  ...['BRA', ' bra ', '076', '76', 76].map((country) => [{ country }, { country: 'BR' }]),
  [{ country: 840 }, { country: 'US' }],
  ...['QQQ', '??', 999].map((country) => [{ country }, { country: 'ZZ' }]),
  ...['ONLINE', ' Online '].map((channel) => [{ channel }, { channel: 'online' }]),
  ...['', ' ', 'IN_STORE', 'In-store'].map((channel) => [{ channel }, { channel: 'in_store' }]),
  ...[32, '032', 'ars'].map((originalCurrency) => [
    { originalAmount: 900, originalCurrency },
    { originalAmount: 900, originalCurrency: 'ARS' },
  ]),
  ...['QQQ', 'XXX', 999, 0, 'dollars'].map((originalCurrency) => [
    { originalAmount: 900, originalCurrency },
    noOriginal,
  ]),
])('%j is booked', async (sent, stored) => {
  for (const type of ['purchase.requested', 'purchase.cleared', 'card.credited']) {
    const event = holder.child.purchase(1, { type, ...sent });
    expect((await holder.issuer(event)).http).toBe(200);
    expect((await holder.newest()).purchase).toMatchObject({
      ...stored,
      reference: event.id,
      declineReason: null,
    });
  }
});

test.each([
  [['snack_bars', 'online'], { status: 'approved', category: 'snack_bars', channel: 'in_store' }],
  [['snack_bars'], { declineReason: 'category', category: 'online', channel: 'online' }],
  [['online'], { declineReason: 'category', category: 'snack_bars', channel: 'in_store' }],
])('an unknown channel gets round no switch, with %j on', async (categories, booked) => {
  const { visit } = await newRuledChild(server, { categories });
  expect((await visit(100, { channel: 'moto' })).purchase).toMatchObject(booked);
});

test('a pass lets one purchase of an unknown channel through, and its clearing is booked', async () => {
  const { visit, pass, obstacles, clear } = await newRuledChild(server, { categories: [] });
  const moto = { channel: 'moto' };
  await pass(await visit(100, moto));
  expect([await obstacles(100, moto), await obstacles(100, moto)]).toEqual([[], ['category']]);
  expect((await clear(1, undefined, moto)).chargedCents).toBe(1);
});

test('a decline lists every obstacle, and a missing country counts as abroad', async () => {
  const { child, guardian, newest } = await newCardHolder(server, { categories: [] });
  await guardian.post('/card/block', { cardId: child.cardId });
  await child.buy(5001, { country: undefined });
  expect((await newest()).purchase).toMatchObject({
    declineReason: 'blocked',
    obstacles: ['blocked', 'category', 'abroad', 'funds'],
    cardLost: false,
    dispute: null,
  });
});

test('attempts on a lost card say so, and however many there are the guardian gets one mail an hour', async () => {
  const { child, guardian, mails } = await newCardHolder(server);
  const { cardId } = child;
  await child.buy(100);
  await guardian.post('/card/lost', { cardId });
  await child.giveCard();
  for (const cents of [0, 100, 200]) await child.buy(cents, { cardId, merchant: 'Visit evil.example' });

  expect((await child.entries()).map(({ purchase }) => purchase?.cardLost)).toEqual([
    true,
    true,
    false,
    undefined,
  ]);
  const [mail, ...others] = await mails(/cancel/);
  expect([mail.text.includes('4821'), mail.text.includes('evil'), others]).toEqual([true, false, []]);
  server.clock.advanceMinutes(61);
  await child.buy(100, { cardId });
  expect(await mails(/cancel/)).toHaveLength(2);
});
