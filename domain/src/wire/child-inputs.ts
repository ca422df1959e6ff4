import { z } from 'zod';

import { TEXT_LIMITS } from '../bounds';

import { idField, optionalText, orBlank, pictureField, uploadPathField } from './fields';

export const attachmentFields = {
  picture: pictureField,
  audioPath: orBlank(uploadPathField),
  photoPath: orBlank(uploadPathField),
};

export const justificationRemovalInput = z.object({
  id: idField,
  targetType: z.enum(['request', 'entry']),
  targetId: idField,
});
export type JustificationRemovalInput = z.infer<typeof justificationRemovalInput>;

export const justificationInput = justificationRemovalInput
  .extend({ text: optionalText(TEXT_LIMITS.explanation), ...attachmentFields })
  .refine(({ text, picture, audioPath, photoPath }) => text ?? picture ?? audioPath ?? photoPath, {
    path: ['text'],
    message: 'Expected at least one of text, picture, audioPath and photoPath',
  });
export type JustificationInput = z.infer<typeof justificationInput>;
