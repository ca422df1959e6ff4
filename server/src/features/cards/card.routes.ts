import { cardActionInput, cardRequestInput, GUARDIAN_CARD_ACTIONS } from '@pataca/domain';

import { route, type Route } from '../../http/route';

import type { CardService } from './card.service';

export function cardRoutes(cards: CardService): Route[] {
  return [
    route('post', '/card/request', 'confirmedGuardian', async ({ caller, body }) => ({
      card: await cards.request(caller, body(cardRequestInput)),
    })),
    ...GUARDIAN_CARD_ACTIONS.map((action) =>
      route('post', `/card/${action}`, 'confirmedGuardian', async ({ caller, body }) => ({
        card: await cards.act(caller, body(cardActionInput).cardId, action),
      })),
    ),
  ];
}
