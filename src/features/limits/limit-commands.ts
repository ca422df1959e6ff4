import type { LimitChoice } from '@pataca/domain';

import type { Command } from '@/features/commands/command';

import { limitName } from './describe-limit';

export function setLimit(childId: string, { category, period, amountCents }: LimitChoice): Command {
  const kind = { category, period };
  return {
    subject: `limit:${childId}:${category}:${period}`,
    childId,
    label: (t, name) =>
      amountCents === null
        ? t.limits.command.remove(limitName(kind, t), name)
        : t.limits.command.set(limitName(kind, t), t.format.roundMoney(amountCents), name),
    send: (api, { pinHash, rulesRevision }) =>
      api.setLimit({ childId, rulesRevision, ...kind, amountCents }, pinHash),
    ...(amountCents === null
      ? { removes: { child: { limits: [kind] } } }
      : { leaves: { child: { limits: [{ ...kind, amountCents }] } } }),
  };
}
