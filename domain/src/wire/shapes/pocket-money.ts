import { z } from 'zod';

import { MOVE_ORIGINS } from '../../saving';
import { FREQUENCIES } from '../../schedule';
import { TASK_REPEATS } from '../../task-periods';

import { instant, orUnknown, picture } from './tolerant';

export const allowanceSchema = z.object({
  id: z.string(),
  childId: z.string(),
  /** Who pays. */
  guardianId: z.string(),
  amountCents: z.int(),
  every: z.enum(FREQUENCIES),
  day: z.int(),
  note: z.string().nullable(),
  goalId: z.string().nullable(),
  savePercent: z.int(),
  paused: z.boolean(),
  skipOn: z.iso.date().nullable(),
  /** The schedule's next date, even if it is paused or skipped. */
  nextDueOn: z.iso.date(),
  /** A date that the payer's balance did not cover, and what is owed for it. */
  unpaidOn: z.iso.date().nullable(),
  unpaidCents: z.int(),
});
export type Allowance = z.infer<typeof allowanceSchema>;

export const goalSchema = z.object({
  id: z.string(),
  childId: z.string(),
  name: z.string(),
  picture,
  photoPath: z.string().nullable(),
  targetCents: z.int(),
  savedCents: z.int(),
  bonusPercent: z.int(),
  bonusGuardianId: z.string().nullable(),
  bonusDueOn: z.iso.date().nullable(),
  /** Of the bonus, as for an allowance. */
  unpaidOn: z.iso.date().nullable(),
  unpaidCents: z.int(),
});
export type Goal = z.infer<typeof goalSchema>;

export const goalMoveSchema = z.object({
  id: z.string(),
  amountCents: z.int(),
  origin: orUnknown(MOVE_ORIGINS),
  guardianId: z.string().nullable().default(null),
  createdAt: instant,
});
export type GoalMove = z.infer<typeof goalMoveSchema>;

export const taskSchema = z.object({
  id: z.string(),
  childId: z.string(),
  title: z.string(),
  picture,
  rewardCents: z.int(),
  repeat: z.enum(TASK_REPEATS),
  createdOn: z.iso.date(),
  /** Where the newest day or week that has a claim, waiting or paid, ends. */
  claimedUntil: z.iso.date().nullable(),
});
export type Task = z.infer<typeof taskSchema>;
