import { MAX_AMOUNT_CENTS } from '@pataca/domain';
import { z } from 'zod';

import { translated } from '@/i18n/describe-issue';
import { useTexts } from '@/i18n/use-texts';

interface Bounds {
  mostCents?: number;
  /** What to say of no amount, and of one above `mostCents`. */
  missing?: string;
  tooMuch?: string;
}

/** The schema of an `AmountInput`'s text, which gives centavos. */
export function useAmountRule({ mostCents = MAX_AMOUNT_CENTS, missing, tooMuch }: Bounds = {}): z.ZodType<
  number,
  string
> {
  const { amounts, format } = useTexts();
  return z
    .string()
    .superRefine((text, context) => {
      const { trouble } = format.readAmount(text);
      if (trouble) context.addIssue({ code: 'custom', ...translated(amounts.troubles[trouble]) });
    })
    .transform(format.centsOf)
    .refine((cents) => cents > 0, translated(missing ?? amounts.missing))
    .refine((cents) => cents <= mostCents, translated(tooMuch ?? amounts.tooMuch(format.money(mostCents))));
}
