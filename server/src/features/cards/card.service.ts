import {
  canRequestCard,
  stopsTheCard,
  type Card,
  type CardActionInput,
  type CardOrder,
  type CardReply,
  type CardRequestInput,
  type GuardianCardAction,
  type IssuerEvent,
} from '@pataca/domain';

import type { Core } from '../../core/core';
import type { Caller } from '../../core/families/access';
import { Children } from '../../core/families/child.model';
import { Guardians } from '../../core/families/guardian.model';
import type { ChildAccount } from '../../core/ledger/child-account';
import type { Query } from '../../platform/database/query';
import { found, Refusal } from '../../platform/refusal';

import { moveCard, newestCard } from './card-changes';
import { Cards, childOfCard, type CardRecord } from './card.model';
import { cardView } from './card.view';

const ORDERS_PER_CALL = 200;

async function orderCard(account: ChildAccount, id: string): Promise<CardRecord> {
  const { booking, child } = account;
  if (!canRequestCard((await newestCard(account))?.state ?? null)) throw new Refusal('card_exists');
  const card: CardRecord = {
    id,
    childId: child.id,
    state: 'requested',
    last4: null,
    nameOnCard: child.firstName.toUpperCase(),
    changedBy: account.signerId,
    createdAt: booking.now,
    updatedAt: booking.now,
  };
  booking.insert(Cards, card);
  account.change({ newestCardId: id });
  return card;
}

function holdersBankAccount(childId: Query<string>): Query<string> {
  return Guardians.value('bankAccountId', { id: Children.value('holderId', { id: childId }) }).map(found);
}

export class CardService {
  constructor(private readonly core: Core) {}

  async request(caller: Caller, { rulesRevision, ...input }: CardRequestInput): Promise<CardReply> {
    const card = await this.core.ledger.book(
      (booking) => ({
        account: booking.child(caller, input.childId),
        outcome: booking.outcome('card', input),
        earlier: Cards.one({ id: input.id }),
      }),
      ({ account, outcome, earlier }) => {
        if (outcome.isRepeat) return found(earlier);
        outcome.store();
        account.requireOpen();
        account.reviseRules({ rulesRevision });
        return orderCard(account, input.id);
      },
    );
    return this.reply(caller, card);
  }

  async act(
    caller: Caller,
    { cardId, ...seen }: CardActionInput,
    action: GuardianCardAction,
  ): Promise<CardReply> {
    const moved = await this.core.ledger.book(
      (booking) => ({ account: booking.child(caller, childOfCard(cardId)), card: Cards.one({ id: cardId }) }),
      ({ account, card }) => {
        account.reviseRules(stopsTheCard(action) ? {} : seen);
        return moveCard(account, found(card), action);
      },
    );
    return this.reply(caller, moved);
  }

  markIssued(event: IssuerEvent<'card.issued'>): Promise<Card> {
    const { cardId, last4 } = event;
    return this.core.issuerLedger.book(
      (booking) => ({
        account: booking.child('system', childOfCard(cardId)),
        outcome: booking.outcome('issuer', event),
        card: Cards.one({ id: cardId }).map(found),
      }),
      ({ account, outcome, card }) => {
        if (outcome.isRepeat) return cardView(card);
        outcome.store();
        if (card.state === 'requested') return cardView(moveCard(account, { ...card, last4 }, 'issue'));
        // Events come in any order, so a card that has moved on stays as it is.
        if (card.state === 'cancelled' || card.last4 === last4) return cardView(card);
        throw new Refusal('card_state', 'The card was already issued with other digits');
      },
    );
  }

  /** Cards that wait to be issued, oldest first. */
  async orders(): Promise<CardOrder[]> {
    const waiting = await this.core.database.read(
      Cards.all(
        { state: 'requested' },
        {
          orderBy: 'createdAt',
          limit: ORDERS_PER_CALL,
          with: ({ childId }) => ({ bankAccountId: holdersBankAccount(childId) }),
        },
      ),
    );
    return waiting.map(({ id, nameOnCard, bankAccountId }) => ({ cardId: id, nameOnCard, bankAccountId }));
  }

  private async reply(caller: Caller, card: CardRecord): Promise<CardReply> {
    const child = await this.core.accounts.child(caller, card.childId);
    return {
      card: child.card?.id === card.id ? child.card : cardView(card),
      rulesRevision: child.rulesRevision,
      child,
    };
  }
}
