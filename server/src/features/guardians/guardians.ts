import { acceptanceInput, guardianshipPath, invitationInput } from '@pataca/domain';

import { route } from '../../core/callers/route';
import type { Core } from '../../core/core';
import { childData } from '../../core/families/child-data';
import { parseInput } from '../../platform/parse-input';

import { FormerGuardians } from './former-guardian.model';
import { Invitations } from './invitation.model';
import { InvitationService, voidInvitation } from './invitation.service';
import { leaveOthersAccounts, removeGuardian } from './leaving';

export function guardians(core: Core): InvitationService {
  const { accounts } = core;
  const invitations = new InvitationService(core);
  core.routes.push(
    route('post', '/children/:id/invitation', 'confirmedGuardian', async ({ caller, pathId, body }) => ({
      invitation: await invitations.invite(caller, pathId(), body(invitationInput).email),
      child: await accounts.child(caller, pathId()),
    })),
    route('delete', '/children/:id/invitation', 'confirmedGuardian', async ({ caller, pathId }) => {
      await invitations.withdraw(caller, pathId());
      return { child: await accounts.child(caller, pathId()) };
    }),
    route('post', '/invitations/accept', 'confirmedGuardian', async ({ caller, body }) => ({
      child: await invitations.accept(caller, body(acceptanceInput)),
    })),
    route('delete', '/children/:id/guardians/:guardianId', 'confirmedGuardian', ({ caller, request }) => {
      const { id, guardianId } = parseInput(guardianshipPath, request.params);
      return removeGuardian(core, caller, id, guardianId);
    }),
  );
  accounts.addToChildView(({ id }) => ({
    invitedUntil: Invitations.value('expiresAt', { childId: id, acceptedBy: null }).map(
      (expiresAt) => expiresAt?.toISOString() ?? null,
    ),
  }));
  core.onClosing.push(voidInvitation);
  core.onRestore.child.push(voidInvitation);
  core.onRestore.guardian.push((account) => leaveOthersAccounts(core, account));
  core.childData.push(
    childData(Invitations, { copy: { without: ['digest'] }, erasure: 'remove' }),
    childData(FormerGuardians, { erasure: 'keep' }),
  );
  return invitations;
}
