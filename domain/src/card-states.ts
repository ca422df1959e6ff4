export const CARD_STATES = ['requested', 'issued', 'active', 'blocked', 'cancelled'] as const;
export type CardState = (typeof CARD_STATES)[number];

export const GUARDIAN_CARD_ACTIONS = ['activate', 'block', 'unblock', 'lost'] as const;
export type GuardianCardAction = (typeof GUARDIAN_CARD_ACTIONS)[number];
/** `issue` is the card issuer's. */
export type CardAction = GuardianCardAction | 'issue';

const CARD_MOVES: Record<CardAction, { from: readonly CardState[]; to: CardState }> = {
  issue: { from: ['requested'], to: 'issued' },
  activate: { from: ['issued'], to: 'active' },
  block: { from: ['active'], to: 'blocked' },
  unblock: { from: ['blocked'], to: 'active' },
  lost: { from: ['requested', 'issued', 'active', 'blocked'], to: 'cancelled' },
};

/** Null when the action is not allowed. One whose result already holds succeeds, so retries are safe. */
export function cardStateAfter(state: CardState, action: CardAction): CardState | null {
  const { from, to } = CARD_MOVES[action];
  return state === to || from.includes(state) ? to : null;
}

/** `state` is the newest card's, or null for a child who never had one. */
export function canRequestCard(state: CardState | 'unknown' | null): boolean {
  return state === null || state === 'cancelled';
}

/** A guardian can try to stop a card even in a state that only a newer server knows. */
export function offeredCardActions(state: CardState | 'unknown'): GuardianCardAction[] {
  if (state === 'unknown') return ['block', 'lost'];
  return GUARDIAN_CARD_ACTIONS.filter((action) => CARD_MOVES[action].from.includes(state));
}

/** Stopping a card is always safe, so it is obeyed however late it arrives. */
export function stopsTheCard(action: CardAction): boolean {
  return action === 'block' || action === 'lost';
}
