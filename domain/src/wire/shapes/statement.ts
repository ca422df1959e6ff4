import { z } from 'zod';

import { DECLINE_REASONS } from '../../authorisation';
import { CARD_STATES } from '../../card-states';
import { CATEGORIES, CHANNELS } from '../../categories';
import { DISPUTE_OUTCOMES, DISPUTE_REASONS } from '../../purchase-cost';
import { shopNameOf } from '../../shops';

import { instant, orUnknown, picture } from './tolerant';

export const TRANSFER_DIRECTIONS = ['to_child', 'to_guardian'] as const;
export type TransferDirection = (typeof TRANSFER_DIRECTIONS)[number];

const TRANSFER_ORIGINS = ['guardian', 'request', 'allowance', 'task', 'bonus', 'closing'] as const;
export type TransferOrigin = (typeof TRANSFER_ORIGINS)[number];

export const transferSchema = z.object({
  id: z.string(),
  childId: z.string(),
  /** Null only in a cache from release 1. */
  guardianId: z.string().nullable().default(null),
  direction: orUnknown(TRANSFER_DIRECTIONS),
  amountCents: z.int(),
  note: z.string().nullable(),
  requestId: z.string().nullable(),
  /** One that this release does not know still came from a guardian. */
  origin: z.enum(TRANSFER_ORIGINS).catch('guardian'),
  status: orUnknown(['completed', 'failed']),
  failureReason: z.string().nullable(),
  createdAt: instant,
});
export type Transfer = z.infer<typeof transferSchema>;

const disputeSchema = z.object({
  id: z.string(),
  guardianId: z.string().nullable().default(null),
  reason: orUnknown(DISPUTE_REASONS),
  status: orUnknown(['open', ...DISPUTE_OUTCOMES]),
  /** The purchase costs less than when it was disputed. */
  refunded: z.boolean().default(false),
  createdAt: instant,
});
export type Dispute = z.infer<typeof disputeSchema>;

const purchaseSchema = z
  .object({
    id: z.string(),
    merchantName: z.string(),
    mcc: z.string(),
    category: orUnknown(CATEGORIES),
    channel: orUnknown(CHANNELS),
    country: z.string(),
    amountCents: z.int(),
    originalAmount: z.int().nullable(),
    originalCurrency: z.string().nullable(),
    status: orUnknown(['approved', 'declined', 'reversed']),
    declineReason: orUnknown(DECLINE_REASONS).nullable(),
    reversedCents: z.int(),
    clearedCents: z.int().default(0),
    creditedCents: z.int().default(0),
    cardLast4: z.string().nullable().default(null),
    cardLost: z.boolean().default(false),
    /** When the purchase was first seen. */
    cardState: orUnknown(CARD_STATES).default('unknown'),
    cardId: z.string().nullable().default(null),
    /** Its first charge, or its decline. A credit that belongs to no purchase has none. */
    entryId: z.string().nullable().default(null),
    /** The issuer's id for it. */
    reference: z.string().nullable().default(null),
    dispute: disputeSchema.nullable().default(null),
    // A cache from release 1 lacks these four, which follow from what it has.
    shopName: z.string().optional(),
    obstacles: z.array(orUnknown(DECLINE_REASONS)).optional(),
    authorisedCents: z.int().optional(),
    chargedCents: z.int().optional(),
  })
  .transform(({ category, declineReason, ...purchase }) => {
    const authorisedCents = purchase.authorisedCents ?? (declineReason ? 0 : purchase.amountCents);
    // Allowing `other` would not lift this decline, so it must not seem to be the cause.
    const asKnown = <Reason>(reason: Reason): Reason | 'unknown' =>
      category === 'unknown' && reason === 'category' ? 'unknown' : reason;
    return {
      ...purchase,
      category: category === 'unknown' ? 'other' : category,
      declineReason: asKnown(declineReason),
      obstacles: (purchase.obstacles ?? (declineReason ? [declineReason] : [])).map(asKnown),
      shopName: purchase.shopName ?? shopNameOf(purchase),
      authorisedCents,
      chargedCents: purchase.chargedCents ?? authorisedCents - purchase.reversedCents,
    };
  });
export type Purchase = z.infer<typeof purchaseSchema>;

export const justificationSchema = z.object({
  text: z.string().nullable(),
  picture,
  audioPath: z.string().nullable(),
  audioSeconds: z.number().nullable(),
  photoPath: z.string().nullable(),
  /** It had a clip or a photo, which the holder erased. */
  erased: z.boolean().default(false),
  updatedAt: instant,
});
export type Justification = z.infer<typeof justificationSchema>;

export const entrySchema = z.object({
  id: z.string(),
  childId: z.string(),
  sequence: z.int(),
  revision: z.int(),
  kind: orUnknown(['transfer_in', 'transfer_out', 'card_purchase', 'card_decline', 'reversal']),
  /** Null for a transfer, a decision at the till, and the release of an authorisation. */
  cause: orUnknown(['clearing', 'credit']).nullable().default(null),
  refId: z.string(),
  amountCents: z.int(),
  balanceAfterCents: z.int(),
  occurredAt: instant,
  transfer: transferSchema.nullable(),
  purchase: purchaseSchema.nullable(),
  justification: justificationSchema.nullable(),
});
export type Entry = z.infer<typeof entrySchema>;
