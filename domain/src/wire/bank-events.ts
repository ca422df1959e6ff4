import { z } from 'zod';

import { TEXT_LIMITS } from '../bounds';

import { emailField, orNull, partnerIdField, requiredText } from './fields';

const instantText = z.iso.datetime({ offset: true }).regex(/^[1-8]/, 'Expected a year from 1000 to 8999');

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
