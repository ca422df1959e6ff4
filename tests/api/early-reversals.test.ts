import { expect, test } from 'vitest';

import { newFamily, newId, read, times } from '../support/api';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const issuer = (event) => read(server.partners.issuer(event));
const reversalOf = ({ id: purchaseId }, more) => ({
  id: newId(),
  type: 'purchase.reversed',
  purchaseId,
  ...more,
});
const newCardHolder = async () => (await newFamily(server, { childCents: 5000 })).child;

test('a whole reversal that names its card is remembered, and its purchase is then late and leaves no entry', async () => {
  const child = await newCardHolder();
  const purchase = child.purchase(2000);
  const reversal = reversalOf(purchase, { cardId: child.cardId });

  expect(await times(2, () => issuer(reversal))).toMatchObject([{ creditedCents: 0 }, { creditedCents: 0 }]);
  for (const reply of await times(2, () => issuer(purchase)))
    expect(reply).toMatchObject({ status: 'declined', declineReason: 'late' });
  expect((await issuer(reversalOf(purchase, { amountCents: 5 }))).creditedCents).toBe(0);
  expect(await child.entries()).toMatchObject([{ balanceAfterCents: 5000 }]);
});

test.each([
  ['no card', undefined],
  ['an unknown card', newId()],
])(
  'one that names %s gets 404 at first, and is remembered when retried a minute later',
  async (_what, cardId) => {
    const purchase = (await newCardHolder()).purchase(2000);
    const reversal = reversalOf(purchase, { cardId });
    const outcomeAfterSeconds = async (seconds) => {
      server.clock.advanceMinutes(seconds / 60);
      return (await issuer(reversal)).outcome;
    };

    expect([
      await outcomeAfterSeconds(600),
      await outcomeAfterSeconds(40),
      await outcomeAfterSeconds(20),
    ]).toEqual(['not_found', 'not_found', 'ok']);
    expect((await issuer(purchase)).declineReason).toBe('late');
  },
);

test.each([
  ['purchase.cleared', { chargedCents: 700 }, 4300],
  ['card.credited', { creditedCents: 700 }, 5700],
])(
  'a remembered reversal does not swallow the %s that has the id it names',
  async (type, reply, balanceCents) => {
    const child = await newCardHolder();
    const event = child.purchase(700, { type });
    await issuer(reversalOf(event, { cardId: child.cardId }));

    expect(await times(2, () => issuer(event))).toMatchObject([reply, reply]);
    expect((await issuer({ ...event, amountCents: 1 })).outcome).toBe('id_reused');
    expect(await child.state()).toMatchObject({ balanceCents });
  },
);

test("a reversal is remembered although another card's clearing has named the same purchase", async () => {
  const [child, other] = await times(2, newCardHolder);
  const purchase = child.purchase(2000);
  await issuer(other.purchase(100, { type: 'purchase.cleared', purchaseId: purchase.id }));
  await issuer(reversalOf(purchase, { cardId: child.cardId }));
  expect((await issuer(purchase)).declineReason).toBe('late');
});

test('a partial reversal waits for its purchase however long that takes', async () => {
  const child = await newCardHolder();
  const purchase = child.purchase(2000);
  const reversal = reversalOf(purchase, { cardId: child.cardId, amountCents: 500 });
  await issuer(reversal);
  server.clock.advanceMinutes(5);

  expect((await issuer(reversal)).outcome).toBe('not_found');
  expect([(await issuer(purchase)).status, (await issuer(reversal)).creditedCents]).toEqual([
    'approved',
    500,
  ]);
});

test('a purchase and its reversal at the same moment never leave the child debited', async () => {
  const child = await newCardHolder();
  for (let round = 0; round < 20; round++) {
    const purchase = child.purchase(100);
    const events = [purchase, reversalOf(purchase, { cardId: child.cardId })];
    const replies = await Promise.all((round % 2 ? events : events.reverse()).map(issuer));
    const { status, creditedCents } = Object.assign({}, ...replies);
    expect(`${status} ${creditedCents}`).toMatch(/^(approved 100|declined 0)$/);
  }
  expect((await child.state()).balanceCents).toBe(5000);
});
