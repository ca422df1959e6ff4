import { z } from 'zod';

import { TEXT_LIMITS } from '../bounds';
import { CATEGORIES } from '../categories';
import { PASS_SCOPES, REQUEST_KINDS, type RequestKind } from '../request-kinds';

import { attachmentFields } from './child-inputs';
import { amountField, idField, nameText, optionalText, orBlank, orNull, requiredText } from './fields';

const goalName = nameText(TEXT_LIMITS.goalName);
const anyRequest = z.object({ id: idField, reason: optionalText(TEXT_LIMITS.reason), ...attachmentFields });

/** What a child sends for each kind of request. */
export const requestInput = z.discriminatedUnion('kind', [
  anyRequest.extend({
    kind: z
      .literal('money')
      .nullish()
      .transform(() => 'money' as const),
    amountCents: amountField,
    reason: requiredText(TEXT_LIMITS.reason),
  }),
  anyRequest.extend({ kind: z.literal('purchase'), entryId: idField }),
  // With `cardId`, a request that waited offline cannot come to be about the card that replaced the lost one.
  anyRequest.extend({ kind: z.literal('lost_card'), cardId: orNull(idField) }),
  anyRequest.extend({ kind: z.literal('goal'), amountCents: amountField, reason: goalName }),
  anyRequest.extend({ kind: z.literal('save'), goalId: idField, amountCents: amountField }),
  anyRequest.extend({ kind: z.literal('withdraw'), goalId: idField, amountCents: amountField }),
  anyRequest.extend({ kind: z.literal('task'), taskId: idField, doneOn: orNull(z.iso.date()) }),
]);
export type RequestInput<Kind extends RequestKind = RequestKind> = Extract<
  z.infer<typeof requestInput>,
  { kind: Kind }
>;

const reply = optionalText(TEXT_LIMITS.reply);
const scope = z.enum(PASS_SCOPES).nullish();

const approval = z.object({
  kind: orNull(z.enum(REQUEST_KINDS)).transform((kind) => kind ?? 'money'),
  amountCents: orNull(amountField),
  reply,
  /** For `purchase`. */
  scope,
  /** For `money`: a category to switch on with it, so that the money can be spent. */
  allowCategory: z.enum(CATEGORIES).nullish(),
  /** For `goal`: a name in place of the child's. */
  name: orBlank(goalName).optional(),
});
export type Approval = z.infer<typeof approval>;

export const decisionInput = z.discriminatedUnion('decision', [
  approval.extend({ decision: z.literal('approve') }),
  z.object({ decision: z.literal('decline'), reply }),
]);
export type DecisionInput = z.infer<typeof decisionInput>;

export const passInput = z.object({ id: idField, entryId: idField, scope, amountCents: orNull(amountField) });
export type PassInput = z.infer<typeof passInput>;
