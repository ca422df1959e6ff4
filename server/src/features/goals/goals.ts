import { goalEditInput, goalInput, goalMoveInput, pageQuery } from '@pataca/domain';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';
import { childData } from '../../core/families/child-data';
import { requests } from '../requests/requests';

import { goalRequests, saveRequests, withdrawRequests } from './goal-requests';
import { GoalMoves, Goals } from './goal.model';
import { GoalService } from './goal.service';
import { openGoalViews } from './goal.view';
import { emptyAndClose, openGoalsNewestFirst } from './savings';

export function goals(core: Core): GoalService {
  const service = new GoalService(core);
  core.routes.push(
    route('post', '/goals', 'confirmedGuardian', async ({ caller, body }) => ({
      child: await service.open(caller, body(goalInput)),
    })),
    route('patch', '/goals/:id', 'confirmedGuardian', async ({ caller, pathId, body }) => ({
      child: await service.edit(caller, pathId(), body(goalEditInput)),
    })),
    route('delete', '/goals/:id', 'confirmedGuardian', async ({ caller, pathId }) => ({
      child: await service.close(caller, pathId()),
    })),
    route('post', '/goals/:id/moves', 'confirmedGuardian', async ({ caller, pathId, body }) => ({
      child: await service.move(caller, pathId(), body(goalMoveInput)),
    })),
    route('get', '/goals/:id/moves', 'family', ({ caller, pathId, query }) =>
      service.moves(caller, pathId(), query(pageQuery)),
    ),
  );
  const requestService = core.serviceOf(requests);
  requestService.addKind('goal', goalRequests);
  requestService.addKind('save', saveRequests);
  requestService.addKind('withdraw', withdrawRequests);
  core.accounts.addToChildView(({ id }) => ({ goals: openGoalViews(id) }));
  core.onClosing.push(async (account) => {
    for (const goal of await openGoalsNewestFirst(account)) emptyAndClose(account, goal);
  });
  core.childData.push(
    childData(Goals, { erasure: { name: '', picture: null } }),
    childData(GoalMoves, { copy: { pagedBy: 'createdAt' }, erasure: 'keep' }),
  );
  return service;
}
