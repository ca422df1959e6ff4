import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { statusOf } from '../describe-request';
import { selectShownRequests } from '../shown-request';

import { RequestList } from './request-list';
import { RequestRow } from './request-row';

const MOST_SPOKEN = 3;

export function MyRequestsScreen(): ReactNode {
  const t = useTexts();
  const words = t.requests;
  const requests = usePhoneState(selectShownRequests);
  const offsetRef = useRef(0);
  const spoken = requests
    .slice(0, MOST_SPOKEN)
    .flatMap((request) => [
      t.requestKinds[request.kind].asked(t.format.money(request.amountCents), request.reason),
      statusOf(request, t),
    ]);
  const says = requests.length > 0 ? [...spoken, words.says.list] : [words.noneOfMine, words.says.noRequests];

  const empty = (
    <Spotlight icon="requests" title={words.noneOfMine} detail={words.noneOfMineDetail}>
      <Button icon="hand" label={words.ask} onPress={() => router.dismissTo('/ask')} />
    </Spotlight>
  );
  return (
    <Page title={words.mine} exit="back" says={says} holdsList>
      <RequestList items={requests} empty={empty} offsetRef={offsetRef} withHistory>
        {(request, onScreen) => <RequestRow request={request} onScreen={onScreen} />}
      </RequestList>
    </Page>
  );
}
