import { passFor, PASS_MINUTES, type Child, type Pass } from '@pataca/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Emblem } from '@/constants/icons';
import { nicknameOf } from '@/features/children/nickname-of';
import { STANDING_LOOKS, storyOf } from '@/features/requests/describe-request';
import { isOpen } from '@/features/requests/shown-request';
import { describeDecline, obstaclePicture } from '@/features/statement/describe-decline';
import type { Decline, RetryOutlook } from '@/features/statement/retry-outlook';
import type { Texts } from '@/i18n/use-texts';

export interface TillStory extends Emblem {
  stage: 'paid' | 'clear' | 'asked' | 'stopped';
  title: string;
  detail: string;
}

export function minutesLeftOf({ expiresAt }: Pass, now: Date): number {
  return Math.min(PASS_MINUTES, differenceInMinutes(expiresAt, now, { roundingMethod: 'ceil' }));
}

/** Where a declined child stands, from the decline to the purchase that goes through. */
export function tillStory(
  { purchase }: Decline,
  child: Child,
  outlook: RetryOutlook & { now: Date },
  t: Texts,
): TillStory {
  const { paid, obstacles, missingCents, request, now } = outlook;
  const [obstacle] = obstacles;
  const approval = request?.standing === 'approved' ? request.onServer : null;
  const { till } = t;
  if (paid)
    return {
      stage: 'paid',
      icon: 'thanks',
      ink: 'moneyIn',
      title: till.paid,
      detail: till.paidDetail(t.format.money(-paid.amountCents)),
    };
  if (!obstacle) {
    const giverId = passFor(child.passes, purchase, now)?.guardianId ?? approval?.decidedBy;
    const detail = giverId ? till.allowedBy(nicknameOf(child, t, giverId)) : till.worksNow;
    return { stage: 'clear', icon: 'card', ink: 'moneyIn', title: till.tryAgain, detail };
  }
  if (request && (isOpen(request) || request.standing === 'declined')) {
    const { sign, ink } = STANDING_LOOKS[request.standing];
    return { stage: 'asked', icon: sign, ink, ...storyOf(request, child, t) };
  }

  const stopped = {
    stage: 'stopped',
    ...obstaclePicture(obstacle, purchase, child),
  } as const;
  if (obstacle === 'funds' && passFor(child.passes, purchase, now))
    return {
      ...stopped,
      title: till.stillShort(t.format.money(missingCents)),
      detail: till.stillShortDetail,
    };
  if (
    approval?.decidedAt &&
    obstacle !== 'blocked' &&
    differenceInMinutes(now, approval.decidedAt) >= PASS_MINUTES
  )
    return { ...stopped, icon: 'waiting', ink: 'waiting', title: till.timeIsUp, detail: till.timeIsUpDetail };
  const why = describeDecline(
    { ...purchase, declineReason: obstacle, cardState: child.card?.state ?? 'unknown' },
    child,
    t,
  );
  return { ...stopped, title: t.statement.notThisTime, detail: why?.forChild ?? '' };
}
