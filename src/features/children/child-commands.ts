import type { ChildEditInput, NewChildInput } from '@pataca/domain';

import { changedFields } from '@/features/commands/changed-fields';
import type { Command } from '@/features/commands/command';

export const addChild = (input: NewChildInput): Command => ({
  subject: `account:${input.id}`,
  childId: input.id,
  label: (t) => t.children.command.add(input.firstName),
  send: (api) => api.addChild(input),
  leaves: { child: { id: input.id } },
});

export function editChild(childId: string, shown: ChildEditInput, typed: ChildEditInput): Command {
  const edits = changedFields(shown, typed);
  const { nickname, earlyReader, ...profile } = edits;
  const child = {
    ...profile,
    ...(nickname && { guardians: [{ nickname }] }),
    ...(typeof earlyReader === 'boolean' && { earlyReader }),
  };
  return {
    subject: `profile:${childId}`,
    childId,
    label: (t, name) => t.children.command.edit(name),
    send: (api) => api.editChild(childId, edits),
    // The server picks what stands in for a cleared nickname, so only its reply settles that.
    leaves: nickname === null ? undefined : { child },
  };
}

export const closeChild = (childId: string): Command => ({
  subject: `account:${childId}`,
  childId,
  label: (t, name) => t.children.command.close(name),
  send: (api, { pinHash }) => api.closeChild(childId, pinHash),
  leaves: { child: { status: 'closed' } },
});
