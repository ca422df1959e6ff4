import { z } from 'zod';

import { TEXT_LIMITS } from '../bounds';
import { PICTURES } from '../pictures';
import { DISPUTE_REASONS } from '../purchase-cost';

import { amountField, idField, nameText, optionalText, orBlank, orNull } from './fields';
import { rulesChange } from './rule-inputs';
import { AVATAR_COLORS, TRANSFER_DIRECTIONS } from './shapes';

export const childProfileInput = z.object({
  firstName: nameText(TEXT_LIMITS.firstName),
  avatarColor: z.enum(AVATAR_COLORS),
});

export const newChildInput = childProfileInput.extend({
  id: idField,
  birthDate: z.iso.date(),
  earlyReader: orNull(z.boolean())
    .transform((chosen) => chosen ?? undefined)
    .optional(),
  /** The guardian agrees to what is kept about the child. */
  consent: z.literal(true).nullish(),
  // For these two, null brings the default back.
  picture: z.enum(PICTURES).nullish(),
  nickname: z
    .undefined()
    .or(orBlank(nameText(TEXT_LIMITS.firstName)))
    .optional(),
});
export type NewChildInput = z.infer<typeof newChildInput>;

export const childEditInput = newChildInput.omit({ id: true }).partial();
export type ChildEditInput = z.infer<typeof childEditInput>;

export const transferOrderInput = z.object({
  id: idField,
  childId: idField,
  amountCents: amountField,
  note: optionalText(TEXT_LIMITS.note),
  direction: orNull(z.enum(TRANSFER_DIRECTIONS)).transform((direction) => direction ?? 'to_child'),
});
export type TransferOrder = z.infer<typeof transferOrderInput>;

export const cardRequestInput = rulesChange.extend({ id: idField, childId: idField });
export type CardRequestInput = z.infer<typeof cardRequestInput>;

export const cardActionInput = rulesChange.extend({ cardId: idField });
export type CardActionInput = z.infer<typeof cardActionInput>;

export const disputeInput = z.object({
  id: idField,
  entryId: idField,
  reason: z.enum(DISPUTE_REASONS),
  note: optionalText(TEXT_LIMITS.disputeNote),
});
export type DisputeInput = z.infer<typeof disputeInput>;
