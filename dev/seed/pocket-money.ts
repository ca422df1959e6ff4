import { randomUUID } from 'node:crypto';

import { daysAfter, scheduleDayOf, type GoalInput, type TaskInput } from '@pataca/domain';
import type { ChildCaller } from '@pataca/server/core/families/access';
import { allowances } from '@pataca/server/features/allowances/allowances';
import { goals } from '@pataca/server/features/goals/goals';
import { requests } from '@pataca/server/features/requests/requests';
import { tasks } from '@pataca/server/features/tasks/tasks';
import type { Services } from '@pataca/server/services';

export interface DemoPocketMoney {
  allowance: { amountCents: number; savePercent: number; nightsAway: number };
  goal: Omit<GoalInput, 'id' | 'childId'>;
  saves: { daysAgo: number; amountCents: number }[];
  /** Whatever was done before yesterday has been paid. */
  tasks: (Omit<TaskInput, 'id' | 'childId'> & { doneDaysAgo: number[] })[];
}

const UNEXPLAINED = { reason: null, picture: null, audioPath: null, photoPath: null };

/** Gives a function that plays what the child did about it on one day. */
export async function setUpPocketMoney(
  services: Services,
  device: ChildCaller,
  demo: DemoPocketMoney,
  today: string,
): Promise<(daysAgo: number) => Promise<void>> {
  const { childId } = device;
  const guardian = { ...device, childId: null };
  const goalId = randomUUID();
  const { nightsAway, ...terms } = demo.allowance;
  await services.serviceOf(goals).open(guardian, { id: goalId, childId, ...demo.goal });
  await services.serviceOf(allowances).add(guardian, {
    id: randomUUID(),
    childId,
    every: 'week',
    day: scheduleDayOf('week', daysAfter(today, nightsAway)),
    goalId: terms.savePercent > 0 ? goalId : null,
    ...terms,
  });
  const chores = demo.tasks.map((task) => ({ ...task, id: randomUUID(), childId }));
  for (const { doneDaysAgo: _done, ...task } of chores) await services.serviceOf(tasks).add(guardian, task);

  const asking = services.serviceOf(requests);
  return async (daysAgo) => {
    for (const { amountCents } of demo.saves.filter((save) => save.daysAgo === daysAgo))
      await asking.ask(device, { id: randomUUID(), kind: 'save', goalId, amountCents, ...UNEXPLAINED });
    for (const { id: taskId } of chores.filter(({ doneDaysAgo }) => doneDaysAgo.includes(daysAgo))) {
      const { request } = await asking.ask(device, {
        id: randomUUID(),
        kind: 'task',
        taskId,
        doneOn: null,
        ...UNEXPLAINED,
      });
      if (daysAgo > 1)
        await asking.approve(guardian, request.id, { kind: 'task', amountCents: null, reply: null });
    }
  };
}
