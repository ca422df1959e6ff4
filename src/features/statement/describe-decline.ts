import { isAdultOnly, type Child, type Purchase } from '@pataca/domain';

import type { Emblem } from '@/constants/icons';
import { nicknameOf } from '@/features/children/nickname-of';
import type { Texts } from '@/i18n/use-texts';

/** For a child, the picture shows what was in the way. Where there is none here, that is the shop itself. */
export const OBSTACLE_PICTURES: Partial<Record<NonNullable<Purchase['declineReason']>, Emblem>> = {
  blocked: { icon: 'lock', ink: 'waiting' },
  abroad: { icon: 'abroad', ink: 'blue' },
  funds: { icon: 'purse', ink: 'pink' },
};

interface DeclineWords {
  reason: string;
  forGuardian: string;
  forChild: string;
}

/** Null for a purchase that was not declined. */
export function describeDecline(purchase: Purchase, child: Child | undefined, t: Texts): DeclineWords | null {
  const { declineReason, cardLost, cardState, cardLast4, mcc } = purchase;
  const { declineReasons, declineForGuardian, declineForChild, adultOnly } = t.statement;
  const { lostCard, newCard } = t.purchases;
  if (!declineReason) return null;
  if (cardLost)
    return {
      ...lostCard,
      reason: child?.status === 'closed' ? t.card.status.cancelled : lostCard.reason(cardLast4),
    };
  if (cardState === 'issued' || cardState === 'requested')
    return { ...newCard, forChild: newCard.forChild(nicknameOf(child, t)) };

  const reason = declineReasons[declineReason];
  if (isAdultOnly(mcc)) return { reason, forGuardian: adultOnly, forChild: adultOnly };
  return { reason, forGuardian: declineForGuardian[declineReason], forChild: declineForChild[declineReason] };
}
