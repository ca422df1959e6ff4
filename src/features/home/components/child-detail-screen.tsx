import type { Child, TransferDirection } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { Shortcuts, type Shortcut } from '@/components/shortcuts';
import { RequestCard } from '@/features/requests/components/request-card';
import { selectPendingRequests } from '@/features/requests/request.service';
import { LatestEntries } from '@/features/statement/components/latest-entries';
import { useOfflineReason } from '@/features/sync/use-offline-reason';
import { useRefresher } from '@/features/sync/use-refresher';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { ChildHero } from './child-hero';

const LATEST_ENTRIES = 10;

export function ChildDetailScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const refresher = useRefresher();
  const unavailable = useOfflineReason();
  const pending = usePhoneState(selectPendingRequests).filter(({ childId }) => childId === child.id);
  const isOpen = child.status === 'active';

  const open = (page: 'card' | 'restrictions' | 'statement' | 'devices' | 'edit') => (): void =>
    router.navigate(`/child/${child.id}/${page}`);
  const transfer = (direction: TransferDirection) => (): void =>
    router.navigate({ pathname: '/send', params: { childId: child.id, direction } });
  const statement: Shortcut = { icon: 'statement', label: t.statement.title, onPress: open('statement') };
  const shortcuts: Shortcut[] = [
    { icon: 'send', label: t.transfers.title.to_child, unavailable, onPress: transfer('to_child') },
    { icon: 'card', label: t.card.title, onPress: open('card') },
    { icon: 'switches', label: t.restrictions.title, onPress: open('restrictions') },
    { icon: 'undo', label: t.transfers.takeBack, unavailable, onPress: transfer('to_guardian') },
    statement,
    { icon: 'device', label: t.pairing.devices, onPress: open('devices') },
  ];

  return (
    <Page
      title={child.firstName}
      exit="back"
      action={isOpen && <IconButton icon="edit" label={t.children.edit} onPress={open('edit')} />}
      refreshControl={refresher}
    >
      <ChildHero child={child} label={t.home.balance} />
      {!isOpen && <Notice text={t.children.closedDetail} />}
      <Shortcuts items={isOpen ? shortcuts : [statement]} />
      {pending.length > 0 && (
        <Section title={t.home.pendingRequests}>
          {pending.map((request) => (
            <RequestCard key={request.id} request={request} />
          ))}
        </Section>
      )}
      <LatestEntries childId={child.id} count={LATEST_ENTRIES} />
    </Page>
  );
}
