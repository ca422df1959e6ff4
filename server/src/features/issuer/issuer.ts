import { issuerEventInput } from '@pataca/domain';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';
import { Deadline } from '../../platform/deadline';
import { cards } from '../cards/cards';
import { purchases } from '../purchases/purchases';

/** A till gives up after 2 seconds, and a decision that is on its way must still reach it. */
const DECISION_DEADLINE_MS = 1_500;

/** Hands each of the card issuer's calls to the feature that it is about. */
export function issuer(core: Core): void {
  core.routes.push(
    route('post', '/issuer/events', 'issuer', async ({ body, request }) => {
      const event = body(issuerEventInput);
      switch (event.type) {
        case 'card.issued':
          return { card: await core.serviceOf(cards).markIssued(event) };
        case 'purchase.requested': {
          const deadline = new Deadline(DECISION_DEADLINE_MS, () => !request.socket.writable);
          return core.serviceOf(purchases).decide(event, deadline);
        }
        case 'purchase.reversed':
          return { creditedCents: await core.serviceOf(purchases).reverse(event) };
      }
    }),
    route('get', '/issuer/card-orders', 'issuer', async () => ({
      orders: await core.serviceOf(cards).orders(),
    })),
  );
}
