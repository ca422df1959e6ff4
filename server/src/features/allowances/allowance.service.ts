import type { AllowanceEditInput, AllowanceInput, Child } from '@pataca/domain';

import { changeChild, changeOnce, changeOpenChild } from '../../core/change-child';
import type { Core } from '../../core/core';
import type { Caller } from '../../core/families/access';
import type { Query } from '../../platform/database/query';
import { found, Refusal } from '../../platform/refusal';
import { runningOrder } from '../standing-orders/standing-order';
import { ENDED, StandingOrders } from '../standing-orders/standing-order.model';

import { addAllowance, editAllowance } from './allowance-changes';

const origin = 'allowance';

function childOfAllowance(id: string): Query<string | null> {
  return StandingOrders.value('childId', { id, origin });
}

export class AllowanceService {
  constructor(private readonly core: Core) {}

  add(caller: Caller, input: AllowanceInput): Promise<Child> {
    return changeOnce(this.core, caller, input.childId, { scope: 'allowance', call: input }, (account) =>
      addAllowance(account, caller.guardianId, input),
    );
  }

  edit(caller: Caller, id: string, edits: AllowanceEditInput): Promise<Child> {
    return changeOpenChild(this.core, caller, childOfAllowance(id), async (account, booking) => {
      const order = found(await booking.read(runningOrder(booking, { id, origin })));
      if (order.row.guardianId !== caller.guardianId)
        throw new Refusal('forbidden', 'Only the guardian who pays an allowance may change it');
      await editAllowance(account, order, edits);
    });
  }

  end(caller: Caller, id: string): Promise<Child> {
    return changeChild(this.core, caller, childOfAllowance(id), async (account, booking) => {
      const order = await booking.read(runningOrder(booking, { id, origin }));
      if (!order) return;
      if (![order.row.guardianId, account.child.holderId].includes(caller.guardianId))
        throw new Refusal('forbidden', "Only its payer or the account's holder may end an allowance");
      order.settle();
      order.change(ENDED);
    });
  }
}
