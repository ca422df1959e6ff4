import type { MoneyRequest } from '@pataca/domain';

import type { Command } from '@/features/commands/command';

type Asked = Pick<MoneyRequest, 'id' | 'childId'>;

export const approveRequest = (
  { id, childId }: Asked,
  amountCents: number,
  reply: string | null = null,
): Command => ({
  subject: `answer:${id}`,
  childId,
  label: (t, name) => t.answers.approve(t.format.money(amountCents), name),
  send: (api, { pinHash }) => api.decide(id, { decision: 'approve', amountCents, reply }, pinHash),
  leaves: { requests: [{ id, status: 'approved', approvedAmountCents: amountCents }] },
});

export const declineRequest = ({ id, childId }: Asked, reply: string | null): Command => ({
  subject: `answer:${id}`,
  childId,
  label: (t, name) => t.answers.decline(name),
  send: (api) => api.decide(id, { decision: 'decline', reply }),
  leaves: { requests: [{ id, status: 'declined', guardianReply: reply }] },
});
