import { z } from 'zod';

import { MAX_BONUS_PERCENT, TEXT_LIMITS } from '../bounds';
import { MAX_AMOUNT_CENTS } from '../money';
import { PICTURES } from '../pictures';
import { FREQUENCIES, LAST_DAY } from '../schedule';
import { TASK_REPEATS } from '../task-periods';

import { amountField, idField, nameText, optionalText } from './fields';

// In an edit, a field that is left out stays as it is, and null clears it.
const picture = z.enum(PICTURES).nullish();
const note = z.undefined().or(optionalText(TEXT_LIMITS.note)).optional();

function percentUpTo(most: number): z.ZodOptional<z.ZodType<number, number | null>> {
  const percent = z.int().min(0).max(most).nullable();
  return percent.transform((given) => given ?? 0).optional();
}

const identity = { id: idField, childId: idField };

const allowanceTerms = z.object({
  amountCents: amountField,
  every: z.enum(FREQUENCIES),
  day: z.int().min(1).max(LAST_DAY.month),
  note,
  goalId: idField.nullish(),
  savePercent: percentUpTo(100),
});

export const allowanceInput = allowanceTerms.extend(identity);
export type AllowanceInput = z.infer<typeof allowanceInput>;

export const allowanceEditInput = allowanceTerms
  .extend({ paused: z.boolean(), skipOn: z.iso.date().nullable() })
  .partial();
export type AllowanceEditInput = z.infer<typeof allowanceEditInput>;

const goalTerms = z.object({
  name: nameText(TEXT_LIMITS.goalName),
  targetCents: amountField,
  picture,
  bonusPercent: percentUpTo(MAX_BONUS_PERCENT),
});

export const goalInput = goalTerms.extend(identity);
export type GoalInput = z.infer<typeof goalInput>;

export const goalEditInput = goalTerms.partial();
export type GoalEditInput = z.infer<typeof goalEditInput>;

export const goalMoveInput = z.object({
  id: idField,
  amountCents: z
    .int()
    .min(-MAX_AMOUNT_CENTS)
    .max(MAX_AMOUNT_CENTS)
    .refine((cents) => cents !== 0, 'Expected above zero to save, or below zero to free'),
});
export type GoalMoveInput = z.infer<typeof goalMoveInput>;

const taskTerms = z.object({ title: nameText(TEXT_LIMITS.taskTitle), rewardCents: amountField, picture });

export const taskInput = taskTerms.extend({ ...identity, repeat: z.enum(TASK_REPEATS) });
export type TaskInput = z.infer<typeof taskInput>;

export const taskEditInput = taskTerms.partial();
export type TaskEditInput = z.infer<typeof taskEditInput>;
