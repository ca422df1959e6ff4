import type { Core } from '../../core/core';
import type { Caller } from '../../core/families/access';
import { Children } from '../../core/families/child.model';
import { Guardianships } from '../../core/families/guardianship.model';
import type { ChildAccount } from '../../core/ledger/child-account';
import type { GuardianAccount } from '../../core/ledger/guardian-account';
import { Mails } from '../../platform/mail/mail.model';
import { Refusal } from '../../platform/refusal';

import { FormerGuardians } from './former-guardian.model';

/** The booking is still announced to the one who leaves, which is how their sockets are told. */
export async function endGuardianship(
  { onLeaving }: Core,
  account: ChildAccount,
  guardianId: string,
): Promise<void> {
  const { booking, child } = account;
  const guardianship = { childId: child.id, guardianId };
  for (const step of onLeaving) await step(account, guardianId);
  const { guardian } = await booking.read(booking.guardian(guardianId));
  booking.remove(Mails, { aboutId: child.id, address: guardian.email });
  booking.remove(Guardianships, guardianship);
  booking.save(FormerGuardians, { ...guardianship, leftAt: booking.now });
}

/** The holder removes another guardian, or that one leaves. */
export function removeGuardian(
  core: Core,
  caller: Caller,
  childId: string,
  guardianId: string,
): Promise<void> {
  const isSelf = guardianId === caller.guardianId;
  return core.ledger.book(
    (booking) => {
      booking.subjects.add(childId);
      return {
        stays: Guardianships.count({ childId, guardianId }),
        left: FormerGuardians.count({ childId, guardianId }),
      };
    },
    async ({ stays, left }, booking) => {
      if (isSelf && left && !stays) return;
      const account = await booking.read(booking.child(caller, childId, isSelf ? 'family' : 'holder'));
      if (guardianId === account.child.holderId)
        throw new Refusal('forbidden', 'The holder cannot leave an account, only close it');
      if (account.guardianIds.includes(guardianId)) await endGuardianship(core, account, guardianId);
    },
  );
}

/** A backup may be from before they were removed. */
export async function leaveOthersAccounts(core: Core, { booking, guardian }: GuardianAccount): Promise<void> {
  const guardianships = await booking.read(
    Guardianships.all(
      { guardianId: guardian.id },
      { with: ({ childId }) => ({ holderId: Children.value('holderId', { id: childId }) }) },
    ),
  );
  for (const { childId, holderId } of guardianships)
    if (holderId !== guardian.id)
      await endGuardianship(core, await booking.read(booking.child('system', childId)), guardian.id);
}
