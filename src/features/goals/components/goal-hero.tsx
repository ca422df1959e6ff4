import { roomInGoal, type Goal } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Row } from '@/components/layout';
import { Meter } from '@/components/meter';
import { Sayable } from '@/components/sayable';
import { TintedCard } from '@/components/tinted-card';
import { gaps } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { useCounting } from '@/hooks/use-counting';
import { useIsTallScreen } from '@/hooks/use-is-tall-screen';
import { useTexts } from '@/i18n/use-texts';

import { progressOf, standingOf } from '../describe-goal';

import { GoalPicture } from './goal-picture';
import { QueuedSavings } from './queued-savings';

export function GoalHero({ goal }: { goal: Goal }): ReactNode {
  const t = useTexts();
  const [{ forChild }, tall] = [useAppStatus(), useIsTallScreen()];
  const savedCents = useCounting(goal.savedCents);

  return (
    <TintedCard ink="waiting" testID="goal">
      <Sayable says={[goal.name, progressOf(goal, t), standingOf(goal, t)]} style={styles.figures}>
        <GoalPicture goal={{ ...goal, savedCents }} size={forChild && tall ? 208 : 112} />
        <Amount size={forChild ? 'giant' : 'hero'}>{t.format.money(savedCents)}</Amount>
        {roomInGoal(goal) > 0 ? (
          <AppText ink="quiet">{t.goals.of(t.format.money(goal.targetCents))}</AppText>
        ) : (
          <Row gap="sm">
            <Drawing name="thanks" size={forChild ? 40 : 24} />
            <AppText kind={forChild ? 'title' : 'strong'}>{t.goals.reached}</AppText>
          </Row>
        )}
      </Sayable>
      <Meter label={goal.name} share={savedCents / goal.targetCents} ink="coin" height={forChild ? 20 : 10} />
      {/* It floats, so that nothing jumps while a saving is briefly on its way. */}
      <View style={styles.corner}>
        <QueuedSavings goalId={goal.id} />
      </View>
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'center' },
  corner: { position: 'absolute', top: gaps.sm, right: gaps.sm, pointerEvents: 'none' },
});
