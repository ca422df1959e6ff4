import { cardActionInput, cardRequestInput, GUARDIAN_CARD_ACTIONS } from '@pataca/domain';

import { route, type Route } from '../../core/callers/route';

import type { CardService } from './card.service';

export function cardRoutes(cards: CardService): Route[] {
  return [
    route('post', '/card/request', 'confirmedGuardian', ({ caller, body }) =>
      cards.request(caller, body(cardRequestInput)),
    ),
    ...GUARDIAN_CARD_ACTIONS.map((action) =>
      route('post', `/card/${action}`, 'confirmedGuardian', ({ caller, body }) =>
        cards.act(caller, body(cardActionInput), action),
      ),
    ),
  ];
}
