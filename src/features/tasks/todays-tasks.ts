import { taskPeriodEnd, type Task } from '@pataca/domain';

import { enqueue } from '@/features/outbox/outbox.service';
import type { ShownRequest, Standing } from '@/features/requests/shown-request';
import type { Attachments } from '@/store/drafts.slice';
import type { Thunk } from '@/store/phone-store';

/** `claimed` is waiting or paid: the server has a claim that this phone doesn't hold. */
export type TaskStanding = 'toDo' | 'queued' | 'unsent' | 'waiting' | 'paid' | 'claimed';

export interface TaskToday {
  task: Task;
  standing: TaskStanding;
  /** The request that says it was done. For a task still to do, the last one that was declined or cancelled. */
  claim?: ShownRequest;
}

/** Where a period has several claims, the first of these counts. */
const STANDINGS: [Standing, TaskStanding][] = [
  ['approved', 'paid'],
  ['pending', 'waiting'],
  ['queued', 'queued'],
  ['cancelling', 'waiting'],
  ['unknown', 'claimed'],
  ['unsent', 'unsent'],
];

/** How a task stands on a São Paulo date. It renews by the date alone, with nothing from the server. */
export function taskOn(date: string, task: Task, requests: ShownRequest[]): TaskToday {
  const periodEnd = taskPeriodEnd(task.repeat, date);
  const claims = requests.filter(
    ({ taskId, doneOn }) => taskId === task.id && doneOn && taskPeriodEnd(task.repeat, doneOn) === periodEnd,
  );
  for (const [ofClaim, standing] of STANDINGS) {
    const claim = claims.find((each) => each.standing === ofClaim);
    if (claim) return { task, standing, claim };
  }
  const claimedUnseen = claims.length === 0 && task.claimedUntil === periodEnd;
  return { task, standing: claimedUnseen ? 'claimed' : 'toDo', claim: claims[0] };
}

/** One full row: the first that has something to do, or else the first. */
export function rowToDo(tasks: TaskToday[], columns: number): TaskToday[] {
  const next = tasks.findIndex(({ standing }) => standing === 'toDo');
  const start = Math.max(0, Math.min(next - (next % columns), tasks.length - columns));
  return tasks.slice(start, start + columns);
}

/** Gives the request's id. It carries its date, since it may wait days to be sent. */
export function claimTask(task: Task, doneOn: string, attachments?: Attachments): Thunk<Promise<string>> {
  const { id: taskId, childId, rewardCents: amountCents, title: reason, picture } = task;
  const about = { kind: 'task', taskId, doneOn } as const;
  return enqueue(childId, { kind: 'request', amountCents, reason, picture, about }, attachments);
}
