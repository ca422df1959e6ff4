import { isAdultOnly, type Child, type Purchase } from '@pataca/domain';

import { CATEGORY_EMBLEMS, type Emblem } from '@/constants/icons';
import { nicknameOf } from '@/features/children/nickname-of';
import type { Texts } from '@/i18n/use-texts';

const OBSTACLE_PICTURES: Partial<Record<NonNullable<Purchase['declineReason']>, Emblem>> = {
  blocked: { icon: 'lock', ink: 'waiting' },
  abroad: { icon: 'abroad', ink: 'blue' },
  funds: { icon: 'purse', ink: 'pink' },
};

/** The child has the money, but some of it is saved. */
export const restIsSaved = ({ amountCents }: Purchase, child: Child): boolean =>
  amountCents > child.availableCents && amountCents <= child.balanceCents;

/** For a child, the picture shows what was in the way, which is otherwise the shop itself. */
export function obstaclePicture(
  obstacle: keyof typeof OBSTACLE_PICTURES,
  purchase: Purchase,
  child: Child,
): Emblem {
  if (obstacle === 'funds' && restIsSaved(purchase, child)) return { icon: 'piggy', ink: 'waiting' };
  return OBSTACLE_PICTURES[obstacle] ?? CATEGORY_EMBLEMS[purchase.category];
}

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
  if (declineReason === 'funds' && child && restIsSaved(purchase, child))
    return { reason, forGuardian: t.goals.restIsSaved, forChild: t.goals.restIsSaved };
  return { reason, forGuardian: declineForGuardian[declineReason], forChild: declineForChild[declineReason] };
}
