import {
  CATEGORIES,
  cardSchema,
  childSchema,
  entrySchema,
  goalMoveSchema,
  guardianSchema,
  moneyRequestSchema,
  transferSchema,
} from '@pataca/domain';
import { z } from 'zod';

import { CallFailure } from './problem';

/** What is spent in a category that this version doesn't know counts as `other`, so that the total holds. */
const spendingSchema = z.record(z.string(), z.int()).transform((sent) => {
  const spending = new Map<string, number>(CATEGORIES.map((category) => [category, 0]));
  for (const [name, cents] of Object.entries(sent)) {
    const category = spending.has(name) ? name : 'other';
    spending.set(category, (spending.get(category) ?? 0) + cents);
  }
  return Object.fromEntries(spending);
});

/** An erased account has no name, so it goes by its card. */
const namedChild = childSchema.transform((child) =>
  child.erasedAt ? { ...child, firstName: `•••• ${child.card?.last4 ?? ''}`.trim() } : child,
);

/** A field's name stands for one shape in every reply and socket message. Other fields pass as they came. */
const replySchema = z
  .looseObject({
    guardian: guardianSchema,
    child: namedChild,
    children: z.array(namedChild),
    card: cardSchema.nullable(),
    moves: z.array(goalMoveSchema),
    entry: entrySchema,
    entries: z.array(entrySchema),
    request: moneyRequestSchema,
    requests: z.array(moneyRequestSchema),
    justification: entrySchema.shape.justification,
    transfer: transferSchema.nullable(),
    paidByCategory: spendingSchema,
  })
  .partial();

/** The call may well have worked, so this leaves it undecided. */
export class UnreadableReply extends CallFailure {
  override name = 'UnreadableReply';

  constructor(override readonly cause: unknown) {
    super('internal');
  }
}

/** Leaves only values that the app knows. The cache is read through the same shapes. */
export function readReply<Reply>(body: unknown): Reply {
  const { data, error } = replySchema.safeParse(body);
  if (error) throw new UnreadableReply(error);
  return data as Reply;
}
