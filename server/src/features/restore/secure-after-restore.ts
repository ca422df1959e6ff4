import type { Core } from '../../core/core';
import { Children } from '../../core/families/child.model';
import { Guardians } from '../../core/families/guardian.model';
import { mailGuardian } from '../../core/ledger/mail';
import type { Query } from '../../platform/database/query';
import { stopStandingOrders } from '../standing-orders/running-orders';

import { RESTORE_LETTERS } from './restore.letters';

const PAGE = { orderBy: 'id', limit: 100 } as const;

/** Gives how many there were. */
async function forEachAccount(
  { database }: Core,
  page: (where: { id?: { gt: string } }) => Query<{ id: string }[]>,
  secure: (id: string) => Promise<void>,
): Promise<number> {
  let [count, where] = [0, {}];
  for (;;) {
    const accounts = await database.read(page(where));
    if (accounts.length === 0) return count;
    await Promise.all(accounts.map(({ id }) => secure(id)));
    count += accounts.length;
    where = { id: { gt: accounts.at(-1)?.id } };
  }
}

function secureChildren(core: Core, steps: Core['onRestore']['child']): Promise<number> {
  const secureChild = (id: string): Promise<void> =>
    core.ledger.book(
      (booking) => ({ account: booking.child('system', id) }),
      async ({ account }) => {
        for (const step of steps) await step(account);
      },
    );
  return forEachAccount(core, (where) => Children.all(where, PAGE), secureChild);
}

/** The part that cannot wait until a server has taken the partners' events again, since that server would pay. */
export function stopPaymentsAfterRestore(core: Core): Promise<number> {
  return secureChildren(core, [stopStandingOrders]);
}

/** Runs what the features listed in `onRestore`, each account in a booking of its own, and tells the guardians. */
export async function secureAfterRestore(core: Core): Promise<{ children: number; guardians: number }> {
  const { ledger, onRestore } = core;
  const secureGuardian = (id: string): Promise<void> =>
    ledger.book(
      (booking) => ({ account: booking.guardian(id) }),
      async ({ account }, booking) => {
        for (const step of onRestore.guardian) await step(account);
        mailGuardian(booking, account.guardian, RESTORE_LETTERS);
      },
    );

  return {
    children: await secureChildren(core, onRestore.child),
    guardians: await forEachAccount(core, (where) => Guardians.all(where, PAGE), secureGuardian),
  };
}
