import { MAX_TASKS, saoPauloDate, type Child, type TaskEditInput, type TaskInput } from '@pataca/domain';

import { changeChild, changeOnce, changeOpenChild } from '../../core/change-child';
import type { Core } from '../../core/core';
import type { Caller } from '../../core/families/access';
import type { Query } from '../../platform/database/query';
import { Refusal } from '../../platform/refusal';
import { CANCELLED, settleRequests } from '../requests/request-changes';

import { Tasks } from './task.model';

function childOfTask(id: string): Query<string | null> {
  return Tasks.value('childId', { id });
}

export class TaskService {
  constructor(private readonly core: Core) {}

  add(caller: Caller, input: TaskInput): Promise<Child> {
    const { childId, picture = null } = input;
    return changeOnce(
      this.core,
      caller,
      childId,
      { scope: 'task', call: input },
      async (_account, booking) => {
        if ((await booking.read(Tasks.count({ childId, status: 'open' }))) >= MAX_TASKS)
          throw new Refusal('too_many', `A child may have ${MAX_TASKS} tasks`);
        booking.insert(Tasks, { ...input, picture, status: 'open', createdOn: saoPauloDate(booking.now) });
      },
    );
  }

  /** A claim that is pending keeps the reward that it was made for. */
  edit(caller: Caller, id: string, edits: TaskEditInput): Promise<Child> {
    return changeOpenChild(this.core, caller, childOfTask(id), async (_account, booking) => {
      if ((await booking.read(Tasks.value('status', { id }))) !== 'open') throw new Refusal('not_found');
      booking.update(Tasks, { id }, edits);
    });
  }

  remove(caller: Caller, id: string): Promise<Child> {
    return changeChild(this.core, caller, childOfTask(id), async (account, booking) => {
      if ((await booking.read(Tasks.value('status', { id }))) !== 'open') return;
      booking.update(Tasks, { id }, { status: 'deleted' });
      settleRequests(account, { taskId: id }, CANCELLED);
    });
  }
}
