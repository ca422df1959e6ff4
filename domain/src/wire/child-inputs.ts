import { z } from 'zod';

import { TEXT_LIMITS } from '../limits';

import {
  amountField,
  idField,
  optionalText,
  orBlank,
  pictureField,
  requiredText,
  uploadPathField,
} from './fields';

const attachments = {
  picture: pictureField,
  audioPath: orBlank(uploadPathField),
  photoPath: orBlank(uploadPathField),
};

export const moneyRequestInput = z.object({
  id: idField,
  amountCents: amountField,
  reason: requiredText(TEXT_LIMITS.reason),
  ...attachments,
});
export type MoneyRequestInput = z.infer<typeof moneyRequestInput>;

export const justificationRemovalInput = z.object({
  id: idField,
  targetType: z.enum(['request', 'entry']),
  targetId: idField,
});
export type JustificationRemovalInput = z.infer<typeof justificationRemovalInput>;

export const justificationInput = justificationRemovalInput
  .extend({ text: optionalText(TEXT_LIMITS.explanation), ...attachments })
  .refine(({ text, picture, audioPath, photoPath }) => text ?? picture ?? audioPath ?? photoPath, {
    path: ['text'],
    message: 'Expected at least one of text, picture, audioPath and photoPath',
  });
export type JustificationInput = z.infer<typeof justificationInput>;
