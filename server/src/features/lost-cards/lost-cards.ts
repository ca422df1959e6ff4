import type { Core } from '../../core/core';
import { mailGuardians } from '../../core/ledger/mail';
import { found, Refusal } from '../../platform/refusal';
import { moveCard, newestCard } from '../cards/card-changes';
import { Cards } from '../cards/card.model';
import { links, type LinkNeeds } from '../links/links';
import { URGENT_MAIL } from '../requests/request.letters';
import { requests } from '../requests/requests';

import { lostCardLetters } from './lost-card.letters';

/** A child says that the card is lost, and a guardian's approval blocks it. */
export function lostCards(core: Core & LinkNeeds): void {
  const link = core.serviceOf(links);
  core.serviceOf(requests).addKind('lost_card', {
    async wish(account, { cardId }) {
      const card = await newestCard(account);
      if (card?.state !== 'active' || card.id !== (cardId ?? card.id))
        throw new Refusal('card_state', 'There is no such active card to block');
      return { cardId: card.id, amountCents: 0, reason: card.nameOnCard, subject: card.id };
    },
    onAsked: (account, { id }) =>
      mailGuardians(account, lostCardLetters(account.child.firstName, link.toRequest(id)), URGENT_MAIL),
    answer: {
      approvedCents: () => null,
      async approve({ account, request, approval }) {
        if (approval.amountCents !== null) throw new Refusal('amount_above_request');
        const card = await account.booking.read(Cards.one({ id: found(request.cardId) }));
        // Also for a card that is already blocked, so that an Unblock still on its way is stale.
        account.reviseRules({});
        if (card?.state === 'active') moveCard(account, card, 'block');
      },
    },
  });
}
