import { z } from 'zod';

import { CARD_STATES } from '../../card-states';
import { CATEGORIES, CHANNELS, switchesAllowing } from '../../categories';
import { SHOP_RULES } from '../../shop-rules';
import { LIMIT_PERIODS } from '../../spending-limits';
import { pictureField } from '../fields';

import { allowanceSchema, goalSchema, taskSchema } from './pocket-money';
import { instant, knownItems, orUnknown } from './tolerant';

export const ROLES = ['guardian', 'child'] as const;
export type Role = (typeof ROLES)[number];

export const AVATAR_COLORS = ['ocean', 'mint', 'lime', 'sun', 'orange', 'rose', 'grape', 'sky'] as const;
export type AvatarColor = (typeof AVATAR_COLORS)[number];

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
  /** The guardian who put it in this state. */
  changedBy: z.string().nullable().default(null),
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
  guardianId: z.string().nullable().default(null),
});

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
  rulesChangedBy: z.string().nullable().default(null),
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
