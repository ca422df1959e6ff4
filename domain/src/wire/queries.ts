import { z } from 'zod';

import { PAGE_LIMIT } from '../bounds';
import { CATEGORIES } from '../categories';
import { daysBetween, periodAround, saoPauloMidnight } from '../periods';
import { EXPORT_FORMATS, LONGEST_EXPORT_DAYS, LONGEST_SEARCH, STATEMENT_FILTERS } from '../statement';

import { idField, verbatimText } from './fields';
import { REQUEST_STATUSES } from './shapes';

const wholeNumber = z.string().regex(/^\d+$/, 'Expected a whole number').transform(Number).pipe(z.int());
const limit = wholeNumber.pipe(z.int().min(1).max(PAGE_LIMIT.most)).default(PAGE_LIMIT.usual);

/** An instant, or a date in São Paulo. A period takes in the whole of a date at either end. */
function periodEnd(end: 'from' | 'to'): z.ZodType<Date, string> {
  return z
    .union([z.iso.datetime({ offset: true }), z.iso.date()], 'Expected a date or an ISO 8601 instant')
    .transform((text) =>
      text.includes('T') ? new Date(text) : periodAround('day', saoPauloMidnight(text))[end],
    )
    .pipe(z.date().min(new Date('1000-01-01T00:00:00Z')).max(new Date('9999-12-31T23:59:59.999Z')));
}
const [from, to] = [periodEnd('from'), periodEnd('to')];

export const childQuery = z.object({ childId: idField });

export const statementQuery = childQuery.extend({
  filter: z.enum(STATEMENT_FILTERS).default('all'),
  purchaseId: idField.optional(),
  q: verbatimText(0, LONGEST_SEARCH).optional(),
  category: z.enum(CATEGORIES).optional(),
  from: from.optional(),
  to: to.optional(),
  before: wholeNumber.optional(),
  since: wholeNumber.optional(),
  limit,
});
export type StatementQuery = z.infer<typeof statementQuery>;

export const totalsQuery = childQuery.extend({ from, to });
export type TotalsQuery = z.infer<typeof totalsQuery>;

export const exportQuery = totalsQuery.extend({ format: z.enum(EXPORT_FORMATS) }).refine(
  (period) => {
    const days = daysBetween(period.from.toISOString(), period.to.toISOString());
    return days > 0 && days <= LONGEST_EXPORT_DAYS;
  },
  {
    path: ['to'],
    error: `Expected a time after from, by at most ${LONGEST_EXPORT_DAYS} days`,
    when: ({ issues }) => issues.length === 0,
  },
);

export const pageQuery = z.object({ before: wholeNumber.optional(), limit });
export type PageQuery = z.infer<typeof pageQuery>;

export const requestsQuery = pageQuery.extend({
  childId: idField.optional(),
  status: z.enum(REQUEST_STATUSES).optional(),
});
export type RequestsQuery = z.infer<typeof requestsQuery>;
