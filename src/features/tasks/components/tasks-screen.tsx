import { MAX_TASKS, type Child, type TaskRepeat } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Panel } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { PictureTile, TileGrid } from '@/components/picture-tile';
import { Pill } from '@/components/pill';
import { Section } from '@/components/section';
import { Spotlight } from '@/components/spotlight';
import { Touchable } from '@/components/touchable';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { selectPendingClaims } from '../payments';
import { SUGGESTIONS } from '../suggestions';
import { useTodaysTasks } from '../use-todays-tasks';

import { ReviewButton } from './review-button';
import { TaskLine } from './task-line';

const TIMES_A_WEEK: Record<TaskRepeat, number> = { once: 0, day: 7, week: 1 };

/** A guardian's list of one child's tasks, over the suggestions that aren't on it yet. */
export function TasksScreen({ child }: { child: Child }): ReactNode {
  const { tasks: words, format } = useTexts();
  const today = useTodaysTasks(child);
  const claims = usePhoneState(selectPendingClaims).filter(({ childId }) => childId === child.id);
  const hasRoom = child.tasks.length < MAX_TASKS;
  const weeklyCents = child.tasks.reduce(
    (sum, task) => sum + task.rewardCents * TIMES_A_WEEK[task.repeat],
    0,
  );
  const suggestions = SUGGESTIONS.filter(({ picture }) =>
    child.tasks.every((task) => task.picture !== picture),
  );
  const openForm = (params?: { taskId: string } | { suggestion: string }): void =>
    router.navigate({ pathname: '/child/[childId]/task', params: { childId: child.id, ...params } });

  return (
    <Page
      title={words.titleOf(child.firstName)}
      exit="back"
      footer={
        hasRoom ? (
          <Button icon="edit" label={words.write} onPress={() => openForm()} />
        ) : (
          <Notice text={words.full(MAX_TASKS)} />
        )
      }
    >
      {claims.length > 0 && <ReviewButton />}
      {today.length === 0 ? (
        <Spotlight icon="task" title={words.none} detail={words.noneDetail(child.firstName)} />
      ) : (
        <Panel>
          {today.map(({ task: { id, picture, title, repeat, rewardCents }, standing }) => (
            <Touchable key={id} onPress={() => openForm({ taskId: id })}>
              <TaskLine picture={picture} title={title} detail={words.repeats[repeat]} cents={rewardCents}>
                {claims.some(({ taskId }) => taskId === id) ? (
                  <Pill ink="waiting" label={words.toApprove} />
                ) : (
                  standing !== 'toDo' && <Pill ink="accent" label={words.doneIn[repeat]} />
                )}
              </TaskLine>
            </Touchable>
          ))}
        </Panel>
      )}
      {weeklyCents > 0 && (
        <AppText kind="detail" ink="quiet">
          {words.mostPerWeek(format.money(weeklyCents))}
        </AppText>
      )}
      {hasRoom && suggestions.length > 0 && (
        <Section title={words.suggested}>
          <TileGrid>
            {suggestions.map(({ picture }) => (
              <PictureTile
                key={picture}
                name={picture}
                label={words.suggestions[picture]}
                onPress={() => openForm({ suggestion: picture })}
              />
            ))}
          </TileGrid>
        </Section>
      )}
    </Page>
  );
}
