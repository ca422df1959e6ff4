import { MAX_GOALS, type Child } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Facts } from '@/components/facts';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { moneyFacts } from '@/features/children/money-facts';
import { RequestCard } from '@/features/requests/components/request-card';
import { selectPendingRequests } from '@/features/requests/request.selectors';
import { useRefresher } from '@/features/sync/use-refresher';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { GoalRow } from './goal-row';

export function GoalsScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const words = t.goals;
  const refresher = useRefresher();
  const asked = usePhoneState(selectPendingRequests).filter(
    ({ childId, kind }) => childId === child.id && (kind === 'goal' || kind === 'withdraw'),
  );
  const footer =
    child.goals.length < MAX_GOALS ? (
      <Button icon="plus" label={words.add} onPress={() => router.navigate(`/child/${child.id}/new-goal`)} />
    ) : (
      <Notice ink="quiet" text={words.full(MAX_GOALS)} />
    );

  return (
    <Page title={words.titleOf(child.firstName)} exit="back" footer={footer} refreshControl={refresher}>
      {child.goals.length > 0 ? (
        <Facts facts={moneyFacts(child, t)} />
      ) : (
        <Spotlight icon="piggy" title={words.none} detail={words.noneDetail(child.firstName)} />
      )}
      {child.goals.map((goal) => (
        <GoalRow key={goal.id} goal={goal} />
      ))}
      {asked.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
    </Page>
  );
}
