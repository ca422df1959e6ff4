import type { Card, Child, Purchase, Role } from '@pataca/domain';

import type { ReceivedMail } from '../server/inbox';

export interface WorkbenchChild extends Child {
  newestEntryId: string | undefined;
  /** Both newest first. */
  cards: Card[];
  purchases: Purchase[];
}

export interface WorkbenchState {
  appPort: number;
  now: string;
  pins: Record<Role, string>;
  /** The tools work on one guardian's family at a time. */
  bankAccountId: string | null;
  children: WorkbenchChild[];
  /** Newest first. */
  mails: ReceivedMail[];
}
