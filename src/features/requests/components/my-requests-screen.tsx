import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { useAppStatus } from '@/hooks/use-app-status';
import { useTexts } from '@/i18n/use-texts';
import { answersSeen } from '@/store/family.slice';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import {
  selectAnsweredRequests,
  selectPendingRequests,
  selectQueuedRequests,
  selectUnseenAnswerCount,
} from '../request.service';

import { RequestList } from './request-list';

export function MyRequestsScreen(): ReactNode {
  const words = useTexts().requests;
  const items = [
    ...usePhoneState(selectQueuedRequests),
    ...usePhoneState(selectPendingRequests),
    ...usePhoneState(selectAnsweredRequests),
  ];
  const dispatch = usePhoneDispatch();
  const unseen = usePhoneState(selectUnseenAnswerCount);
  const { concealed } = useAppStatus();
  const inView = useIsFocused() && !concealed;
  useEffect(() => {
    if (inView && unseen > 0) dispatch(answersSeen());
  }, [dispatch, inView, unseen]);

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
