import { allowedCategories, type Child, type GuardianCardAction } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Panel } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { ProblemNotice } from '@/components/notice';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { Shortcuts, type Shortcut } from '@/components/shortcuts';
import { CATEGORY_EMBLEMS } from '@/constants/icons';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useOfflineReason } from '@/features/sync/use-offline-reason';
import { useTexts } from '@/i18n/use-texts';

import { useCardActions } from '../use-card-actions';

import { CardFace } from './card-face';
import { CardProgress } from './card-progress';

const ACTION_LOOKS: Record<GuardianCardAction, Pick<Shortcut, 'icon' | 'look'>> = {
  activate: { icon: 'check', look: 'coin' },
  block: { icon: 'lock' },
  unblock: { icon: 'unlock' },
  lost: { icon: 'alert', look: 'danger' },
};

export function CardControlScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const offline = useOfflineReason();
  const { canRequest, offered, perform, busy, problem, sheet } = useCardActions(child);
  const unavailable = busy ? t.common.wait : offline;
  const places = allowedCategories(child.categories);
  const reach = child.allowAbroad ? t.card.alsoAbroad : t.card.onlyBrazil;
  const actions = offered.map((action): Shortcut => ({
    ...ACTION_LOOKS[action],
    label: t.card.action[action],
    unavailable,
    onPress: () => perform(action),
  }));
  const restrictions: Shortcut = {
    icon: 'switches',
    label: t.restrictions.title,
    onPress: () => router.navigate(`/child/${child.id}/restrictions`),
  };

  return (
    <Page
      title={t.card.titleOf(child.firstName)}
      exit="back"
      footer={
        canRequest && (
          <OnlineButton
            icon="card"
            label={child.card ? t.card.requestNew : t.card.action.request}
            busy={busy}
            onPress={() => perform('request')}
          />
        )
      }
    >
      <CardFace child={child} />
      {child.card && <CardProgress state={child.card.state} />}
      <ProblemNotice problem={problem} />
      <Shortcuts items={[...actions.slice(0, -1), restrictions, ...actions.slice(-1)]} />
      <Section title={t.card.whereItWorks}>
        <Panel>
          {places.map((category) => (
            <ListItem
              key={category}
              emblem={CATEGORY_EMBLEMS[category]}
              title={t.restrictions.categories[category].name}
              trailing={<Icon name="check" ink="accent" />}
            />
          ))}
          <AppText kind="detail" ink="quiet">
            {places.length > 0 ? reach : t.card.nowhere}
          </AppText>
        </Panel>
      </Section>
      {sheet}
    </Page>
  );
}
