import type { DeclineReason } from '../authorisation';
import type { CardState } from '../card-states';
import type { Category } from '../categories';
import type { DisputeReason } from '../purchase-cost';

import type { Card, Child, Entry, GoalMove, Guardian, MoneyRequest } from './shapes';

export type Identity = { role: 'guardian'; guardian: Guardian } | { role: 'child'; child: Child };
export type Me = Identity & { bankContact: string | null };

export interface PairingCode {
  code: string;
  expiresAt: string;
}

export interface PairedDevice {
  id: string;
  deviceLabel: string;
  pairedAt: string;
  /** The guardian whose code it used. */
  pairedBy: string;
  lastUsedAt: string;
}

export type Invitation = PairingCode;

export interface SignIn {
  id: string;
  deviceLabel: string | null;
  createdAt: string;
  lastUsedAt: string;
  current: boolean;
}

/** How much is stored about a child. */
export type StoredData = Record<
  `${'entry' | 'request' | 'explanation' | 'clip' | 'photo' | 'openDispute'}Count`,
  number
>;

/** What changed after revision `since`, up to `until`. More remain while `until < child.revision`. */
export interface Changes {
  childId: string;
  since: number;
  until: number;
  child: Child;
  entries: Entry[];
  requests: MoneyRequest[];
}

export interface StatementPage {
  entries: Entry[];
  nextBefore: number | null;
  revision: number;
}

export interface RequestPage {
  requests: MoneyRequest[];
  nextBefore: number | null;
}

export interface GoalMovePage {
  moves: GoalMove[];
  nextBefore: number | null;
}

/** By when the money moved, so that opening + got + earned + refunded - spent - taken back = closing. */
export interface StatementTotals {
  inCents: number;
  outCents: number;
  openingCents: number;
  /** Every transfer in but a task's reward. */
  gotCents: number;
  earnedCents: number;
  refundedCents: number;
  spentCents: number;
  takenBackCents: number;
  closingCents: number;
  /** Put into goals, less what was freed. It stays within the balance, and may be below zero. */
  savedCents: number;
  /** These add up to `spentCents`. */
  paidByCategory: Record<Category, number>;
  /** What the purchases first made in the period cost now, after any later refund. */
  spentByCategory: Record<Category, number>;
}

export interface CardReply {
  card: Card;
  rulesRevision: number;
  child: Child;
}

export interface CardDecision {
  status: 'approved' | 'declined';
  /** `late` is for a purchase that came after its own reversal. */
  declineReason: DeclineReason | 'late' | null;
}

export interface CardOrder {
  cardId: string;
  nameOnCard: string;
  bankAccountId: string;
}

export type IssuerNews =
  | { type: 'card.changed'; state: CardState; revision: number }
  | {
      type: 'dispute.opened';
      disputeId: string;
      purchaseId: string;
      amountCents: number;
      reason: DisputeReason;
    };

export type IssuerNotice = IssuerNews & { id: string; cardId: string; note?: string };
