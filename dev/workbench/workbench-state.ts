import type { Card, Child, Purchase } from '@pataca/domain';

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
  children: WorkbenchChild[];
  /** Newest first. */
  mails: ReceivedMail[];
}
