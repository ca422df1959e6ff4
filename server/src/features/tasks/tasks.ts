import { taskEditInput, taskInput } from '@pataca/domain';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';
import { childData } from '../../core/families/child-data';
import { requests } from '../requests/requests';

import { taskRequests } from './task-requests';
import { Tasks } from './task.model';
import { TaskService } from './task.service';
import { openTaskViews } from './task.view';

export function tasks(core: Core): TaskService {
  const service = new TaskService(core);
  core.routes.push(
    route('post', '/tasks', 'confirmedGuardian', async ({ caller, body }) => ({
      child: await service.add(caller, body(taskInput)),
    })),
    route('patch', '/tasks/:id', 'confirmedGuardian', async ({ caller, pathId, body }) => ({
      child: await service.edit(caller, pathId(), body(taskEditInput)),
    })),
    route('delete', '/tasks/:id', 'confirmedGuardian', async ({ caller, pathId }) => ({
      child: await service.remove(caller, pathId()),
    })),
  );
  core.serviceOf(requests).addKind('task', taskRequests);
  core.accounts.addToChildView(({ id }) => ({ tasks: openTaskViews(id) }));
  core.onClosing.push(({ booking, child }) =>
    booking.update(Tasks, { childId: child.id, status: 'open' }, { status: 'deleted' }),
  );
  core.childData.push(childData(Tasks, { erasure: { title: '', picture: null } }));
  return service;
}
