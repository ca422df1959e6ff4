import type { IssuerEvent } from '@pataca/domain';

import type { ChildAccount } from '../../core/ledger/child-account';
import type { CardRecord } from '../cards/card.model';
import { spendingTime } from '../limits/count-spending';

import type { PurchaseInHand } from './add-to-purchase';
import { newPurchase } from './new-purchase';
import type { PurchaseRecord } from './purchase.model';

export type ClearingOrCredit = IssuerEvent<'purchase.cleared' | 'card.credited'>;

interface Facts {
  account: ChildAccount;
  card: CardRecord;
  /** Every purchase, on any card, that goes by the event's own id or by the one that it names. */
  namesakes: (PurchaseRecord & { explained: boolean })[];
}

/** The purchase that the event adds to: this card's under that id, unless it was declined, or else a new one. */
export function purchaseFor({ account, card, namesakes }: Facts, event: ClearingOrCredit): PurchaseInHand {
  const named = namesakes.filter(({ issuerEventId }) => issuerEventId === event.purchaseId);
  const known = [...named, ...namesakes].find(
    ({ cardId, status }) => cardId === card.id && status !== 'declined',
  );
  if (known) {
    const { explained, ...purchase } = known;
    return { account, purchase, explained, isNew: false };
  }

  // A clearing takes the id that it names, so that the purchase's other events find it.
  const takesTheId = event.type === 'purchase.cleared' && named.every(({ cardId }) => cardId === card.id);
  const id = (takesTheId && event.purchaseId) || event.id;
  return {
    account,
    purchase: newPurchase(card, { ...event, id }, event.channel, spendingTime(account)),
    explained: false,
    isNew: true,
  };
}
