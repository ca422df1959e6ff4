import { setInterval as every } from 'node:timers/promises';

import type { CardOrder } from '@pataca/domain';
import { randomCode } from '@pataca/server/platform/random-code';

import type { Partners } from './partners';

const ROUND_MS = 2_000;

export async function issueOrderedCards(partners: Partners): Promise<void> {
  const { orders } = (await (await partners.cardOrders()).json()) as { orders: CardOrder[] };
  for (const { cardId } of orders)
    await partners.issuer({ type: 'card.issued', cardId, last4: randomCode('0123456789', 4) });
}

/** The issuer's side of a card request: each ordered card is issued after a moment. */
export async function keepIssuingCards(partners: Partners): Promise<void> {
  for await (const _round of every(ROUND_MS)) await issueOrderedCards(partners).catch(console.error);
}
