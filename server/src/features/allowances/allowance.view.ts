import type { Allowance } from '@pataca/domain';

import type { OrderRecord } from '../standing-orders/standing-order.model';

export function allowanceView(order: OrderRecord): Allowance {
  return {
    id: order.id,
    childId: order.childId,
    guardianId: order.guardianId,
    amountCents: order.amountCents,
    every: order.every,
    day: order.day,
    note: order.note,
    goalId: order.goalId,
    savePercent: order.percent,
    paused: order.paused,
    // A date that has gone by stays stored only so that the call which skipped it can be repeated.
    skipOn: order.skipOn !== null && order.skipOn >= order.nextDueOn ? order.skipOn : null,
    nextDueOn: order.nextDueOn,
    unpaidOn: order.unpaidOn,
    unpaidCents: order.unpaidCents,
  };
}
