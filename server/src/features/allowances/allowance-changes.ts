import {
  isDueDate,
  LAST_DAY,
  MAX_ALLOWANCES,
  nextDueDate,
  type AllowanceEditInput,
  type AllowanceInput,
} from '@pataca/domain';

import type { ChildAccount } from '../../core/ledger/child-account';
import { givenFields } from '../../platform/database/writes';
import { invalidFields, Refusal } from '../../platform/refusal';
import type { GoalRecord } from '../goals/goal.model';
import { findOpenGoal } from '../goals/savings';
import type { StandingOrder } from '../standing-orders/standing-order';
import {
  NOTHING_UNPAID,
  RUNNING,
  StandingOrders,
  type OrderRecord,
} from '../standing-orders/standing-order.model';

/** Checks the rules between fields, which an edit can break with just one of them. Gives the goal that they name. */
async function requireSoundTerms(
  account: ChildAccount,
  { every, day, goalId, percent }: Pick<OrderRecord, 'every' | 'day' | 'goalId' | 'percent'>,
): Promise<GoalRecord | null> {
  if (day > LAST_DAY[every]) throw invalidFields({ day: 'Expected 1 for Monday to 7 for Sunday' });
  if (goalId) return findOpenGoal(account, goalId);
  if (percent > 0) throw invalidFields({ goalId: 'Expected a goal for savePercent to go to' });
  return null;
}

export async function addAllowance(
  account: ChildAccount,
  guardianId: string,
  input: AllowanceInput,
): Promise<void> {
  const { booking, child } = account;
  const { note = null, goalId = null, savePercent: percent = 0, ...required } = input;
  const terms = { ...required, note, goalId, percent };
  await requireSoundTerms(account, terms);
  const count = await booking.read(
    StandingOrders.count({ childId: child.id, ended: false, origin: 'allowance' }),
  );
  if (count >= MAX_ALLOWANCES) throw new Refusal('too_many', `A child may have ${MAX_ALLOWANCES} allowances`);
  const nextDueOn = nextDueDate(terms, booking.now);
  booking.insert(StandingOrders, { ...terms, ...RUNNING, origin: 'allowance', guardianId, nextDueOn });
}

/** A skip that was stored goes when the schedule no longer has its date. */
function skippedDate(edited: OrderRecord, stored: string | null): string | null {
  const { skipOn, unpaidOn, nextDueOn } = edited;
  if (skipOn === null || skipOn === unpaidOn) return skipOn;
  if (skipOn === stored) return isDueDate(edited, skipOn) ? skipOn : null;
  if (skipOn < nextDueOn || !isDueDate(edited, skipOn))
    throw invalidFields({ skipOn: 'Expected a date on which the allowance is still to be paid' });
  return skipOn;
}

export async function editAllowance(
  account: ChildAccount,
  order: StandingOrder,
  { savePercent, ...input }: AllowanceEditInput,
): Promise<void> {
  order.settle();
  const before = order.row;
  const edits = givenFields({
    ...input,
    percent: savePercent ?? (input.goalId === null ? 0 : before.percent),
  });
  const terms = { ...before, ...edits };
  const goal = await requireSoundTerms(account, terms);
  if (terms.goalId !== before.goalId) order.goal = goal;
  order.change({ ...edits, nextDueOn: nextDueDate(terms, account.booking.now, before) });

  const skipOn = skippedDate(order.row, before.skipOn);
  const lapses = terms.paused || skipOn === before.unpaidOn;
  // An unpaid date never costs more than it did when it was due, nor more than the allowance now is.
  const unpaidCents = Math.min(before.unpaidCents, terms.amountCents);
  order.change({ skipOn, ...(lapses ? NOTHING_UNPAID : { unpaidCents }) });
  order.payUnpaid();
}
