import type { MoneyRequest } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { attachmentsOf } from '@/features/outbox/attachment';
import { useOfflineReason } from '@/features/sync/use-offline-reason';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

import { RequestOutcome } from './request-outcome';
import { RequestSummary } from './request-summary';

function AnswerButtons({ request: { id: requestId, kind } }: { request: MoneyRequest }): ReactNode {
  const { requests, requestKinds } = useTexts();
  const offline = useOfflineReason();
  return (
    <>
      {kind === 'unknown' && <Notice ink="quiet" text={requests.unknownKind} />}
      <Row gap="sm" wrap>
        <Button
          grow
          look="tonal"
          label={requests.decline}
          disabled={offline !== undefined}
          onPress={() => router.navigate(`/request/${requestId}/decline`)}
        />
        {kind !== 'unknown' && (
          <Button
            grow
            label={requestKinds[kind].answer}
            disabled={offline !== undefined}
            onPress={() => router.navigate(`/request/${requestId}/approve`)}
          />
        )}
      </Row>
      {offline && (
        <AppText kind="detail" ink="quiet" centred>
          {offline}
        </AppText>
      )}
    </>
  );
}

export function RequestCard({ request }: { request: MoneyRequest }): ReactNode {
  const canAnswer = usePhoneState(selectIsGuardian) && request.status === 'pending';
  return (
    <RequestSummary request={request} attachments={attachmentsOf(request.justification)}>
      {canAnswer ? <AnswerButtons request={request} /> : <RequestOutcome {...request} />}
    </RequestSummary>
  );
}
