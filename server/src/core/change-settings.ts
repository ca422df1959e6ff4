import type { Child } from '@pataca/domain';

import type { Operand } from '../platform/database/query';

import type { Core } from './core';
import type { Caller } from './families/access';
import type { Booking } from './ledger/booking';
import type { ChildAccount } from './ledger/child-account';

/** The usual shape of a guardian's call: change something of an open account, and answer with the child. */
export async function changeSettings(
  { ledger, accounts }: Core,
  caller: Caller,
  childId: Operand<string>,
  change: (account: ChildAccount, booking: Booking) => void | Promise<void>,
): Promise<Child> {
  const { id } = await ledger.book(
    (booking) => ({ account: booking.child(caller, childId) }),
    async ({ account }, booking) => {
      account.requireOpen();
      await change(account, booking);
      return account.child;
    },
  );
  return accounts.child(caller, id);
}
