import type { Child } from '@pataca/domain';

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

export function statusOf(
  { standing, amountCents, onServer }: ShownRequest,
  { requests, format }: Texts,
): string {
  if (standing === 'declined') return requests.stories.declined.title;
  const paid = onServer?.approvedAmountCents;
  return paid && paid !== amountCents ? requests.approvedAt(format.money(paid)) : requests.statuses[standing];
}

/** How a request stands, as its page tells the child. A guardian is named only when there is no other. */
export function storyOf(
  request: ShownRequest,
  { guardians }: Child,
  t: Texts,
): { title: string; detail: string } {
  const { standing, amountCents, onServer } = request;
  const { title, titleNaming, detail } = t.requests.stories[standing];
  const nickname = guardians.length === 1 && guardians[0]?.nickname;
  const paid = onServer?.approvedAmountCents;
  return {
    title: nickname && titleNaming ? titleNaming(nickname) : title,
    detail:
      paid && paid !== amountCents
        ? t.requests.gotLess(t.format.money(amountCents), t.format.money(paid))
        : detail,
  };
}
