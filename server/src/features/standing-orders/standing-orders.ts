import type { Core } from '../../core/core';
import { childData } from '../../core/families/child-data';

import { payStandingOrders } from './pay-standing-orders';
import { changeRunningOrders, stopStandingOrders } from './running-orders';
import { ENDED, StandingOrders } from './standing-order.model';

/** What allowances and bonuses have in common. */
export function standingOrders(core: Core): void {
  payStandingOrders(core);
  core.onClosing.push((account) => changeRunningOrders(account, {}, ENDED));
  core.onLeaving.push((account, guardianId) => changeRunningOrders(account, { guardianId }, ENDED));
  core.onRestore.child.push(stopStandingOrders);
  core.childData.push(childData(StandingOrders, { erasure: { note: null } }));
}
