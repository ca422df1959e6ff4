import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Drawing } from '@/components/drawing';
import { TileGrid } from '@/components/picture-tile';
import { Section } from '@/components/section';
import { Touchable } from '@/components/touchable';
import type { DrawingName } from '@/constants/drawings';
import { corners, gaps, tintOf, type Ink } from '@/constants/tokens';
import { STANDING_LOOKS } from '@/features/requests/describe-request';
import { useAnswerSeen } from '@/features/requests/use-answer-seen';
import { usePalette } from '@/hooks/use-palette';
import { joinSentences } from '@/hooks/use-speech';
import { useTexts, type Texts } from '@/i18n/use-texts';

import type { TaskStanding, TaskToday } from '../todays-tasks';

const FIRST_TILES = 6;

/** Only a paid task is green. */
const LOOKS: Record<TaskStanding, { sign: DrawingName; ink: Ink } | null> = {
  toDo: null,
  queued: STANDING_LOOKS.queued,
  unsent: STANDING_LOOKS.unsent,
  waiting: STANDING_LOOKS.pending,
  paid: STANDING_LOOKS.approved,
  claimed: { sign: 'task', ink: 'quiet' },
};

function wordsFor({ task, standing, claim }: TaskToday, t: Texts): { shown: string; said: string } {
  const words = t.tasks.mine;
  if (standing === 'toDo')
    return {
      shown: t.format.signedMoney(task.rewardCents),
      said: words.worth(t.format.money(task.rewardCents)),
    };
  const shown =
    standing === 'paid'
      ? words.earned(t.format.money(claim?.onServer?.approvedAmountCents ?? 0))
      : words.standings[standing];
  return { shown, said: standing === 'waiting' ? words.says.waiting : shown };
}

function TaskTile(today: TaskToday): ReactNode {
  const { task, standing, claim } = today;
  const palette = usePalette();
  const { shown, said } = wordsFor(today, useTexts());
  const look = LOOKS[standing];
  // The tile tells all of a plain yes, which then needs no row of its own on Home.
  useAnswerSeen(claim?.onServer ?? null, standing === 'paid' && !claim?.onServer?.guardianReply);

  return (
    <Touchable
      aria-label={joinSentences([task.title, said])}
      says={[task.title, said]}
      onPress={() => router.navigate(look && claim ? `/request/${claim.id}` : `/task/${task.id}`)}
      style={[styles.tile, { backgroundColor: look ? tintOf(palette[look.ink]) : palette.card }]}
    >
      <View>
        <Drawing name={task.picture ?? 'task'} size={52} />
        {look && (
          <View style={[styles.sign, { backgroundColor: palette.card }]}>
            <Drawing name={look.sign} size={24} />
          </View>
        )}
      </View>
      <AppText kind="smallStrong" centred maxFontSizeMultiplier={1.5} style={styles.title}>
        {task.title}
      </AppText>
      <AppText kind="smallStrong" ink={look?.ink ?? 'accent'} centred maxFontSizeMultiplier={1.5}>
        {shown}
      </AppText>
    </Touchable>
  );
}

/** For the child's Home. Each task keeps its place all day, so that a child finds it without reading. */
export function TaskTiles({ tasks }: { tasks: TaskToday[] }): ReactNode {
  const { today: title, more } = useTexts().tasks.mine;
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? tasks : tasks.slice(0, FIRST_TILES);
  if (tasks.length === 0) return null;
  return (
    <View style={styles.apart}>
      <Section title={title}>
        <TileGrid role="group" aria-label={title} narrowest={98}>
          {shown.map((today) => (
            <TaskTile key={today.task.id} {...today} />
          ))}
        </TileGrid>
        {shown.length < tasks.length && (
          <Button
            look="tonal"
            icon="down"
            label={more(tasks.length - shown.length)}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: gaps.xs,
    paddingVertical: gaps.md,
    borderRadius: corners.hero,
  },
  sign: {
    position: 'absolute',
    top: -gaps.xs,
    right: -gaps.xl,
    padding: gaps.xs,
    borderRadius: corners.round,
  },
  title: { flexGrow: 1, paddingHorizontal: gaps.sm },
  apart: { marginBottom: gaps.md },
});
