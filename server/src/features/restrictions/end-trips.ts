import { abroadAt, saoPauloDate } from '@pataca/domain';

import type { Core } from '../../core/core';
import { Children } from '../../core/families/child.model';
import type { Job } from '../../platform/due-work';

const AT_A_TIME = 50;

/** No decision waits for this. It is for apps that know nothing of trips, which would go on showing abroad as on. */
export function endTrips({ database, ledger }: Core): Job {
  const endTrip = (childId: string, now: Date): Promise<void> =>
    ledger.book(
      (booking) => ({ account: booking.child('system', childId) }),
      ({ account }) => {
        const abroad = abroadAt(account.child, now);
        if (abroad.abroadUntil !== account.child.abroadUntil) account.change(abroad);
      },
    );

  return {
    name: 'end trips',
    every: { seconds: 30 },
    async run(now): Promise<boolean> {
      const back = await database.read(
        Children.all({ abroadUntil: { lt: saoPauloDate(now) } }, { limit: AT_A_TIME }),
      );
      await Promise.all(back.map(({ id }) => endTrip(id, now)));
      return back.length === AT_A_TIME;
    },
  };
}
