import type { Picture, Task } from '@pataca/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Icon } from '@/components/icon';
import { TileGrid, useColumns } from '@/components/picture-tile';
import { Section } from '@/components/section';
import { Touchable } from '@/components/touchable';
import type { DrawingName } from '@/constants/drawings';
import { corners, gaps, tintOf, type Ink } from '@/constants/tokens';
import { STANDING_LOOKS } from '@/features/requests/describe-request';
import { useAnswerSeen } from '@/features/requests/use-answer-seen';
import { usePalette } from '@/hooks/use-palette';
import { joinSentences } from '@/hooks/use-speech';
import { useTexts, type Texts } from '@/i18n/use-texts';

import { rowToDo, type TaskStanding, type TaskToday } from '../todays-tasks';

const TILE_WIDTH = 90;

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

/** A task that keeps its suggested title goes by its picture's one word. */
function captionOf({ title, picture }: Task, t: Texts): string {
  const suggested: Partial<Record<Picture, string>> = t.tasks.suggestions;
  return picture && suggested[picture] === title ? t.pictures.names[picture] : title;
}

function TaskTile(today: TaskToday): ReactNode {
  const { task, standing, claim } = today;
  const palette = usePalette();
  const t = useTexts();
  const { shown, said } = wordsFor(today, t);
  const look = LOOKS[standing];
  // The tile tells all of a plain yes, which then needs no other mention on Home.
  useAnswerSeen(claim?.onServer ?? null, standing === 'paid' && !claim?.onServer?.guardianReply);

  return (
    <Touchable
      aria-label={joinSentences([task.title, said])}
      says={[task.title, said]}
      onPress={() => router.navigate(look && claim ? `/request/${claim.id}` : `/task/${task.id}`)}
      style={[styles.tile, { backgroundColor: look ? tintOf(palette[look.ink]) : palette.card }]}
    >
      <View>
        <Drawing name={task.picture ?? 'task'} size={40} />
        {look && (
          <View style={[styles.sign, { backgroundColor: palette.card }]}>
            <Drawing name={look.sign} size={20} />
          </View>
        )}
      </View>
      <AppText kind="smallStrong" centred maxFontSizeMultiplier={1.5} numberOfLines={2} style={styles.title}>
        {captionOf(task, t)}
      </AppText>
      <AppText kind="smallStrong" ink={look?.ink ?? 'accent'} centred maxFontSizeMultiplier={1.5}>
        {shown}
      </AppText>
    </Touchable>
  );
}

/** For the child's Home: the first row with something to do. A task keeps its place, so a child finds it without reading. */
export function TaskTiles({ tasks }: { tasks: TaskToday[] }): ReactNode {
  const { today: title, more, fewer } = useTexts().tasks.mine;
  const [showsAll, setShowsAll] = useState(false);
  const columns = useColumns(TILE_WIDTH);
  if (tasks.length === 0) return null;
  const label = showsAll ? fewer : more(tasks.length - columns);
  const toggle = tasks.length > columns && (
    <Touchable
      aria-label={label}
      aria-expanded={showsAll}
      says={label}
      onPress={() => setShowsAll(!showsAll)}
      style={styles.toggle}
    >
      <AppText kind="smallStrong" ink="accent">
        {label}
      </AppText>
      <View style={showsAll && styles.upturned}>
        <Icon name="down" ink="accent" />
      </View>
    </Touchable>
  );

  return (
    <Section title={title} aside={toggle}>
      <TileGrid role="group" aria-label={title} narrowest={TILE_WIDTH} mostColumns={tasks.length}>
        {(showsAll ? tasks : rowToDo(tasks, columns)).map((today) => (
          <TaskTile key={today.task.id} {...today} />
        ))}
      </TileGrid>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: gaps.sm,
    borderRadius: corners.hero,
  },
  sign: {
    position: 'absolute',
    top: -gaps.xs,
    right: -gaps.lg - 2,
    padding: gaps.xs,
    borderRadius: corners.round,
  },
  title: { flexGrow: 1, paddingHorizontal: gaps.xs },
  toggle: { flexDirection: 'row', alignItems: 'center', marginVertical: -gaps.sm },
  upturned: { transform: [{ rotate: '180deg' }] },
});
