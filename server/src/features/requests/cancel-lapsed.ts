import type { Core } from '../../core/core';
import type { Job } from '../../platform/due-work';

import { waitingRequests } from './request-changes';
import { Requests } from './request.model';

const AT_A_TIME = 50;

export function cancelLapsedRequests({ database, ledger }: Core): Job {
  const cancelFor = (childId: string): Promise<unknown> =>
    ledger.book(
      (booking) => ({ account: booking.child('system', childId) }),
      ({ account }) => waitingRequests(account),
    );

  return {
    name: 'cancel lapsed requests',
    every: { seconds: 30 },
    async run(now): Promise<boolean> {
      const lapsed = await database.read(
        Requests.all({ status: 'pending', expiresAt: { lte: now } }, { limit: AT_A_TIME }),
      );
      await Promise.all([...new Set(lapsed.map(({ childId }) => childId))].map(cancelFor));
      return lapsed.length === AT_A_TIME;
    },
  };
}
