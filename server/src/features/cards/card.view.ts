import type { Card } from '@pataca/domain';

import type { CardRecord } from './card.model';

export function cardView({ id, state, last4, nameOnCard, changedBy, updatedAt }: CardRecord): Card {
  return { id, state, last4, nameOnCard, changedBy, updatedAt: updatedAt.toISOString() };
}
