import { cardActionInput, cardRequestInput, GUARDIAN_CARD_ACTIONS } from '@pataca/domain';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';
import { childData } from '../../core/families/child-data';

import { moveCard, newestCard } from './card-changes';
import { Cards } from './card.model';
import { CardService } from './card.service';
import { cardView } from './card.view';

export function cards(core: Core): CardService {
  const service = new CardService(core);
  core.routes.push(
    route('post', '/card/request', 'confirmedGuardian', ({ caller, body }) =>
      service.request(caller, body(cardRequestInput)),
    ),
    ...GUARDIAN_CARD_ACTIONS.map((action) =>
      route('post', `/card/${action}`, 'confirmedGuardian', ({ caller, body }) =>
        service.act(caller, body(cardActionInput), action),
      ),
    ),
  );
  core.accounts.addToChildView((child) => ({
    card: Cards.one({ id: child.newestCardId }).map((card) => card && cardView(card)),
  }));
  core.onClosing.push(async (account) => {
    const card = await newestCard(account);
    if (card) moveCard(account, card, 'lost');
  });
  core.onRestore.child.push(async (account) => {
    const card = await newestCard(account);
    if (card?.state !== 'active') return;
    account.reviseRules({});
    moveCard(account, card, 'block');
  });
  core.childData.push(childData(Cards, { erasure: { nameOnCard: '' } }));
  return service;
}
