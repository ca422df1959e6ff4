import { z } from 'zod';

import { PAGE_LIMIT } from '../bounds';
import { STATEMENT_FILTERS } from '../statement';

import { idField } from './fields';
import { REQUEST_STATUSES } from './shapes';

const wholeNumber = z.string().regex(/^\d+$/, 'Expected a whole number').transform(Number).pipe(z.int());
const limit = wholeNumber.pipe(z.int().min(1).max(PAGE_LIMIT.most)).default(PAGE_LIMIT.usual);
const instant = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date('1000-01-01T00:00:00Z')).max(new Date('9999-12-31T23:59:59.999Z')));

export const childQuery = z.object({ childId: idField });

export const statementQuery = childQuery.extend({
  filter: z.enum(STATEMENT_FILTERS).default('all'),
  purchaseId: idField.optional(),
  before: wholeNumber.optional(),
  since: wholeNumber.optional(),
  limit,
});
export type StatementQuery = z.infer<typeof statementQuery>;

export const totalsQuery = childQuery.extend({ from: instant, to: instant });
export type TotalsQuery = z.infer<typeof totalsQuery>;

export const pageQuery = z.object({ before: wholeNumber.optional(), limit });
export type PageQuery = z.infer<typeof pageQuery>;

export const requestsQuery = pageQuery.extend({
  childId: idField.optional(),
  status: z.enum(REQUEST_STATUSES).optional(),
});
export type RequestsQuery = z.infer<typeof requestsQuery>;
