import type { AvatarColor, CardState, Category } from '@pataca/domain';

import type { Caller } from '../sessions/caller';

export interface ChildRecord {
  id: string;
  guardianId: string;
  firstName: string;
  birthDate: string;
  avatarColor: AvatarColor;
  status: 'active' | 'closed';
  balanceCents: number;
  allowAbroad: boolean;
  allowedCategories: Category[];
  newestCardId: string | null;
  /** Kept as a count so that reading it costs the same however long the history. */
  unexplainedCount: number;
  lastSequence: number;
  rulesRevision: number;
  revision: number;
  createdAt: Date;
}

export interface CardRecord {
  id: string;
  childId: string;
  state: CardState;
  last4: string | null;
  nameOnCard: string;
  createdAt: Date;
  updatedAt: Date;
}

export interface ChildOverview extends ChildRecord {
  card: CardRecord | null;
  pendingRequestCount: number;
  deviceCount: number;
}

/** A stored child changes only through the ledger. */
export interface ChildRepository {
  add(child: ChildRecord): Promise<void>;
  find(id: string): Promise<ChildRecord | null>;
  /** Holds the row until the transaction ends. */
  lock(id: string): Promise<ChildRecord | null>;
  lockByCard(cardId: string): Promise<ChildRecord | null>;
  /** The children that the caller may see, oldest account first. */
  overviews(caller: Caller): Promise<ChildOverview[]>;
}
