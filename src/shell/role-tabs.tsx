import { router, type Href } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabStrip, type TabSpec } from '@/components/tab-strip';
import { selectUnexplainedCount } from '@/features/explanations/explanation.selectors';
import { selectNewlyReachedCount } from '@/features/goals/reached-news';
import { selectUnseenAnswers } from '@/features/requests/request.selectors';
import { useTexts } from '@/i18n/use-texts';
import { selectOwnAccount, selectPendingCount } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

function RoleTabStrip({ current }: { current: string | undefined }): ReactNode {
  const labels = useTexts().common.tabs;
  const isGuardian = usePhoneState(selectIsGuardian);
  const pending = usePhoneState(selectPendingCount);
  const unseenAnswers = usePhoneState(selectUnseenAnswers).length;
  const unexplained = usePhoneState((state) => selectUnexplainedCount(state, selectOwnAccount(state)));
  const newlyReached = usePhoneState(selectNewlyReachedCount);
  const tab = (
    label: keyof typeof labels,
    icon: TabSpec['icon'],
    href: Href & string,
    more?: Partial<TabSpec>,
  ): TabSpec => ({
    label: labels[label],
    icon,
    selected: (href.slice(1) || 'index') === current,
    onPress: () => router.navigate(href),
    ...more,
  });

  const tabs = isGuardian
    ? [
        tab('statement', 'statement', '/statement'),
        tab('send', 'send', '/send', { main: true }),
        tab('requests', 'requests', '/requests', { count: pending }),
        tab('settings', 'settings', '/settings'),
      ]
    : [
        tab('statement', 'statement', '/statement', { count: unexplained }),
        tab('ask', 'ask', '/ask', { main: true }),
        tab('piggyBank', 'piggy', '/piggy-bank', { count: newlyReached }),
        tab('card', 'card', '/my-card'),
      ];
  return <TabStrip tabs={[tab('home', 'home', '/', { count: isGuardian ? 0 : unseenAnswers }), ...tabs]} />;
}

export function RoleTabs(): ReactNode {
  const isGuardian = usePhoneState(selectIsGuardian);
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => <RoleTabStrip current={state.routes[state.index]?.name} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={isGuardian}>
        <Tabs.Screen name="settings" />
      </Tabs.Protected>
      <Tabs.Protected guard={!isGuardian}>
        <Tabs.Screen name="piggy-bank" />
        <Tabs.Screen name="my-card" />
      </Tabs.Protected>
    </Tabs>
  );
}
