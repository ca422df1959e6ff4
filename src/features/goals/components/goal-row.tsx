import { roomInGoal, type Goal } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Column, Row } from '@/components/layout';
import { Meter } from '@/components/meter';
import { Pill } from '@/components/pill';
import { Touchable } from '@/components/touchable';
import { corners, gaps } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { useTexts } from '@/i18n/use-texts';

import { progressOf, standingOf } from '../describe-goal';

import { GoalPicture } from './goal-picture';
import { QueuedSavings } from './queued-savings';

export function GoalRow({ goal, pictureSize = 56 }: { goal: Goal; pictureSize?: number }): ReactNode {
  const t = useTexts();
  const { forChild } = useAppStatus();
  const { id, name, savedCents, targetCents, bonusPercent } = goal;
  const standing = (forChild ? standingOf : progressOf)(goal, t);

  return (
    <Touchable
      fill="card"
      says={[name, standing]}
      onPress={() => router.navigate(`/goal/${id}`)}
      style={styles.row}
    >
      <GoalPicture goal={goal} size={pictureSize} />
      <Column grow gap="xs">
        <AppText kind="strong">{name}</AppText>
        <Column aria-hidden>
          <Meter label={name} share={savedCents / targetCents} ink="coin" height={forChild ? 14 : 8} />
        </Column>
        <Row spread>
          <AppText kind="detail" ink="quiet">
            {standing}
          </AppText>
          <QueuedSavings goalId={id} />
          {!forChild && bonusPercent > 0 && <Pill ink="accent" label={t.goals.bonus.rate(bonusPercent)} />}
        </Row>
      </Column>
      {roomInGoal(goal) === 0 && <Drawing name="thanks" size={36} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.md,
    paddingVertical: gaps.md,
    paddingHorizontal: gaps.lg,
    borderRadius: corners.hero,
  },
});
