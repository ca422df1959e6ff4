import type { CardOrder } from '@pataca/domain';

import type { CardRecord } from '../../core/families/child.repository';

export interface CardRepository {
  add(card: CardRecord): Promise<void>;
  find(id: string): Promise<CardRecord | null>;
  replace(card: CardRecord): Promise<void>;
  /** Cards that wait to be issued, oldest first. */
  orders(limit: number): Promise<CardOrder[]>;
}
