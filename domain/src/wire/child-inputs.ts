import { z } from 'zod';

import { TEXT_LIMITS } from '../limits';

import { amountField, idField, optionalText, orBlank, requiredText, uploadPathField } from './fields';

const attachments = { audioPath: orBlank(uploadPathField), photoPath: orBlank(uploadPathField) };

export const moneyRequestInput = z.object({
  id: idField,
  amountCents: amountField,
  reason: requiredText(TEXT_LIMITS.reason),
  ...attachments,
});
export type MoneyRequestInput = z.infer<typeof moneyRequestInput>;

export const justificationInput = z
  .object({
    id: idField,
    targetType: z.enum(['request', 'entry']),
    targetId: idField,
    text: optionalText(TEXT_LIMITS.explanation),
    ...attachments,
  })
  .refine(({ text, audioPath, photoPath }) => text ?? audioPath ?? photoPath, {
    path: ['text'],
    message: 'Expected at least one of text, audioPath and photoPath',
  });
export type JustificationInput = z.infer<typeof justificationInput>;
