import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Shortcuts, type Shortcut } from '@/components/shortcuts';
import { Moons } from '@/features/allowances/components/moons';
import { useCountdown } from '@/features/allowances/use-countdown';
import { cardStory } from '@/features/card/card-story';
import { CommandNotices } from '@/features/commands/components/command-notices';
import { selectUnexplainedCount } from '@/features/explanations/explanation.selectors';
import { NearestGoal } from '@/features/goals/components/nearest-goal';
import { RoomTiles } from '@/features/limits/components/room-tiles';
import { useRooms } from '@/features/limits/use-rooms';
import { SwitchPersonButton } from '@/features/people/components/switch-person-button';
import { RequestsGlance } from '@/features/requests/components/requests-glance';
import { selectUnseenAnswers } from '@/features/requests/request.service';
import { PassTiles } from '@/features/rescue/components/pass-tiles';
import { PlaceGrid } from '@/features/restrictions/components/place-grid';
import { LatestEntries } from '@/features/statement/components/latest-entries';
import { useRefresher } from '@/features/sync/use-refresher';
import { TaskTiles } from '@/features/tasks/components/task-tiles';
import { useTodaysTasks } from '@/features/tasks/use-todays-tasks';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { belowZeroStory } from '../below-zero-story';

import { ChildHero } from './child-hero';
import { ExplainPrompt } from './explain-prompt';
import { OwnAvatar } from './own-avatar';

const LATEST_ENTRIES = 3;

export function ChildHome({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const refresher = useRefresher();
  const belowZero = belowZeroStory(child, t);
  // An overall limit that leaves more than the money there is would only repeat the balance.
  const rooms = useRooms(child).filter(({ category, period }) => category ?? period);
  const countdown = useCountdown(child);
  const tasks = useTodaysTasks(child);
  const toDo = tasks.filter(({ standing }) => standing === 'toDo').length;
  const says = [
    t.home.greeting(child.firstName),
    child.availableCents > 0 ? t.spoken.youHave(t.format.money(child.availableCents)) : t.spoken.noMoney,
    child.savedCents > 0 && t.piggy.total(t.format.money(child.savedCents)),
    ...(belowZero ? Object.values(belowZero) : []),
    countdown?.sentence,
    ...rooms.map(({ sentence }) => sentence),
    child.card && child.card.state !== 'active' && cardStory(child, t),
    usePhoneState(selectUnseenAnswers).length > 0 && t.spoken.newAnswer,
    usePhoneState((state) => selectUnexplainedCount(state, child)) > 0 && t.spoken.toExplain,
    toDo > 0 && t.tasks.mine.says.toDo(toDo),
    t.spoken.homeActions,
  ];
  const shortcut = (icon: 'ask' | 'statement', label: string): Shortcut => ({
    icon,
    label,
    says: label,
    onPress: () => router.navigate(`/${icon}`),
  });

  return (
    <Page
      title={t.home.greeting(child.firstName)}
      mark={<OwnAvatar child={child} />}
      action={<SwitchPersonButton />}
      says={says}
      refreshControl={refresher}
    >
      <CommandNotices />
      <PassTiles child={child} />
      <ChildHero child={child} />
      {belowZero && <Notice icon="purse" ink="waiting" {...belowZero} />}
      <Moons countdown={countdown} />
      <RoomTiles rooms={rooms} />
      <NearestGoal child={child} />
      <TaskTiles tasks={tasks} />
      <Shortcuts items={[shortcut('ask', t.requests.ask), shortcut('statement', t.statement.title)]} />
      <ExplainPrompt child={child} />
      <RequestsGlance />
      <PlaceGrid child={child} allowed />
      <LatestEntries accounts={[child]} count={LATEST_ENTRIES} />
    </Page>
  );
}
