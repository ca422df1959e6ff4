import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { selectAnsweredRequests, selectPendingRequests, selectQueuedRequests } from '../request.service';
import { RequestList } from './request-list';

export function MyRequestsScreen(): ReactNode {
  const words = useTexts().requests;
  const items = [
    ...usePhoneState(selectQueuedRequests),
    ...usePhoneState(selectPendingRequests),
    ...usePhoneState(selectAnsweredRequests),
  ];
  const empty = (
    <Spotlight icon="hand" title={words.noneOfMine} detail={words.noneOfMineDetail}>
      <Button icon="hand" label={words.ask} onPress={() => router.navigate('/ask')} />
    </Spotlight>
  );
  return (
    <Page title={words.mine} holdsList>
      <RequestList items={items} empty={empty} withHistory />
    </Page>
  );
}
