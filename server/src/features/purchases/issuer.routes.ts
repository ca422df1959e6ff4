import { issuerEventInput } from '@pataca/domain';

import { route, type Route } from '../../core/callers/route';
import type { CardService } from '../cards/card.service';

import type { PurchaseService } from './purchase.service';

export function issuerRoutes(cards: CardService, purchases: PurchaseService): Route[] {
  return [
    route('post', '/issuer/events', 'issuer', async ({ body }) => {
      const event = body(issuerEventInput);
      switch (event.type) {
        case 'card.issued':
          return { card: await cards.markIssued(event) };
        case 'purchase.requested':
          return purchases.decide(event);
        case 'purchase.reversed':
          return { creditedCents: await purchases.reverse(event) };
      }
    }),
    route('get', '/issuer/card-orders', 'issuer', async () => ({ orders: await cards.orders() })),
  ];
}
