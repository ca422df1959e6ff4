import type { Child, Goal } from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { AwaitingSync } from '@/features/sync/components/awaiting-sync';
import { goBack } from '@/hooks/go-back';
import { useTexts } from '@/i18n/use-texts';
import { selectChildren } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

export interface GoalProps {
  goal: Goal;
  child: Child;
}

/** Hands a screen the open goal that the route names, and its child. */
export function GoalRoute({ screen: Screen }: { screen: ComponentType<GoalProps> }): ReactNode {
  const t = useTexts();
  const { goalId } = useLocalSearchParams<{ goalId: string }>();
  const children = usePhoneState(selectChildren);
  const known = usePhoneState(({ family }) => family.known);
  const goal = children.flatMap(({ goals }) => goals).find(({ id }) => id === goalId);
  const child = children.find(({ id }) => id === goal?.childId);
  if (goal && child) return <Screen key={goal.id} goal={goal} child={child} />;

  return (
    <Page
      title={t.goals.title}
      exit="back"
      says={known ? Object.values(t.goals.gone) : undefined}
      footer={known && <Button icon="check" label={t.common.done} onPress={goBack} />}
    >
      {known ? (
        <Spotlight icon="piggy" ink="waiting" {...t.goals.gone} />
      ) : (
        <AwaitingSync heights={[260, 96]} />
      )}
    </Page>
  );
}
