import type { Child, GoalEditInput, GoalInput, GoalMoveInput, GoalMovePage, PageQuery } from '@pataca/domain';

import { changeChild, changeOnce, changeOpenChild } from '../../core/change-child';
import type { Core } from '../../core/core';
import type { Caller } from '../../core/families/access';
import type { ChildAccount } from '../../core/ledger/child-account';
import type { Query } from '../../platform/database/query';
import { pageOf } from '../../platform/paging';
import { CANCELLED, settleRequests } from '../requests/request-changes';
import { ENDED } from '../standing-orders/standing-order.model';

import { editGoal, openGoal, settledGoal, startBonus } from './goal-changes';
import { GoalMoves, Goals } from './goal.model';
import { emptyAndClose, findOpenGoal, moveSavings } from './savings';

function childOfGoal(id: string): Query<string | null> {
  return Goals.value('childId', { id });
}

export class GoalService {
  /** Each runs in the booking in which a guardian closes a goal. */
  readonly onClosing: ((account: ChildAccount, goalId: string) => void)[] = [];

  constructor(private readonly core: Core) {}

  open(caller: Caller, input: GoalInput): Promise<Child> {
    const { id, childId, name, targetCents, picture = null, bonusPercent } = input;
    return changeOnce(this.core, caller, childId, { scope: 'goal', call: input }, async (account) => {
      await openGoal(account, { id, name, targetCents, picture, requestId: null });
      if (bonusPercent) startBonus(account, id, caller.guardianId, bonusPercent);
    });
  }

  edit(caller: Caller, id: string, edits: GoalEditInput): Promise<Child> {
    return changeOpenChild(this.core, caller, childOfGoal(id), (account) =>
      editGoal(account, caller.guardianId, id, edits),
    );
  }

  move(caller: Caller, goalId: string, input: GoalMoveInput): Promise<Child> {
    const once = { scope: 'goal move', call: { ...input, goalId } };
    return changeOnce(this.core, caller, childOfGoal(goalId), once, async (account) =>
      moveSavings(account, await findOpenGoal(account, goalId), input.amountCents, 'guardian', input.id),
    );
  }

  close(caller: Caller, id: string): Promise<Child> {
    return changeChild(this.core, caller, childOfGoal(id), async (account, booking) => {
      if (await booking.read(Goals.value('closed', { id }))) return;
      const { goal, bonus } = await settledGoal(account, id);
      bonus?.change(ENDED);
      emptyAndClose(account, goal);
      settleRequests(account, { goalId: id }, CANCELLED);
      for (const step of this.onClosing) step(account, id);
    });
  }

  /** Newest first. A closed goal keeps its moves. */
  async moves(caller: Caller, goalId: string, { before, limit }: PageQuery): Promise<GoalMovePage> {
    const newest = await this.core.accounts.readFor(
      caller,
      childOfGoal(goalId),
      GoalMoves.all(
        { goalId, position: { lt: before ?? Number.MAX_SAFE_INTEGER } },
        { orderBy: 'position', descending: true, limit: limit + 1 },
      ),
    );
    const { rows, nextBefore } = pageOf(newest, limit, ({ position }) => position);
    const moves = rows.map(({ id, amountCents, origin, guardianId, createdAt }) => ({
      id,
      amountCents,
      origin,
      guardianId,
      createdAt: createdAt.toISOString(),
    }));
    return { moves, nextBefore };
  }
}
