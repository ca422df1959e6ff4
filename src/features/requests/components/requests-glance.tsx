import { createSelector } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Row } from '@/components/layout';
import { PromptTile } from '@/components/prompt-tile';
import { useTexts } from '@/i18n/use-texts';

import { STANDING_LOOKS, statusOf } from '../describe-request';
import { selectUnseenAnswers } from '../request.selectors';
import { isOpen, isWaiting, selectShownRequests, type ShownRequest } from '../shown-request';

/** New answers first, then what could not be sent, then what waits. A task that waits has its own tile. */
export const selectCurrentRequests = createSelector(
  [selectShownRequests, selectUnseenAnswers],
  (requests, unseen) => [
    ...requests.filter(({ onServer }) => onServer && unseen.includes(onServer)),
    ...requests.filter((request) => isOpen(request) && !isWaiting(request)),
    ...requests.filter((request) => isWaiting(request) && request.kind !== 'task'),
  ],
);

/** For the child's Home: the first of these requests. It opens that one, or My requests if there are more. */
export function RequestsGlance({ requests }: { requests: ShownRequest[] }): ReactNode {
  const t = useTexts();
  const [first] = requests;
  if (!first) return null;
  const { sign, ink } = STANDING_LOOKS[first.standing];
  const status = statusOf(first, t);

  return (
    <PromptTile
      picture="requests"
      ink={ink}
      count={requests.length}
      narrowest={196}
      says={[first.reason, status]}
      onPress={() => router.navigate(requests.length > 1 ? '/my-requests' : `/request/${first.id}`)}
    >
      <AppText kind="smallStrong" numberOfLines={1}>
        {first.reason}
      </AppText>
      <Row gap="xs">
        <Drawing name={sign} size={20} />
        <AppText kind="small">{first.standing === 'pending' ? t.pictures.names[sign] : status}</AppText>
      </Row>
    </PromptTile>
  );
}
