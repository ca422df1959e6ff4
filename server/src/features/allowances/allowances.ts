import { allowanceEditInput, allowanceInput } from '@pataca/domain';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';
import { childData } from '../../core/families/child-data';
import type { ChildAccount } from '../../core/ledger/child-account';
import { goals } from '../goals/goals';
import { ENDED, StandingOrders, type OrderRecord } from '../standing-orders/standing-order.model';
import { stopStandingOrders } from '../standing-orders/stop-standing-orders';

import { AllowanceService } from './allowance.service';
import { allowanceView } from './allowance.view';

const LISTED = { ended: false, origin: 'allowance' } as const;

function changeAll(
  { booking, child }: ChildAccount,
  fields: Partial<OrderRecord>,
  which?: Partial<OrderRecord>,
): void {
  booking.update(StandingOrders, { childId: child.id, ...LISTED, ...which }, fields);
}

export function allowances(core: Core): AllowanceService {
  const service = new AllowanceService(core);
  core.routes.push(
    route('post', '/allowances', 'confirmedGuardian', async ({ caller, body }) => ({
      child: await service.add(caller, body(allowanceInput)),
    })),
    route('patch', '/allowances/:id', 'confirmedGuardian', async ({ caller, pathId, body }) => ({
      child: await service.edit(caller, pathId(), body(allowanceEditInput)),
    })),
    route('delete', '/allowances/:id', 'confirmedGuardian', async ({ caller, pathId }) => ({
      child: await service.end(caller, pathId()),
    })),
  );
  core.accounts.addToChildView(({ id }) => ({
    allowances: StandingOrders.all({ childId: id, ...LISTED }, { orderBy: 'position' }).map((orders) =>
      orders.map(allowanceView),
    ),
  }));
  core
    .serviceOf(goals)
    .onClosing.push((account, goalId) => changeAll(account, { goalId: null, percent: 0 }, { goalId }));
  core.onClosing.push((account) => changeAll(account, ENDED));
  // Their bonuses end here too.
  core.onLeaving.push(({ booking, child }, guardianId) =>
    booking.update(StandingOrders, { childId: child.id, ended: false, guardianId }, ENDED),
  );
  core.onRestore.child.push(stopStandingOrders);
  core.childData.push(childData(StandingOrders, { erasure: { note: null } }));
  return service;
}
