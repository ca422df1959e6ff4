import { qualifiesByAge } from '@pataca/domain';
import { z } from 'zod';

import { translated } from '@/i18n/describe-issue';
import { dateField } from '@/i18n/typed-date';
import type { Texts } from '@/i18n/use-texts';

/** For a new account. A corrected date is judged by the server, since the child may have turned 13. */
export function qualifyingBirthDateField(t: Texts): z.ZodType<string> {
  const tooOldOrYoung = translated(t.common.problems.age_out_of_range);
  return dateField(t).pipe(z.string().refine((date) => qualifiesByAge(date, new Date()), tooOldOrYoung));
}
