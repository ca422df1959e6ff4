import type { Child } from '@pataca/domain';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Shortcuts, type Shortcut } from '@/components/shortcuts';
import { Moons } from '@/features/allowances/components/moons';
import { useCountdown } from '@/features/allowances/use-countdown';
import { cardEmblem } from '@/features/card/card-emblems';
import { cardStory } from '@/features/card/card-story';
import { CardGlance } from '@/features/card/components/card-glance';
import { CommandNotices } from '@/features/commands/components/command-notices';
import { selectUnexplainedCount } from '@/features/explanations/explanation.selectors';
import { NearestGoal } from '@/features/goals/components/nearest-goal';
import { RoomGlance } from '@/features/limits/components/room-glance';
import { foremostRoom, useRooms } from '@/features/limits/use-rooms';
import { SwitchPersonButton } from '@/features/people/components/switch-person-button';
import { RequestsGlance, selectCurrentRequests } from '@/features/requests/components/requests-glance';
import { selectUnseenAnswers } from '@/features/requests/request.selectors';
import { PassTiles } from '@/features/rescue/components/pass-tiles';
import { LatestEntries } from '@/features/statement/components/latest-entries';
import { useRefresher } from '@/features/sync/use-refresher';
import { TaskTiles } from '@/features/tasks/components/task-tiles';
import { useTodaysTasks } from '@/features/tasks/use-todays-tasks';
import { useIsTallScreen } from '@/hooks/use-is-tall-screen';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { belowZeroStory } from '../below-zero-story';

import { ChildHero } from './child-hero';
import { ExplainPrompt } from './explain-prompt';
import { OwnAvatar } from './own-avatar';

const LATEST_ENTRIES = 3;
/** From this height there is room for both the tasks and the latest entries. */
const TABLET_HEIGHT = 1000;

export function ChildHome({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const refresher = useRefresher();
  const belowZero = belowZeroStory(child, t);
  const rooms = useRooms(child);
  const room = belowZero ? undefined : foremostRoom(rooms, child);
  const cardState = child.card?.state ?? 'none';
  const requests = usePhoneState(selectCurrentRequests);
  const unexplained = usePhoneState((state) => selectUnexplainedCount(state, child));
  const countdown = useCountdown(child);
  const tasks = useTodaysTasks(child);
  const showsEntries = useIsTallScreen(TABLET_HEIGHT) || tasks.length === 0;
  const toDo = tasks.filter(({ standing }) => standing === 'toDo').length;
  const says = [
    t.home.greeting(child.firstName),
    child.availableCents > 0 ? t.spoken.youHave(t.format.money(child.availableCents)) : t.spoken.noMoney,
    child.savedCents > 0 && t.piggy.total(t.format.money(child.savedCents)),
    ...(belowZero ? Object.values(belowZero) : []),
    countdown?.sentence,
    room?.sentence,
    child.card && child.card.state !== 'active' && cardStory(child, t),
    usePhoneState(selectUnseenAnswers).length > 0 && t.spoken.newAnswer,
    unexplained > 0 && t.spoken.toExplain,
    toDo > 0 && t.tasks.mine.says.toDo(toDo),
    t.spoken.homeActions,
  ];
  const shortcut = (icon: Shortcut['icon'], label: string, href: Href): Shortcut => ({
    icon,
    label,
    says: label,
    look: 'tonal',
    onPress: () => router.navigate(href),
  });

  return (
    <Page
      title={t.home.greeting(child.firstName)}
      mark={<OwnAvatar child={child} />}
      action={<SwitchPersonButton />}
      says={says}
      refreshControl={refresher}
    >
      <Column gap="sm">
        <CommandNotices />
        <PassTiles child={child} />
        <ChildHero child={child} />
        {belowZero && <Notice icon="purse" ink="waiting" {...belowZero} />}
        {cardState !== 'active' && (
          <Notice
            {...cardEmblem(cardState, true)}
            title={t.card.status[cardState]}
            text={cardStory(child, t)}
          />
        )}
        {(requests.length > 0 || unexplained > 0) && (
          <Row gap="sm" wrap style={styles.pair}>
            <RequestsGlance requests={requests} />
            <ExplainPrompt child={child} count={unexplained} />
          </Row>
        )}
        {(countdown ?? room) && (
          <Row gap="sm" wrap style={styles.pair}>
            {countdown && <Moons countdown={countdown} />}
            {room && <RoomGlance room={room} />}
          </Row>
        )}
        <NearestGoal child={child} />
        <TaskTiles tasks={tasks} />
        {cardState === 'active' && !belowZero && <CardGlance child={child} />}
        <Shortcuts
          items={[
            shortcut('ask', t.requests.ask, '/ask'),
            shortcut('requests', t.requests.mine, '/my-requests'),
            shortcut('statement', t.statement.title, '/statement'),
          ]}
        />
        {showsEntries && <LatestEntries accounts={[child]} count={LATEST_ENTRIES} />}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'stretch' } });
