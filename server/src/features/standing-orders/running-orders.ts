import type { ChildAccount } from '../../core/ledger/child-account';

import { ENDED, PAUSED, StandingOrders, type OrderRecord } from './standing-order.model';

/** Changes those of the child's running orders that match `which`. It pays nothing that is due. */
export function changeRunningOrders(
  { booking, child }: ChildAccount,
  which: Partial<OrderRecord>,
  fields: Partial<OrderRecord>,
): void {
  booking.update(StandingOrders, { childId: child.id, ended: false, ...which }, fields);
}

/** After a restore, any order may be one that its guardian has stopped since. */
export function stopStandingOrders(account: ChildAccount): void {
  changeRunningOrders(account, { origin: 'allowance' }, PAUSED);
  changeRunningOrders(account, { origin: 'bonus' }, ENDED);
}
