import { z } from 'zod';

import { DECLINE_REASONS } from '../authorisation';
import { CARD_STATES } from '../card-states';
import { CATEGORIES, CHANNELS, switchesAllowing } from '../categories';
import { DISPUTE_OUTCOMES, DISPUTE_REASONS } from '../purchase-cost';
import { REQUEST_KINDS } from '../request-kinds';
import { MOVE_ORIGINS } from '../saving';
import { FREQUENCIES } from '../schedule';
import { SHOP_RULES } from '../shop-rules';
import { shopNameOf } from '../shops';
import { LIMIT_PERIODS } from '../spending-limits';
import { TASK_REPEATS } from '../task-periods';

import { pictureField } from './fields';

export const ROLES = ['guardian', 'child'] as const;
export type Role = (typeof ROLES)[number];

export const AVATAR_COLORS = ['ocean', 'mint', 'lime', 'sun', 'orange', 'rose', 'grape', 'sky'] as const;
export type AvatarColor = (typeof AVATAR_COLORS)[number];

export const TRANSFER_DIRECTIONS = ['to_child', 'to_guardian'] as const;
export type TransferDirection = (typeof TRANSFER_DIRECTIONS)[number];

const TRANSFER_ORIGINS = ['guardian', 'request', 'allowance', 'task', 'bonus', 'closing'] as const;
export type TransferOrigin = (typeof TRANSFER_ORIGINS)[number];

export const REQUEST_STATUSES = ['pending', 'approved', 'declined', 'cancelled'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

const instant = z.iso.datetime();

/**
 * The app reads what a newer server sends through these shapes, so every list has a plain general value
 * for what is not on it. It is `unknown` where taking it for a listed one would mislead.
 */
function orUnknown<const Value extends string>(values: readonly Value[]): z.ZodType<Value | 'unknown'> {
  return z.literal([...values, 'unknown' as const]).catch('unknown');
}

/** Leaves out an item that follows a rule which this release does not know, since nothing true could be said of it. */
function knownItems<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(item.nullable().catch(null))
    .transform((items) => items.filter((each) => each !== null))
    .default([]);
}

const picture = pictureField.catch('other');

export const guardianSchema = z.object({
  id: z.string(),
  fullName: z.string(),
  email: z.string(),
  lastSignInAt: instant.nullable().default(null),
  balanceCents: z.int(),
  revision: z.int(),
});
export type Guardian = z.infer<typeof guardianSchema>;

export const cardSchema = z.object({
  id: z.string(),
  state: orUnknown(CARD_STATES),
  last4: z.string().nullable(),
  nameOnCard: z.string(),
  updatedAt: instant,
});
export type Card = z.infer<typeof cardSchema>;

const limitSchema = z.object({
  category: z.enum(CATEGORIES).nullable(),
  period: z.enum(LIMIT_PERIODS),
  amountCents: z.int(),
  spentCents: z.int(),
  resetsAt: instant.nullable(),
});

const tillSchema = z.object({ mcc: z.string(), channel: orUnknown(CHANNELS) });

const shopSchema = z.object({
  id: z.string(),
  name: z.string(),
  country: z.string(),
  rule: orUnknown(SHOP_RULES),
  tills: z.array(tillSchema),
});

const passSchema = tillSchema.extend({
  id: z.string(),
  entryId: z.string(),
  shopName: z.string(),
  country: z.string(),
  amountCents: z.int(),
  expiresAt: instant,
});

const allowanceSchema = z.object({
  id: z.string(),
  childId: z.string(),
  /** Who pays. */
  guardianId: z.string(),
  amountCents: z.int(),
  every: z.enum(FREQUENCIES),
  day: z.int(),
  note: z.string().nullable(),
  goalId: z.string().nullable(),
  savePercent: z.int(),
  paused: z.boolean(),
  skipOn: z.iso.date().nullable(),
  /** The schedule's next date, even if it is paused or skipped. */
  nextDueOn: z.iso.date(),
  /** A date that the payer's balance did not cover, and what is owed for it. */
  unpaidOn: z.iso.date().nullable(),
  unpaidCents: z.int(),
});
export type Allowance = z.infer<typeof allowanceSchema>;

const goalSchema = z.object({
  id: z.string(),
  childId: z.string(),
  name: z.string(),
  picture,
  photoPath: z.string().nullable(),
  targetCents: z.int(),
  savedCents: z.int(),
  bonusPercent: z.int(),
  bonusGuardianId: z.string().nullable(),
  bonusDueOn: z.iso.date().nullable(),
  /** Of the bonus, as for an allowance. */
  unpaidOn: z.iso.date().nullable(),
  unpaidCents: z.int(),
});
export type Goal = z.infer<typeof goalSchema>;

export const goalMoveSchema = z.object({
  id: z.string(),
  amountCents: z.int(),
  origin: orUnknown(MOVE_ORIGINS),
  createdAt: instant,
});
export type GoalMove = z.infer<typeof goalMoveSchema>;

const taskSchema = z.object({
  id: z.string(),
  childId: z.string(),
  title: z.string(),
  picture,
  rewardCents: z.int(),
  repeat: z.enum(TASK_REPEATS),
  createdOn: z.iso.date(),
  /** The last date of its latest pending or approved period. */
  claimedUntil: z.iso.date().nullable(),
});
export type Task = z.infer<typeof taskSchema>;

const sentChildSchema = z.object({
  id: z.string(),
  firstName: z.string(),
  birthDate: z.iso.date(),
  avatarColor: z.enum(AVATAR_COLORS).catch('ocean'),
  picture: pictureField.catch(null),
  earlyReader: z.boolean().default(false),
  /** In the order that they joined. `nickname` is what this child calls each. */
  guardians: z.array(z.object({ id: z.string(), nickname: z.string(), holder: z.boolean() })).default([]),
  balanceCents: z.int(),
  savedCents: z.int().default(0),
  currency: z.literal('BRL'),
  status: z.enum(['active', 'closed']).catch('active'),
  revision: z.int(),
  /** Rises with each accepted call on where or whether the card works. */
  rulesRevision: z.int().default(0),
  allowAbroad: z.boolean(),
  /** The last day on which `allowAbroad` holds. */
  abroadUntil: z.iso.date().nullable().default(null),
  categories: z
    .record(z.string(), z.boolean())
    .transform((sent) => switchesAllowing(CATEGORIES.filter((category) => sent[category]))),
  limits: knownItems(limitSchema),
  shops: z.array(shopSchema).default([]),
  passes: z.array(passSchema).default([]),
  allowances: knownItems(allowanceSchema),
  /** The open ones. */
  goals: z.array(goalSchema).default([]),
  tasks: knownItems(taskSchema),
  /** The newest, cancelled or not. */
  card: cardSchema.nullable(),
  pendingRequestCount: z.int(),
  unexplainedCount: z.int(),
  deviceCount: z.int(),
  /** When the invitation that nobody has accepted ends, or ended. */
  invitedUntil: instant.nullable().default(null),
  consentedAt: instant.nullable().default(null),
  mediaErasedAt: instant.nullable().default(null),
  /** From then on it has no name, and is listed only while it owes something. */
  erasedAt: instant.nullable().default(null),
  /** Null only in a cache from release 1. */
  createdAt: instant.nullable().default(null),
});

// Worked out here, since a cache from release 1 lacks it.
export const childSchema = sentChildSchema.transform((child) => ({
  ...child,
  availableCents: child.balanceCents - child.savedCents,
}));
export type Child = z.infer<typeof childSchema>;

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

const justificationSchema = z.object({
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
