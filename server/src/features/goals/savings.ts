import { randomUUID } from 'node:crypto';

import { roomInGoal, type MoveOrigin } from '@pataca/domain';

import type { ChildAccount } from '../../core/ledger/child-account';
import { invalidFields, Refusal } from '../../platform/refusal';

import { GoalMoves, Goals, type GoalRecord } from './goal.model';

export async function findOpenGoal({ booking, child }: ChildAccount, id: string): Promise<GoalRecord> {
  const goal = await booking.read(Goals.one({ id }));
  if (goal?.childId !== child.id || goal.closed) throw new Refusal('not_found', 'The child has no such goal');
  return goal;
}

export function openGoalsNewestFirst({ booking, child }: ChildAccount): Promise<GoalRecord[]> {
  return booking.read(
    Goals.all({ childId: child.id, closed: false }, { orderBy: 'position', descending: true }),
  );
}

export function requireHeld(goal: GoalRecord, cents: number): void {
  if (cents > goal.savedCents) throw new Refusal('insufficient_balance', 'The goal holds less than that');
}

/**
 * The one way that savings change: above zero it saves, and below zero it frees.
 * It keeps `goal` up to date, since a booking cannot read its own writes.
 */
export function moveSavings(
  account: ChildAccount,
  goal: GoalRecord,
  amountCents: number,
  origin: MoveOrigin,
  id: string = randomUUID(),
): void {
  if (amountCents === 0) return;
  requireHeld(goal, -amountCents);
  if (amountCents > Math.max(0, account.availableCents)) throw new Refusal('insufficient_balance');
  if (amountCents > roomInGoal(goal))
    throw invalidFields({ amountCents: `Expected at most ${roomInGoal(goal)}, which reaches the target` });

  const { booking, child } = account;
  goal.savedCents += amountCents;
  account.change({ savedCents: child.savedCents + amountCents });
  booking.update(Goals, { id: goal.id }, { savedCents: goal.savedCents });
  booking.insert(GoalMoves, {
    id,
    origin,
    goalId: goal.id,
    childId: child.id,
    amountCents,
    guardianId: origin === 'guardian' ? account.signerId : null,
    createdAt: booking.now,
  });
}

/** Saves as much of it as the goal has room for and the child has available. */
export function saveUpTo(account: ChildAccount, goal: GoalRecord, cents: number, origin: MoveOrigin): void {
  moveSavings(account, goal, Math.min(cents, roomInGoal(goal), Math.max(0, account.availableCents)), origin);
}

/** A clearing cannot be declined, so it may take money that was saved. */
export async function freeSavingsAboveBalance(account: ChildAccount): Promise<void> {
  const excessCents = (): number => Math.min(account.child.savedCents, -account.availableCents);
  if (excessCents() <= 0) return;
  for (const goal of await openGoalsNewestFirst(account))
    moveSavings(account, goal, -Math.min(goal.savedCents, excessCents()), 'clearing');
}

export function emptyAndClose(account: ChildAccount, goal: GoalRecord): void {
  moveSavings(account, goal, -goal.savedCents, 'closing');
  account.booking.update(Goals, { id: goal.id }, { closed: true });
}
