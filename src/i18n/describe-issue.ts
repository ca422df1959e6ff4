import type { z } from 'zod';

import type { Texts } from './use-texts';

export function describeIssue(issue: z.core.$ZodIssue, { common: { invalid } }: Texts): string {
  switch (issue.code) {
    case 'too_small':
      return issue.minimum > 1 ? invalid.tooShort(Number(issue.minimum)) : invalid.required;
    case 'too_big':
      return invalid.tooLong(Number(issue.maximum));
    case 'invalid_format':
      return issue.format === 'email' ? invalid.email : invalid.characters;
    default:
      return issue.code === 'custom' && issue.params?.translated ? issue.message : invalid.characters;
  }
}

/** For a form's own check, whose message comes from the catalogue. */
export function translated(message: string): { message: string; params: object; abort: true } {
  return { message, params: { translated: true }, abort: true };
}
