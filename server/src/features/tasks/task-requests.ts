import { daysAfter, saoPauloDate, TASK_CLAIM_DAYS, taskPeriodEnd } from '@pataca/domain';

import { mailGuardians } from '../../core/ledger/mail';
import type { Operand, Query } from '../../platform/database/query';
import { found, invalidFields, Refusal } from '../../platform/refusal';
import { askedUnlessCorrected, payUpTo, type KindRules } from '../requests/kind-rules';
import { USUAL_MAIL } from '../requests/request.letters';
import { Requests } from '../requests/request.model';

import { taskDoneLetters } from './task.letters';
import { Tasks } from './task.model';

/** A claim's subject starts with the last date of its period, so the greatest is the latest. */
export function claimedUntil(taskId: Operand<string>): Query<string | null> {
  return Requests.one(
    { taskId, status: { in: ['pending', 'approved'] } },
    { orderBy: 'subject', descending: true },
  ).map((claim) => claim?.subject?.split(' ')[0] ?? null);
}

export const taskRequests: KindRules<'task'> = {
  approvedOnlyOnce: true,
  async wish({ booking, child }, input) {
    const task = await booking.read(Tasks.one({ id: input.taskId }));
    if (task?.childId !== child.id || task.status === 'deleted')
      throw new Refusal('not_found', 'The child has no such task');
    const today = saoPauloDate(booking.now);
    const doneOn = input.doneOn ?? today;
    if (doneOn > today || doneOn < daysAfter(today, -TASK_CLAIM_DAYS))
      throw invalidFields({ doneOn: `Expected today, or at most ${TASK_CLAIM_DAYS} days ago` });
    if (doneOn < task.createdOn)
      throw invalidFields({ doneOn: `The task was only made on ${task.createdOn}` });
    return {
      amountCents: task.rewardCents,
      reason: task.title,
      picture: task.picture,
      taskId: task.id,
      doneOn,
      subject: `${taskPeriodEnd(task.repeat, doneOn)} ${task.id}`,
    };
  },
  onAsked: (account, { amountCents }) =>
    mailGuardians(account, taskDoneLetters(account.child.firstName, amountCents), USUAL_MAIL),
  answer: {
    approvedCents: askedUnlessCorrected,
    async approve(answer) {
      const { booking } = answer.account;
      const { id, title, repeat } = found(
        await booking.read(Tasks.one({ id: found(answer.request.taskId) })),
      );
      const unpaid = payUpTo(answer.request, answer, { origin: 'task', note: title });
      if (!unpaid && repeat === 'once') booking.update(Tasks, { id }, { status: 'paid' });
      return unpaid;
    },
  },
};
