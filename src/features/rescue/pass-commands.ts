import type { PassInput } from '@pataca/domain';

import type { Command } from '@/features/commands/command';

/** It has no `leaves`: a pass that was used or ran out leaves the state, which would then read as never given. */
export const givePass = (childId: string, input: PassInput): Command => ({
  subject: `pass:${input.entryId}`,
  childId,
  label: (t, name) => t.requestKinds.purchase.order(name, ''),
  send: (api, { pinHash }) => api.givePass(input, pinHash),
});
