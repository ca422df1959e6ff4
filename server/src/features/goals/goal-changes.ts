import { BONUS_SCHEDULE, MAX_GOALS, nextDueDate, type GoalEditInput } from '@pataca/domain';

import type { ChildAccount } from '../../core/ledger/child-account';
import { invalidFields, Refusal } from '../../platform/refusal';
import { runningOrder, type StandingOrder } from '../standing-orders/standing-order';
import { ENDED, RUNNING, StandingOrders } from '../standing-orders/standing-order.model';

import { Goals, type GoalRecord } from './goal.model';
import { findOpenGoal } from './savings';

export async function openGoal(
  { booking, child }: ChildAccount,
  goal: Pick<GoalRecord, 'id' | 'name' | 'targetCents' | 'picture' | 'requestId'>,
): Promise<void> {
  if ((await booking.read(Goals.count({ childId: child.id, closed: false }))) >= MAX_GOALS)
    throw new Refusal('too_many', `A child may have ${MAX_GOALS} open goals`);
  booking.insert(Goals, { ...goal, childId: child.id, savedCents: 0, closed: false });
}

/** It takes the place of any that the goal had before. */
export function startBonus(
  { booking, child }: ChildAccount,
  goalId: string,
  guardianId: string,
  percent: number,
): void {
  booking.save(StandingOrders, {
    id: goalId,
    origin: 'bonus',
    childId: child.id,
    guardianId,
    amountCents: 0,
    note: null,
    goalId,
    percent,
    nextDueOn: nextDueDate(BONUS_SCHEDULE, booking.now),
    ...BONUS_SCHEDULE,
    ...RUNNING,
  });
}

/** An open goal and its bonus, after any payment that was due. */
export async function settledGoal(
  account: ChildAccount,
  id: string,
): Promise<{ goal: GoalRecord; bonus: StandingOrder | null }> {
  const { booking } = account;
  const goal = await findOpenGoal(account, id);
  const bonus = await booking.read(runningOrder(booking, { id, origin: 'bonus' }));
  bonus?.settle();
  return { goal: bonus?.goal ?? goal, bonus };
}

export async function editGoal(
  account: ChildAccount,
  guardianId: string,
  id: string,
  { bonusPercent, ...edits }: GoalEditInput,
): Promise<void> {
  const { goal, bonus } = await settledGoal(account, id);
  const { targetCents = goal.targetCents } = edits;
  const percent = bonusPercent ?? bonus?.row.percent ?? 0;
  if (
    bonus &&
    bonus.row.guardianId !== guardianId &&
    (percent > bonus.row.percent || targetCents > goal.targetCents)
  )
    throw new Refusal('forbidden', 'Only the guardian who pays the bonus may raise it or the target');
  if (targetCents < goal.savedCents)
    throw invalidFields({ targetCents: `Expected at least ${goal.savedCents}, which the goal holds` });

  account.booking.update(Goals, { id }, edits);
  if (bonus) bonus.change(percent > 0 ? { percent } : ENDED);
  else if (percent > 0) startBonus(account, id, guardianId, percent);
}
