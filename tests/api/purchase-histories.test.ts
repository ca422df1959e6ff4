import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { newCardHolder } from '../support/card-holder';
import { serverForFile } from '../support/servers';

const server = serverForFile();
const START_CENTS = 1_000_000;
const newRichHolder = () => newCardHolder(server, { bankCents: START_CENTS, childCents: START_CENTS });

const amounts = (most) => fc.array(fc.integer({ min: 1, max: 4000 }), { maxLength: most });
const history = fc.record({
  authorised: fc.integer({ min: 1000, max: 4000 }),
  declined: fc.constantFrom(false, false, false, true),
  partReleased: fc.constantFrom(0, 0, 1, 999),
  allReleased: fc.constantFrom(false, false, true),
  clearings: amounts(2),
  credits: amounts(2),
});

/** The model sees a whole history at once, and knows nothing of order. */
function trueCost({ authorised, declined, partReleased, allReleased, clearings, credits }) {
  const sum = (list) => list.reduce((total, cents) => total + cents, 0);
  const held = declined || allReleased ? 0 : authorised - partReleased;
  return (clearings.length > 0 ? sum(clearings) : held) - sum(credits);
}

function eventsOf(child, { authorised, declined, partReleased, allReleased, clearings, credits }) {
  const request = child.purchase(authorised, declined ? { mcc: '7995' } : {});
  const later = (type) => (amountCents) => child.purchase(amountCents, { type, purchaseId: request.id });
  return [
    request,
    ...[partReleased || [], allReleased ? [undefined] : []].flat().map(later('purchase.reversed')),
    ...clearings.map(later('purchase.cleared')),
    ...credits.map(later('card.credited')),
  ];
}

const everyOrder = (items) =>
  items.length <= 1
    ? [items]
    : items.flatMap((item, index) => everyOrder(items.toSpliced(index, 1)).map((rest) => [item, ...rest]));

/** As an issuer does: each batch at once, and what got a 404 again at the end. */
async function deliver({ issuer }, batches) {
  const tooEarly = [];
  for (const batch of batches)
    await Promise.all(batch.map(async (event) => (await issuer(event)).http === 404 && tooEarly.push(event)));
  for (const event of tooEarly) await issuer(event);
}

test("a purchase's events end at the model's balance in every order, with one of them repeated", async () => {
  const shortHistory = history.filter((each) =>
    [2, 3].includes(
      [each.partReleased, each.allReleased, ...each.clearings, ...each.credits].filter(Boolean).length,
    ),
  );
  await fc.assert(
    fc.asyncProperty(shortHistory, async (purchase) => {
      const holder = await newRichHolder();
      const orders = everyOrder([...eventsOf(holder.child, purchase).keys()]);
      for (const [count, order] of orders.entries()) {
        const events = eventsOf(holder.child, purchase);
        await deliver(
          holder,
          [...order, count % events.length].map((index) => [events[index]]),
        );
        expect(await holder.balance(), `in the order ${order}`).toBe(
          START_CENTS - (count + 1) * trueCost(purchase),
        );
      }
    }),
    { seed: 13, numRuns: 10, endOnFailure: true },
  );
});

test('several purchases whose events all come twice, shuffled and four at a time, end as the model does', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(history, { minLength: 2, maxLength: 5 }), fc.nat(), async (purchases, seed) => {
      const holder = await newRichHolder();
      const events = purchases
        .flatMap((purchase) => eventsOf(holder.child, purchase))
        .flatMap((event) => [event, event]);
      const [shuffled] = fc.sample(fc.shuffledSubarray(events, { minLength: events.length }), {
        seed,
        numRuns: 1,
      });
      await deliver(
        holder,
        Array.from({ length: Math.ceil(events.length / 4) }, () => shuffled.splice(0, 4)),
      );

      const entries = await holder.child.entries();
      const costing = new Set(
        entries.filter(({ purchase }) => purchase?.chargedCents > 0).map(({ refId }) => refId),
      );
      const balanceCents = purchases.reduce((cents, purchase) => cents - trueCost(purchase), START_CENTS);
      expect(await holder.child.state()).toMatchObject({ balanceCents, unexplainedCount: costing.size });
      expect(entries.reduce((cents, entry) => cents + entry.amountCents, 0)).toBe(balanceCents);
    }),
    { seed: 14, numRuns: 8 },
  );
});
