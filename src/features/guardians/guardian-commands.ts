import type { AcceptanceInput, Invitation } from '@pataca/domain';

import type { Command } from '@/features/commands/command';
import { catchUp } from '@/features/sync/catch-up';
import { childForgotten } from '@/store/family.slice';

export const inviteGuardian = (childId: string, email: string): Command<{ invitation: Invitation }> => ({
  subject: `invitation:${childId}`,
  childId,
  label: (t, name) => t.guardians.command.invite(name),
  send: (api, { pinHash }) => api.invite(childId, email, pinHash),
});

export const withdrawInvitation = (childId: string): Command => ({
  subject: `invitation:${childId}`,
  childId,
  label: (t, name) => t.guardians.command.withdraw(name),
  send: (api, { pinHash }) => api.withdrawInvitation(childId, pinHash),
  leaves: { child: { invitedUntil: null } },
});

export const acceptInvitation = (input: AcceptanceInput): Command => ({
  subject: 'joining',
  label: (t) => t.guardians.join,
  send: (api, { pinHash }) => api.acceptInvitation(input, pinHash),
  apply: catchUp,
});

export const removeGuardian = (
  childId: string,
  { id, nickname }: { id: string; nickname: string },
): Command => ({
  subject: `guardian:${childId}:${id}`,
  childId,
  label: (t, name) => t.guardians.command.remove(nickname, name),
  send: (api, { pinHash }) => api.removeGuardian(childId, id, pinHash),
  apply: catchUp,
  removes: { child: { guardians: [{ id }] } },
});

export const leaveChild = (childId: string, ownId: string): Command => ({
  subject: `account:${childId}`,
  childId,
  label: (t, name) => t.guardians.command.leave(name),
  send: (api, { pinHash }) => api.removeGuardian(childId, ownId, pinHash),
  apply: () => (dispatch) => dispatch(childForgotten(childId)),
  removes: { child: { id: childId } },
});
