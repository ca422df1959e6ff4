import { z } from 'zod';

import { CATEGORIES } from '../categories';
import { SHOP_RULES } from '../shop-rules';
import { LIMIT_PERIODS } from '../spending-limits';

import { amountField, idField } from './fields';

/** With the revision that the caller saw, a call that arrives after a later one is refused. */
export const rulesChange = z.object({ rulesRevision: z.int().min(0).nullish() });
export type RulesChange = z.infer<typeof rulesChange>;

/** Calls of which each also makes the changes of those before it, and so may follow any of them. */
const rulesSeries = z.object({ id: idField, step: z.int().min(0) });
export type RulesSeries = z.infer<typeof rulesSeries>;

const ofAChild = rulesChange.extend({ childId: idField });

// Here and for a shop, null must be spelt out, so that a misspelt field removes nothing.
const limitChoice = z.object({
  category: z.enum(CATEGORIES).nullable(),
  period: z.enum(LIMIT_PERIODS),
  amountCents: amountField.nullable(),
});
export type LimitChoice = z.infer<typeof limitChoice>;

export const limitInput = ofAChild.extend(limitChoice.shape);
export type LimitInput = z.infer<typeof limitInput>;

export const restrictionsInput = ofAChild
  .extend({
    series: rulesSeries.nullish(),
    categories: z.partialRecord(z.enum(CATEGORIES), z.boolean()).optional(),
    allowAbroad: z.boolean().optional(),
    abroadUntil: z.iso.date().nullish(),
    /** Set in the same commit, so that a place is never open without its limit. */
    limits: z
      .array(limitChoice)
      .max((CATEGORIES.length + 1) * LIMIT_PERIODS.length)
      .optional(),
  })
  .refine(({ allowAbroad, abroadUntil }) => !abroadUntil || allowAbroad, {
    path: ['abroadUntil'],
    message: 'Expected only with allowAbroad: true',
  });
export type RestrictionsInput = z.infer<typeof restrictionsInput>;

export const shopRuleInput = ofAChild
  .extend({ entryId: idField.nullish(), shopId: idField.nullish(), rule: z.enum(SHOP_RULES).nullable() })
  .refine(({ entryId, shopId }) => !entryId !== !shopId, {
    path: ['entryId'],
    message: 'Expected either entryId or shopId',
  });
export type ShopRuleInput = z.infer<typeof shopRuleInput>;
