import type { Child } from '@pataca/domain';

import type { Operand } from '../platform/database/query';

import type { Core } from './core';
import type { Caller } from './families/access';
import type { Booking } from './ledger/booking';
import type { ChildAccount } from './ledger/child-account';

type Change = (account: ChildAccount, booking: Booking) => void | Promise<void>;

/** Changes something of an account, open or closed, and answers with the child. */
export async function changeChild(
  { ledger, accounts }: Core,
  caller: Caller,
  childId: Operand<string>,
  change: Change,
): Promise<Child> {
  const { id } = await ledger.book(
    (booking) => ({ account: booking.child(caller, childId) }),
    async ({ account }, booking) => {
      await change(account, booking);
      return account.child;
    },
  );
  return accounts.child(caller, id);
}

/** The usual shape of a guardian's call: change something of an open account, and answer with the child. */
export function changeOpenChild(
  core: Core,
  caller: Caller,
  childId: Operand<string>,
  change: Change,
): Promise<Child> {
  return changeChild(core, caller, childId, (account, booking) => {
    account.requireOpen();
    return change(account, booking);
  });
}

/** The same for a call that carries an id. When that guardian repeats it, nothing more is changed. */
export function changeOnce(
  core: Core,
  caller: Caller,
  childId: Operand<string>,
  { scope, call }: { scope: string; call: { id: string } },
  change: Change,
): Promise<Child> {
  return changeChild(core, caller, childId, async (account, booking) => {
    const outcome = await booking.read(booking.outcome(scope, { ...call, guardianId: caller.guardianId }));
    await outcome.once(() => {
      account.requireOpen();
      return change(account, booking);
    });
  });
}
