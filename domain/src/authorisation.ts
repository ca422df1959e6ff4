import type { CardState } from './card-states';
import { categoryOfPurchase, isAdultOnly, type CategorySwitches, type Channel } from './categories';

export const HOME_COUNTRY = 'BR';

export const DECLINE_REASONS = ['blocked', 'category', 'abroad', 'funds'] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

export interface SpendingRules {
  cardState: CardState;
  categories: CategorySwitches;
  allowAbroad: boolean;
  balanceCents: number;
}

export interface PurchaseAttempt {
  mcc: string;
  channel: Channel;
  country: string;
  amountCents: number;
}

/** The first rule that the attempt breaks, or null to approve it. */
export function reasonToDecline(rules: SpendingRules, attempt: PurchaseAttempt): DeclineReason | null {
  if (rules.cardState !== 'active') return 'blocked';
  if (isAdultOnly(attempt.mcc) || !rules.categories[categoryOfPurchase(attempt.mcc, attempt.channel)])
    return 'category';
  if (attempt.country !== HOME_COUNTRY && !rules.allowAbroad) return 'abroad';
  if (attempt.amountCents > rules.balanceCents) return 'funds';
  return null;
}
