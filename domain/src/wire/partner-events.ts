import { z } from 'zod';

import { CHANNELS } from '../categories';
import { TEXT_LIMITS } from '../limits';

import { emailField, idField, orBlank, orNull, partnerIdField, requiredText } from './fields';

const fourDigits = z.string().regex(/^\d{4}$/, 'Expected 4 digits');

const instantText = z.iso.datetime({ offset: true }).regex(/^[1-8]/, 'Expected a year from 1000 to 8999');

function letterCode(length: number): z.ZodString {
  return z
    .string()
    .trim()
    .length(length)
    .regex(/^[a-z]*$/i, 'Expected letters')
    .toUpperCase();
}

const customer = {
  id: partnerIdField,
  bankAccountId: requiredText(TEXT_LIMITS.partnerId),
  fullName: requiredText(TEXT_LIMITS.fullName),
  email: emailField,
};

export const bankEventInput = z.discriminatedUnion('type', [
  z.object({ type: z.literal('customer.enrolled'), ...customer }),
  z.object({ type: z.literal('customer.updated'), ...customer, occurredAt: orNull(instantText) }),
  z.object({
    type: z.literal('account.moved'),
    id: partnerIdField,
    bankAccountId: customer.bankAccountId,
    amountCents: z.int(),
  }),
]);
export type BankEvent = z.infer<typeof bankEventInput>;

export const issuerEventInput = z.discriminatedUnion('type', [
  z.object({ type: z.literal('card.issued'), id: partnerIdField, cardId: idField, last4: fourDigits }),
  z.object({
    type: z.literal('purchase.requested'),
    id: partnerIdField,
    cardId: idField,
    merchant: requiredText(TEXT_LIMITS.merchant),
    mcc: fourDigits,
    country: letterCode(2),
    amountCents: z.int().min(0),
    channel: orNull(z.enum(CHANNELS)).transform((channel) => channel ?? 'in_store'),
    originalAmount: orNull(z.int().min(0)),
    originalCurrency: orBlank(letterCode(3)),
  }),
  z.object({
    type: z.literal('purchase.reversed'),
    id: partnerIdField,
    purchaseId: partnerIdField,
    cardId: orNull(idField),
    amountCents: orNull(z.int().min(1)),
  }),
]);
export type IssuerEvent = z.infer<typeof issuerEventInput>;
