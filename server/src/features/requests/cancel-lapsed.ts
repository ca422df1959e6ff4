import type { Core } from '../../core/core';
import type { Job } from '../../platform/due-work';
import { jobOverRows } from '../../platform/job-over-rows';

import { waitingRequests } from './request-changes';
import { Requests } from './request.model';

export function cancelLapsedRequests({ database, ledger, log }: Core): Job {
  return jobOverRows(log, {
    name: 'cancel lapsed requests',
    every: { seconds: 30 },
    find: (now, limit) =>
      database.read(Requests.all({ status: 'pending', expiresAt: { lte: now } }, { limit })),
    work: ({ childId }) =>
      ledger.book(
        (booking) => ({ account: booking.child('system', childId) }),
        async ({ account }) => void (await waitingRequests(account)),
      ),
  });
}
