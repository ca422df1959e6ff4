import { allowedCategories, type Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Panel } from '@/components/layout';
import { ListAction } from '@/components/list-item';
import { Section } from '@/components/section';
import type { Emblem } from '@/constants/icons';
import { gaps } from '@/constants/tokens';
import { allowancesGist } from '@/features/allowances/describe-allowance';
import { openAllowances } from '@/features/allowances/open-allowance';
import { CARD_EMBLEMS } from '@/features/card/card-emblems';
import { useHoldersOnly } from '@/features/children/holder';
import { useOfflineReason } from '@/features/sync/use-offline-reason';
import { useNow } from '@/hooks/use-now';
import { dotted } from '@/i18n/dotted';
import { useTexts } from '@/i18n/use-texts';

interface Link {
  emblem: Emblem;
  title: string;
  detail?: string;
  disabled?: boolean;
  onPress: () => void;
}

function Group({ title, links }: { title: string; links: Link[] }): ReactNode {
  return (
    <Section title={title}>
      <Panel gap="sm" style={{ paddingVertical: gaps.md }}>
        {links.map((link) => (
          <ListAction key={link.title} aria-label={link.title} accessibilityHint={link.detail} {...link} />
        ))}
      </Panel>
    </Section>
  );
}

/** All that a guardian can open about one child, by subject. A closed account keeps its statement, guardians and data. */
export function ChildGroups({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const now = useNow();
  const offline = useOfflineReason();
  const holdersOnly = useHoldersOnly(child);
  const cardState = child.card?.state ?? 'none';
  const open =
    (
      page:
        'goals' | 'tasks' | 'card' | 'restrictions' | 'statement' | 'devices' | 'guardians' | 'data' | 'edit',
    ) =>
    (): void =>
      router.navigate(`/child/${child.id}/${page}`);

  const statement: Link = {
    emblem: { icon: 'statement', ink: 'accent' },
    title: t.statement.title,
    onPress: open('statement'),
  };
  const family: Link[] = [
    {
      emblem: { icon: 'people', ink: 'accent' },
      title: t.guardians.title,
      detail:
        child.guardians.length > 1 ? child.guardians.map(({ nickname }) => nickname).join(', ') : undefined,
      onPress: open('guardians'),
    },
    {
      emblem: { icon: 'shield', ink: 'accent' },
      title: t.privacy.title,
      detail: t.privacy.gist,
      onPress: open('data'),
    },
  ];
  if (child.status !== 'active')
    return <Group title={t.home.groups.account} links={[statement, ...(child.erasedAt ? [] : family)]} />;

  return (
    <>
      <Group
        title={t.home.groups.money}
        links={[
          {
            emblem: { icon: 'repeat', ink: 'accent' },
            title: t.allowances.title,
            detail: allowancesGist(child, now, t),
            onPress: () => openAllowances(child),
          },
          {
            emblem: { icon: 'piggy', ink: 'accent' },
            title: t.goals.title,
            detail:
              child.goals.length > 0
                ? t.goals.gist(child.goals.length, t.format.money(child.savedCents))
                : t.goals.invitation,
            onPress: open('goals'),
          },
          {
            emblem: { icon: 'task', ink: 'accent' },
            title: t.tasks.title,
            detail: t.tasks.count(child.tasks.length),
            onPress: open('tasks'),
          },
          statement,
          {
            emblem: { icon: 'undo', ink: (holdersOnly ?? offline) ? 'switchOff' : 'accent' },
            title: t.transfers.takeBack,
            detail: holdersOnly,
            disabled: (holdersOnly ?? offline) !== undefined,
            onPress: () =>
              router.navigate({ pathname: '/send', params: { childId: child.id, direction: 'to_guardian' } }),
          },
        ]}
      />
      <Group
        title={t.home.groups.card}
        links={[
          {
            emblem: CARD_EMBLEMS[cardState],
            title: t.card.title,
            detail: dotted([
              child.card ? t.card.state[child.card.state] : t.card.action.request,
              child.card?.last4 && t.card.endingIn(child.card.last4),
            ]),
            onPress: open('card'),
          },
          {
            emblem: { icon: 'switches', ink: 'accent' },
            title: t.restrictions.title,
            detail: t.home.placeCount(allowedCategories(child.categories).length),
            onPress: open('restrictions'),
          },
        ]}
      />
      <Group
        title={t.home.groups.account}
        links={[
          {
            emblem: { icon: 'device', ink: 'accent' },
            title: t.pairing.devices,
            detail: t.home.deviceCount(child.deviceCount),
            onPress: open('devices'),
          },
          ...family,
          {
            emblem: { icon: 'edit', ink: 'accent' },
            title: t.children.edit,
            detail: t.home.profileDetail,
            onPress: open('edit'),
          },
        ]}
      />
    </>
  );
}
