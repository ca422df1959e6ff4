import { cardStateAfter, type CardAction } from '@pataca/domain';

import type { ChildAccount } from '../../core/ledger/child-account';
import { Refusal } from '../../platform/refusal';
import { notifyIssuer } from '../notices/notify-issuer';

import { Cards, type CardRecord } from './card.model';

export async function newestCard({ booking, child }: ChildAccount): Promise<CardRecord | null> {
  return child.newestCardId === null ? null : booking.read(Cards.one({ id: child.newestCardId }));
}

export function moveCard(account: ChildAccount, card: CardRecord, action: CardAction): CardRecord {
  const state = cardStateAfter(card.state, action);
  if (state === card.state) return card;
  account.requireOpen();
  if (state === null) throw new Refusal('card_state', `Cannot ${action} a card that is ${card.state}`);
  const moved = { ...card, state, changedBy: account.signerId, updatedAt: account.booking.now };
  account.booking.save(Cards, moved);
  notifyIssuer(account.booking, card.id, { type: 'card.changed', state, revision: account.revision });
  return moved;
}
