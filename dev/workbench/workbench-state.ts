import type { Child } from '@pataca/domain';

import type { ReceivedMail } from '../server/inbox';

export interface WorkbenchChild extends Child {
  newestEntryId: string | undefined;
}

export interface WorkbenchState {
  appPort: number;
  children: WorkbenchChild[];
  /** Newest first. */
  mails: ReceivedMail[];
}
