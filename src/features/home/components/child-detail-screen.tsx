import type { Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { RequestCard } from '@/features/requests/components/request-card';
import { selectPendingRequests } from '@/features/requests/request.selectors';
import { LatestEntries } from '@/features/statement/components/latest-entries';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useRefresher } from '@/features/sync/use-refresher';
import { CoverDebt } from '@/features/transfers/components/cover-debt';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { ChildGroups } from './child-groups';
import { ChildHero } from './child-hero';

const LATEST_ENTRIES = 10;

export function ChildDetailScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const refresher = useRefresher();
  const pending = usePhoneState(selectPendingRequests).filter(({ childId }) => childId === child.id);

  return (
    <Page title={child.firstName} exit="back" refreshControl={refresher}>
      <ChildHero child={child} />
      <CoverDebt child={child} />
      {child.status === 'active' ? (
        <OnlineButton
          icon="send"
          label={t.transfers.title.to_child}
          onPress={() =>
            router.navigate({ pathname: '/send', params: { childId: child.id, direction: 'to_child' } })
          }
        />
      ) : (
        <Notice text={t.children.closedDetail} />
      )}
      {pending.length > 0 && (
        <Section title={t.home.pendingRequests}>
          {pending.map((request) => (
            <RequestCard key={request.id} request={request} />
          ))}
        </Section>
      )}
      <ChildGroups child={child} />
      <LatestEntries accounts={[child]} count={LATEST_ENTRIES} />
    </Page>
  );
}
