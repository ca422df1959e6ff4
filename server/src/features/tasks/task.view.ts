import type { Task } from '@pataca/domain';

import type { Operand, Query } from '../../platform/database/query';

import { claimedUntil } from './task-requests';
import { Tasks } from './task.model';

/** Oldest first. */
export function openTaskViews(childId: Operand<string>): Query<Task[]> {
  return Tasks.all(
    { childId, status: 'open' },
    { orderBy: 'position', with: ({ id }) => ({ claimedUntil: claimedUntil(id) }) },
  ).map((tasks) =>
    tasks.map((task) => ({
      id: task.id,
      childId: task.childId,
      title: task.title,
      picture: task.picture,
      rewardCents: task.rewardCents,
      repeat: task.repeat,
      createdOn: task.createdOn,
      claimedUntil: task.claimedUntil,
    })),
  );
}
