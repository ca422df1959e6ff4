import { passInput, type Child, type PassInput } from '@pataca/domain';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';
import type { Caller } from '../../core/families/access';
import { Entries } from '../../core/ledger/entry.model';
import { links, type LinkNeeds } from '../links/links';
import { payUpTo } from '../requests/kind-rules';
import { approvedBy, settleRequests, waitingRequests } from '../requests/request-changes';
import { requests } from '../requests/requests';

import { declineToPass, givePass } from './pass-changes';
import { purchaseRequests, subjectOf } from './purchase-requests';

async function passUnasked({ ledger, accounts }: Core, caller: Caller, input: PassInput): Promise<Child> {
  const { entryId, amountCents } = input;
  const { guardianId } = caller;
  const scope = input.scope ?? 'once';
  const childId = await ledger.book(
    (booking) => ({
      bank: booking.guardian(guardianId),
      account: booking.child(caller, Entries.value('childId', { id: entryId })),
      outcome: booking.outcome('pass', { ...input, scope, guardianId }),
    }),
    async ({ bank, account, outcome }) => {
      if (outcome.isRepeat) return account.child.id;
      account.requireOpen();
      const declined = await declineToPass(account, entryId);
      const asked = (await waitingRequests(account)).find(
        ({ kind, subject }) => kind === 'purchase' && subject === subjectOf(declined),
      );
      const unpaid = payUpTo({ ...declined, id: asked?.id ?? null }, { bank, account, cents: amountCents });
      if (unpaid) return unpaid;
      outcome.store();
      await givePass(account, declined, { ...input, guardianId });
      if (asked)
        settleRequests(
          account,
          { id: asked.id },
          approvedBy(guardianId, { kind: 'purchase', amountCents, scope, reply: null }),
        );
      return account.child.id;
    },
  );
  return accounts.child(caller, childId);
}

export function passes(core: Core & LinkNeeds): void {
  core.serviceOf(requests).addKind('purchase', purchaseRequests(core.serviceOf(links)));
  core.routes.push(
    route('post', '/passes', 'confirmedGuardian', async ({ caller, body }) => ({
      child: await passUnasked(core, caller, body(passInput)),
    })),
  );
  // A pass in a backup may have been used since.
  for (const steps of [core.onClosing, core.onRestore.child])
    steps.push((account) => account.change({ passes: [] }));
}
