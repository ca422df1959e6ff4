import type { ReactNode } from 'react';

import { Facts } from '@/components/facts';
import { useTexts } from '@/i18n/use-texts';

import type { GoalProps } from './goal-route';

/** `savedCents` is below zero for money that is freed. */
export function AfterTheMove({ goal, child, savedCents }: GoalProps & { savedCents: number }): ReactNode {
  const { goals, format } = useTexts();
  return (
    <Facts
      facts={[
        [goals.move.toSpendAfter, format.money(child.availableCents - savedCents)],
        [goals.move.inGoalAfter, format.money(goal.savedCents + savedCents)],
      ]}
    />
  );
}
