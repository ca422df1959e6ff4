import type { PassInput } from '@pataca/domain';

import type { Command } from '@/features/commands/command';

export const givePass = (childId: string, input: PassInput): Command => ({
  subject: `pass:${input.entryId}`,
  childId,
  label: (t, name) => t.requestKinds.purchase.order(name, ''),
  send: (api, { pinHash }) => api.givePass(input, pinHash),
  lookFor: { what: 'pass', id: input.id },
});
