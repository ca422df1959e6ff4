import type { Core } from '../../core/core';
import { holdsErased, type Actor } from '../../core/families/access';
import type { ChildAccount } from '../../core/ledger/child-account';
import { invalidFields } from '../../platform/refusal';
import { Disputes } from '../disputes/dispute.model';
import { endGuardianship } from '../guardians/leaving';

import { eraseMedia } from './erase-media';

function obstacleTo({ child }: ChildAccount, openDisputes: number): string | null {
  if (child.erasedAt) return null;
  if (child.status !== 'closed') return 'Close the account before erasing everything';
  if (child.balanceCents < 0) return "Pay the account's debt before erasing everything";
  return openDisputes > 0 ? 'Wait for the open dispute to be decided before erasing everything' : null;
}

function whileErasable<Result>(
  { ledger }: Core,
  actor: Actor,
  childId: string,
  step: (account: ChildAccount) => Result | Promise<Result>,
): Promise<Result> {
  return ledger.book(
    (booking) => ({
      account: booking.child(actor, childId, 'holder'),
      openDisputes: Disputes.count({ childId, status: 'open' }),
    }),
    ({ account, openDisputes }) => {
      const obstacle = obstacleTo(account, openDisputes);
      if (obstacle) throw invalidFields({ what: obstacle });
      return step(account);
    },
  );
}

/** Each step can be repeated, and the account is hidden only with its words. So one that was cut short can be finished. */
export async function eraseEverything(core: Core, caller: Actor, childId: string): Promise<void> {
  const isRepeat = caller !== 'system' && (await core.database.read(holdsErased(caller, childId)));
  const actor = isRepeat ? 'system' : caller;

  const child = await whileErasable(core, actor, childId, async (account) => {
    for (const guardianId of account.guardianIds)
      if (guardianId !== account.child.holderId) await endGuardianship(core, account, guardianId);
    return account.child;
  });
  await eraseMedia(core, 'system', childId);
  for (const { eraseAhead } of core.childData) await eraseAhead(core.database, core.ledger, child);
  await whileErasable(core, 'system', childId, (account) => {
    account.change({ erasedAt: account.child.erasedAt ?? account.booking.now });
    for (const { erase } of core.childData) erase(account);
  });
  // A write that raises no revision, such as the search index's, may have slipped past that commit.
  await core.ledger.book(
    () => ({}),
    (_found, booking) => {
      for (const { erase, keptColumns } of core.childData)
        if (keptColumns.length === 0) erase({ booking, child });
    },
  );
}
