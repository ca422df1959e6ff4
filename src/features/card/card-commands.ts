import type { CardState, GuardianCardAction } from '@pataca/domain';

import type { Command } from '@/features/commands/command';

const STATE_AFTER: Record<GuardianCardAction, CardState> = {
  activate: 'active',
  block: 'blocked',
  unblock: 'active',
  lost: 'cancelled',
};

export const cardSubject = (childId: string): string => `card:${childId}`;

export const requestCard = (childId: string, id: string): Command => ({
  subject: cardSubject(childId),
  childId,
  label: (t, name) => t.card.command.request(name),
  page: 'card',
  send: (api, { pinHash, rulesRevision }) => api.requestCard({ id, childId, rulesRevision }, pinHash),
  leaves: { child: { card: { id } } },
});

export const actOnCard = (childId: string, cardId: string, action: GuardianCardAction): Command => ({
  subject: cardSubject(childId),
  childId,
  label: (t, name) => t.card.command[action](name),
  page: 'card',
  send: (api, { pinHash, rulesRevision }) => api.actOnCard(action, { cardId, rulesRevision }, pinHash),
  leaves: { child: { card: { id: cardId, state: STATE_AFTER[action] } } },
  // Whoever changed the rules meanwhile may have had a reason to keep the card blocked.
  askAgainIfStale: action === 'unblock',
});
