import type { CardState } from './card-states';
import { isAdultOnly, type Category, type CategorySwitches } from './categories';
import { saoPauloDate } from './periods';
import { livePasses, passFor, shopRuleAt, type AtAShop, type Pass, type Shop } from './shop-rules';
import { limitAt, limitsPassedBy, type Limit } from './spending-limits';
import type { Child } from './wire/shapes';

export const HOME_COUNTRY = 'BR';
/** For a country that the issuer left out or garbled. It counts as abroad. */
export const UNKNOWN_COUNTRY = 'ZZ';

export const DECLINE_REASONS = ['blocked', 'shop', 'category', 'abroad', 'funds', 'limit'] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

const LIFTED_BY_A_PASS: readonly DeclineReason[] = ['shop', 'category', 'abroad', 'limit'];

interface Abroad {
  allowAbroad: boolean;
  /** The last day of a trip. */
  abroadUntil: string | null;
}

export interface SpendingRules extends Abroad {
  cardState: CardState | 'unknown' | null;
  categories: CategorySwitches;
  availableCents: number;
  limits: readonly Limit[];
  /** It is enough to give the attempt's own shop. */
  shops: readonly Shop[];
  passes: readonly Pass[];
}

/** A `Purchase` is one. */
export interface PurchaseAttempt extends AtAShop {
  category: Category;
  amountCents: number;
}

interface Verdict {
  /** Every rule that the attempt breaks. It is declined for the first, and approved if there is none. */
  obstacles: DeclineReason[];
  /** The pass that the purchase uses up. */
  usedPass?: Pass;
}

/** The switch for purchases abroad, which is off once a trip's last day is over. */
export function abroadAt({ allowAbroad, abroadUntil }: Abroad, now: Date): Abroad {
  return abroadUntil !== null && abroadUntil < saoPauloDate(now)
    ? { allowAbroad: false, abroadUntil: null }
    : { allowAbroad, abroadUntil };
}

type TimedRules = Abroad & { limits: Limit[]; passes: Pass[] };

/** The rules that end or start afresh by the clock alone, as they stand at that time. */
export function timedRulesAt(rules: TimedRules, now: Date): TimedRules {
  return {
    ...abroadAt(rules, now),
    limits: rules.limits.map((limit) => limitAt(limit, now)),
    passes: livePasses(rules.passes, now),
  };
}

function brokenRules(rules: SpendingRules, attempt: PurchaseAttempt, now: Date): DeclineReason[] {
  const shopRule = shopRuleAt(rules.shops, attempt);
  const needsSwitches = shopRule !== 'allow';
  const breaks: Record<DeclineReason, boolean> = {
    blocked: rules.cardState !== 'active',
    shop: shopRule === 'block',
    category: isAdultOnly(attempt.mcc) || (needsSwitches && !rules.categories[attempt.category]),
    abroad: needsSwitches && attempt.country !== HOME_COUNTRY && !abroadAt(rules, now).allowAbroad,
    funds: attempt.amountCents > rules.availableCents,
    limit: limitsPassedBy(rules.limits, attempt, now).length > 0,
  };
  return DECLINE_REASONS.filter((reason) => breaks[reason]);
}

export function judgePurchase(rules: SpendingRules, attempt: PurchaseAttempt, now: Date): Verdict {
  const broken = brokenRules(rules, attempt, now);
  const pass = passFor(rules.passes, attempt, now);
  if (!pass || broken.length === 0 || isAdultOnly(attempt.mcc)) return { obstacles: broken };
  const obstacles = broken.filter((reason) => !LIFTED_BY_A_PASS.includes(reason));
  return obstacles.length === 0 && attempt.amountCents > 0 ? { obstacles, usedPass: pass } : { obstacles };
}

export function spendingRulesOf(child: Child): SpendingRules {
  return { ...child, cardState: child.card?.state ?? null };
}
