import type { Approval, MoneyRequest } from '@pataca/domain';

import type { Command } from '@/features/commands/command';

type Asked = Pick<MoneyRequest, 'id' | 'childId'>;

/** `guardianId` is the approver's own, so that another guardian's answer is not taken for this one. */
export const approveRequest = (
  { id, childId }: Asked,
  guardianId: string | undefined,
  { amountCents = null, reply = null, ...approval }: Partial<Approval> & Pick<Approval, 'kind'>,
): Command => ({
  subject: `answer:${id}`,
  childId,
  label: (t, name) => t.requestKinds[approval.kind].order(name, t.format.money(amountCents ?? 0)),
  send: (api, { pinHash }) =>
    api.decide(id, { decision: 'approve', amountCents, reply, ...approval }, pinHash),
  leaves: {
    requests: [
      { id, status: 'approved', approvedAmountCents: amountCents ?? undefined, decidedBy: guardianId },
    ],
  },
});

export const declineRequest = (
  { id, childId }: Asked,
  guardianId: string | undefined,
  reply: string | null,
): Command => ({
  subject: `answer:${id}`,
  childId,
  label: (t, name) => t.answers.decline(name),
  send: (api) => api.decide(id, { decision: 'decline', reply }),
  leaves: { requests: [{ id, status: 'declined', guardianReply: reply, decidedBy: guardianId }] },
});
