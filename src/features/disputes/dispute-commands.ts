import type { DisputeInput, Purchase } from '@pataca/domain';

import type { Command } from '@/features/commands/command';
import { shopTitle } from '@/features/statement/shop-title';

export const openDispute = (childId: string, purchase: Purchase, input: DisputeInput): Command => ({
  subject: `dispute:${purchase.id}`,
  childId,
  label: (t, name) => t.disputes.command(name, shopTitle(purchase, t)),
  send: (api, { pinHash }) => api.dispute(input, pinHash),
  leaves: { entries: [{ id: input.entryId, purchase: { dispute: { id: input.id } } }] },
});
