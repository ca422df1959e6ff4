import { daysAfter } from './periods';
import { scheduleDayOf } from './schedule';

export const TASK_REPEATS = ['once', 'day', 'week'] as const;
export type TaskRepeat = (typeof TASK_REPEATS)[number];

/** The last date of the period in which a task was done. A `once` task has a single period, which never ends. */
export function taskPeriodEnd(repeat: TaskRepeat, doneOn: string): string {
  if (repeat === 'once') return '9999-12-31';
  return repeat === 'day' ? doneOn : daysAfter(doneOn, 7 - scheduleDayOf('week', doneOn));
}
