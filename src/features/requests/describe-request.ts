import type { Child, MoneyRequest } from '@pataca/domain';

import type { DrawingName } from '@/constants/drawings';
import type { Ink } from '@/constants/tokens';
import type { Texts } from '@/i18n/use-texts';

import type { ShownRequest, Standing } from './shown-request';

export const STANDING_LOOKS: Record<Standing, { sign: DrawingName; ink: Ink }> = {
  queued: { sign: 'send', ink: 'blue' },
  unsent: { sign: 'trouble', ink: 'danger' },
  pending: { sign: 'waiting', ink: 'waiting' },
  cancelling: { sign: 'waiting', ink: 'quiet' },
  approved: { sign: 'yes', ink: 'moneyIn' },
  declined: { sign: 'no', ink: 'violet' },
  unknown: { sign: 'search', ink: 'quiet' },
  cancelled: { sign: 'trash', ink: 'quiet' },
};

/** The amount, if the guardian approved another. What is sent along with a purchase is not that. */
export function loweredCentsOf(request: MoneyRequest | null): number | null {
  const asAsked = request?.kind === 'purchase' || request?.approvedAmountCents === request?.amountCents;
  return request && !asAsked ? request.approvedAmountCents : null;
}

export function statusOf({ kind, standing, onServer }: ShownRequest, { requests, format }: Texts): string {
  if (standing === 'declined') return requests.stories.declined.title;
  const paid = loweredCentsOf(onServer);
  // A goal's new target is not money received.
  return paid && kind !== 'goal' ? requests.approvedAt(format.money(paid)) : requests.statuses[standing];
}

/** How a request stands, as its page tells the child. It names the guardian who answered, or else the only one. */
export function storyOf(
  request: ShownRequest,
  { guardians }: Child,
  t: Texts,
): { title: string; detail: string } {
  const { kind, standing, amountCents, onServer } = request;
  const {
    title,
    titleNaming,
    detail = t.requestKinds[kind].approved,
  } = (kind === 'lost_card' && t.lostCard.stories[standing]) || t.requests.stories[standing];
  const nickname = guardians.find(({ id }) =>
    onServer?.decidedBy ? id === onServer.decidedBy : guardians.length === 1,
  )?.nickname;
  if (standing === 'declined' && nickname && guardians.length > 1)
    return { title, detail: `${t.guardians.answeredBy(nickname)}. ${detail}` };
  const paid = loweredCentsOf(onServer);
  return {
    title: nickname && titleNaming ? titleNaming(nickname) : title,
    detail:
      paid && (kind === 'money' || kind === 'task' || kind === 'withdraw')
        ? t.requests.gotLess[kind](t.format.money(amountCents), t.format.money(paid))
        : detail,
  };
}
