import { roomInGoal, type Goal } from '@pataca/domain';

import { enqueue } from '@/features/outbox/outbox.service';
import { selectChild } from '@/store/family.selectors';
import { selectQueue } from '@/store/outbox.slice';
import type { Thunk } from '@/store/phone-store';
import type { PhoneState } from '@/store/root-reducer';

/** Savings that wait in the queue, for one goal or for all. */
export function selectQueuedCents(state: PhoneState, goalId?: string): number {
  let cents = 0;
  for (const { message, refusal } of selectQueue(state))
    if (!refusal && message.kind === 'request' && message.about?.kind === 'save')
      if (goalId === undefined || message.about.goalId === goalId) cents += message.amountCents;
  return cents;
}

/** What the goal will still lack once the queue has gone. */
export const selectLackingCents = (state: PhoneState, goal: Goal): number =>
  Math.max(0, roomInGoal(goal) - selectQueuedCents(state, goal.id));

/** The most that the child can still save for this goal. */
export function selectSavableCents(state: PhoneState, goal: Goal): number {
  const freeCents = (selectChild(state, goal.childId)?.availableCents ?? 0) - selectQueuedCents(state);
  return Math.max(0, Math.min(freeCents, selectLackingCents(state, goal)));
}

/** Gives the request's id. */
export function enqueueForGoal(
  kind: 'save' | 'withdraw',
  { id: goalId, childId, name: reason, picture }: Goal,
  amountCents: number,
): Thunk<Promise<string>> {
  return enqueue(childId, { kind: 'request', amountCents, reason, picture, about: { kind, goalId } });
}
