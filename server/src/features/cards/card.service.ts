import {
  canRequestCard,
  cardStateAfter,
  stopsTheCard,
  type Card,
  type CardAction,
  type CardActionInput,
  type CardOrder,
  type CardReply,
  type CardRequestInput,
  type GuardianCardAction,
  type IssuerEvent,
} from '@pataca/domain';

import type { FamilyAccounts } from '../../core/families/account.service';
import type { CardRecord } from '../../core/families/child.repository';
import { cardView } from '../../core/families/child.view';
import type { Ledger } from '../../core/ledger/ledger.service';
import type { LockedChild } from '../../core/ledger/locked-child';
import { visibleChild, type Caller } from '../../core/sessions/caller';
import { found, Refusal } from '../../platform/refusal';

import type { CardRepository } from './card.repository';

const ORDERS_PER_CALL = 200;

interface Needs {
  ledger: Ledger;
  accounts: FamilyAccounts;
  cards: CardRepository;
}

export class CardService {
  constructor(private readonly needs: Needs) {}

  async request(caller: Caller, { rulesRevision, ...input }: CardRequestInput): Promise<CardReply> {
    const card = await this.needs.ledger.book(caller.guardianId, async (booking) => {
      const account = await booking.lockChild(caller, input.childId);
      await booking.once('card', input, async () => {
        account.requireOpen();
        account.reviseRules({ rulesRevision });
        const newest = await this.newestCard(account);
        if (!canRequestCard(newest?.state ?? null)) throw new Refusal('card_exists');
        const { child, now } = account;
        await this.needs.cards.add({
          ...input,
          state: 'requested',
          last4: null,
          nameOnCard: child.firstName.toUpperCase(),
          createdAt: now,
          updatedAt: now,
        });
        account.revise({ newestCardId: input.id });
      });
      return this.card(input.id);
    });
    return this.reply(caller, card);
  }

  async act(
    caller: Caller,
    { cardId, ...seen }: CardActionInput,
    action: GuardianCardAction,
  ): Promise<CardReply> {
    const card = await this.needs.ledger.book(caller.guardianId, async (booking) => {
      const account = await booking.lockCardHolder(cardId);
      visibleChild(caller, account.child);
      account.reviseRules(stopsTheCard(action) ? {} : seen);
      return this.move(account, await this.card(cardId), action);
    });
    return this.reply(caller, card);
  }

  markIssued(event: Extract<IssuerEvent, { type: 'card.issued' }>): Promise<Card> {
    return this.needs.ledger.book(event.cardId, async (booking) => {
      const account = await booking.lockCardHolder(event.cardId);
      await booking.once('issuer', event, async () => {
        const card = await this.card(event.cardId);
        // Events come in any order, so a card that has moved on stays as it is.
        if (card.state === 'requested') await this.move(account, { ...card, last4: event.last4 }, 'issue');
        else if (card.state !== 'cancelled' && card.last4 !== event.last4)
          throw new Refusal('card_state', 'The card was already issued with other digits');
      });
      return cardView(await this.card(event.cardId));
    });
  }

  orders(): Promise<CardOrder[]> {
    return this.needs.cards.orders(ORDERS_PER_CALL);
  }

  async cancelCardOf(account: LockedChild): Promise<void> {
    const card = await this.newestCard(account);
    if (card) await this.move(account, card, 'lost');
  }

  private async move(account: LockedChild, card: CardRecord, action: CardAction): Promise<CardRecord> {
    const state = cardStateAfter(card.state, action);
    if (state === card.state) return card;
    account.requireOpen();
    if (state === null) throw new Refusal('card_state', `Cannot ${action} a card that is ${card.state}`);
    const moved = { ...card, state, updatedAt: account.now };
    await this.needs.cards.replace(moved);
    account.revise();
    return moved;
  }

  private async reply({ guardianId }: Caller, card: CardRecord): Promise<CardReply> {
    const child = await this.needs.accounts.child(guardianId, card.childId);
    return {
      card: child.card?.id === card.id ? child.card : cardView(card),
      rulesRevision: child.rulesRevision,
      child,
    };
  }

  private async card(id: string): Promise<CardRecord> {
    return found(await this.needs.cards.find(id));
  }

  private async newestCard({ child }: LockedChild): Promise<CardRecord | null> {
    return child.newestCardId === null ? null : this.card(child.newestCardId);
  }
}
