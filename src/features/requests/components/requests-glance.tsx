import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { selectUnseenAnswers } from '../request.service';
import { isOpen, isWaiting, selectShownRequests } from '../shown-request';

import { RequestRow } from './request-row';

const MOST_ROWS = 2;

/** For the child's Home: new answers first, then what still waits, and the way to all of them. */
export function RequestsGlance(): ReactNode {
  const words = useTexts().requests;
  const requests = usePhoneState(selectShownRequests);
  const unseen = usePhoneState(selectUnseenAnswers);
  const current = [
    ...requests.filter(({ onServer }) => onServer && unseen.includes(onServer)),
    // A task that is waiting has its tile.
    ...requests.filter((request) => isOpen(request) && !(request.kind === 'task' && isWaiting(request))),
  ];
  const more = current.length - MOST_ROWS;

  return (
    <Column gap="sm">
      {current.slice(0, MOST_ROWS).map((request) => (
        <RequestRow key={request.id} request={request} />
      ))}
      <Button
        look="tonal"
        icon="requests"
        label={more > 0 ? words.mineAndMore(more) : words.mine}
        onPress={() => router.navigate('/my-requests')}
      />
    </Column>
  );
}
