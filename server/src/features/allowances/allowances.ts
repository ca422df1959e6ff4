import { allowanceEditInput, allowanceInput } from '@pataca/domain';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';
import { goals } from '../goals/goals';
import { changeRunningOrders } from '../standing-orders/running-orders';
import { StandingOrders } from '../standing-orders/standing-order.model';

import { AllowanceService } from './allowance.service';
import { allowanceView } from './allowance.view';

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
    allowances: StandingOrders.all(
      { childId: id, ended: false, origin: 'allowance' },
      { orderBy: 'position' },
    ).map((orders) => orders.map(allowanceView)),
  }));
  core
    .serviceOf(goals)
    .onClosing.push((account, goalId) =>
      changeRunningOrders(account, { origin: 'allowance', goalId }, { goalId: null, percent: 0 }),
    );
  return service;
}
