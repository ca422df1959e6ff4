import { z } from 'zod';

import { HOME_COUNTRY } from '../authorisation';
import { TEXT_LIMITS } from '../bounds';
import { CHANNELS } from '../categories';
import { DISPUTE_OUTCOMES } from '../purchase-cost';

import { idField, orNull, partnerIdField } from './fields';

const UNLISTED_MCC = '0000';

/** Never fails: it gives whatever text can be stored of the value, which may be none. */
const anyText = z
  .unknown()
  .optional()
  .transform((value) =>
    (typeof value === 'string' || typeof value === 'number' ? String(value) : '')
      .replace(/[\0\ud800-\udfff]/gu, ' ')
      .trim(),
  );
const code = anyText.transform((text) => text.toUpperCase());

/** Null for one that we don't know. */
const channel = anyText.transform((text) => {
  const tidied = text.toLowerCase().replace(/[\s-]/, '_') || 'in_store';
  return CHANNELS.find((known) => known === tidied) ?? null;
});

/** An id's fingerprint is taken of what this gives, so what release 1 accepted must come out as it did then. */
const atAShop = z.object({
  id: partnerIdField,
  cardId: idField,
  merchant: anyText.transform((text) => Array.from(text).slice(0, TEXT_LIMITS.merchant).join('').trimEnd()),
  mcc: anyText.transform((text) => (/^\d{1,4}$/.test(text) ? text.padStart(4, '0') : UNLISTED_MCC)),
  country: code,
  originalAmount: orNull(z.int().min(0)).catch(null),
  originalCurrency: code.transform((text) => text || null),
});
export type EventAtAShop = z.infer<typeof atAShop> & { amountCents: number };

const afterTheTill = atAShop.extend({
  amountCents: z.int().min(1),
  purchaseId: orNull(partnerIdField.or(z.literal(''))).transform((id) => (id?.trim() ? id : null)),
  channel: channel.transform((known) => known ?? 'in_store'),
});

const reversal = z.object({
  type: z.literal('purchase.reversed'),
  id: partnerIdField,
  purchaseId: partnerIdField,
  cardId: orNull(idField),
  amountCents: orNull(z.int().min(1)),
});

/** With no amount a reversal is of everything, which a misspelt amount must not become. */
const unmistakableReversal = reversal
  .loose()
  .superRefine(({ amountCents, ...others }, context) => {
    if (amountCents !== null) return;
    for (const name of Object.keys(others).filter((each) => /^amount/i.test(each)))
      context.addIssue({ code: 'custom', path: [name], message: 'Expected amountCents' });
  })
  .transform((event) => reversal.parse(event));

export const issuerEventInput = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('card.issued'),
    id: partnerIdField,
    cardId: idField,
    last4: z.string().regex(/^\d{4}$/, 'Expected 4 digits'),
  }),
  atAShop.extend({ type: z.literal('purchase.requested'), amountCents: z.int().min(0), channel }),
  afterTheTill.extend({ type: z.literal('purchase.cleared') }),
  afterTheTill.extend({
    type: z.literal('card.credited'),
    country: code.transform((text) => text || HOME_COUNTRY),
  }),
  unmistakableReversal,
  z.object({
    type: z.literal('dispute.decided'),
    id: partnerIdField,
    disputeId: idField,
    outcome: z.enum(DISPUTE_OUTCOMES),
  }),
  z.object({ type: z.literal('notice.received'), id: partnerIdField, noticeId: idField }),
]);
type AnyIssuerEvent = z.infer<typeof issuerEventInput>;
export type IssuerEvent<Type = AnyIssuerEvent['type']> = Extract<AnyIssuerEvent, { type: Type }>;
