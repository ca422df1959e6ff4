import type { Child } from '@pataca/domain';

import type { Fact } from '@/components/facts';
import type { Texts } from '@/i18n/use-texts';

/** A child's money for a guardian: what can be spent, and any savings beside it. */
export function moneyFacts(child: Child | undefined, { transfers, goals, format }: Texts): [Fact, Fact] {
  const label = child?.savedCents ? goals.canSpend : transfers.balanceOf;
  return [
    [label(child?.firstName ?? ''), child && format.money(child.availableCents)],
    [goals.inPiggyBank, child?.savedCents ? format.money(child.savedCents) : undefined],
  ];
}

/** An early reader would overlook a minus sign, and take a debt for money to spend. */
export function shownCentsOf({ availableCents }: Child, earlyReader: boolean | undefined): number {
  return earlyReader ? Math.max(0, availableCents) : availableCents;
}
