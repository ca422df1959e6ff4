import { z } from 'zod';

import { REQUEST_KINDS } from '../../request-kinds';

import { justificationSchema } from './statement';
import { instant, orUnknown, picture } from './tolerant';

export const REQUEST_STATUSES = ['pending', 'approved', 'declined', 'cancelled'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const moneyRequestSchema = z.object({
  id: z.string(),
  childId: z.string(),
  revision: z.int(),
  kind: orUnknown(REQUEST_KINDS).default('money'),
  entryId: z.string().nullable().default(null),
  cardId: z.string().nullable().default(null),
  goalId: z.string().nullable().default(null),
  taskId: z.string().nullable().default(null),
  doneOn: z.iso.date().nullable().default(null),
  amountCents: z.int(),
  reason: z.string(),
  picture,
  status: orUnknown(REQUEST_STATUSES),
  approvedAmountCents: z.int().nullable(),
  guardianReply: z.string().nullable(),
  createdAt: instant,
  decidedAt: instant.nullable(),
  /** The guardian who approved or declined it. */
  decidedBy: z.string().nullable().default(null),
  /** When it is cancelled if nobody has answered. */
  expiresAt: instant.nullable().default(null),
  justification: justificationSchema.nullable(),
});
export type MoneyRequest = z.infer<typeof moneyRequestSchema>;
