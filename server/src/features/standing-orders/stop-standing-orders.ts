import type { ChildAccount } from '../../core/ledger/child-account';

import { ENDED, PAUSED, StandingOrders } from './standing-order.model';

export function endBonuses({ booking, child }: ChildAccount): void {
  booking.update(StandingOrders, { childId: child.id, ended: false, origin: 'bonus' }, ENDED);
}

/** After a restore, any order may be one that its guardian has stopped since. So not even what is due is paid. */
export function stopStandingOrders(account: ChildAccount): void {
  account.booking.update(
    StandingOrders,
    { childId: account.child.id, ended: false, origin: 'allowance' },
    PAUSED,
  );
  endBonuses(account);
}
