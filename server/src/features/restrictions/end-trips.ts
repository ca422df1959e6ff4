import { abroadAt, saoPauloDate } from '@pataca/domain';

import type { Core } from '../../core/core';
import { Children } from '../../core/families/child.model';
import type { Job } from '../../platform/due-work';
import { jobOverRows } from '../../platform/job-over-rows';

/** Stores the switch as off, and so tells the phones. No decision waits for this, since each goes by the clock. */
export function endTrips({ database, ledger, log }: Core): Job {
  return jobOverRows(log, {
    name: 'end trips',
    every: { seconds: 30 },
    find: (now, limit) => database.read(Children.all({ abroadUntil: { lt: saoPauloDate(now) } }, { limit })),
    work: ({ id }) =>
      ledger.book(
        (booking) => ({ account: booking.child('system', id) }),
        ({ account }, { now }) => {
          const abroad = abroadAt(account.child, now);
          if (abroad.abroadUntil !== account.child.abroadUntil) account.change(abroad);
        },
      ),
  });
}
