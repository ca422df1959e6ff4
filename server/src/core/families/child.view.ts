import { switchesAllowing, type Card, type Child } from '@pataca/domain';

import type { CardRecord, ChildOverview } from './child.repository';

export function cardView({ id, state, last4, nameOnCard, updatedAt }: CardRecord): Card {
  return { id, state, last4, nameOnCard, updatedAt: updatedAt.toISOString() };
}

export function childView(child: ChildOverview): Child {
  return {
    id: child.id,
    firstName: child.firstName,
    birthDate: child.birthDate,
    avatarColor: child.avatarColor,
    balanceCents: child.balanceCents,
    currency: 'BRL',
    status: child.status,
    revision: child.revision,
    rulesRevision: child.rulesRevision,
    allowAbroad: child.allowAbroad,
    categories: switchesAllowing(child.allowedCategories),
    card: child.card && cardView(child.card),
    pendingRequestCount: child.pendingRequestCount,
    unexplainedCount: child.unexplainedCount,
    deviceCount: child.deviceCount,
  };
}
