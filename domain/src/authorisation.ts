import type { CardState } from './card-states';
import { categoryOfPurchase, isAdultOnly, type CategorySwitches, type Channel } from './categories';

export const HOME_COUNTRY = 'BR';
/** For a country that the issuer left out or garbled. It counts as abroad. */
export const UNKNOWN_COUNTRY = 'ZZ';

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

const STANDS_IN_THE_WAY: Record<DeclineReason, (rules: SpendingRules, attempt: PurchaseAttempt) => boolean> =
  {
    blocked: ({ cardState }) => cardState !== 'active',
    category: ({ categories }, { mcc, channel }) =>
      isAdultOnly(mcc) || !categories[categoryOfPurchase(mcc, channel)],
    abroad: ({ allowAbroad }, { country }) => country !== HOME_COUNTRY && !allowAbroad,
    funds: ({ balanceCents }, { amountCents }) => amountCents > balanceCents,
  };

/** Every rule that the attempt breaks. It is declined for the first, and approved if there is none. */
export function obstaclesTo(rules: SpendingRules, attempt: PurchaseAttempt): DeclineReason[] {
  return DECLINE_REASONS.filter((reason) => STANDS_IN_THE_WAY[reason](rules, attempt));
}
