import type { MoneyRequest } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { ProblemNotice } from '@/components/notice';
import { attachmentsOf } from '@/features/outbox/attachment';
import { useOfflineReason } from '@/features/sync/use-offline-reason';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

import { cancelRequest } from '../request.service';

import { CancelButton } from './cancel-button';
import { RequestOutcome } from './request-outcome';
import { RequestSummary } from './request-summary';

function AnswerButtons({ requestId }: { requestId: string }): ReactNode {
  const { requests } = useTexts();
  const offline = useOfflineReason();
  return (
    <>
      <Row gap="sm" wrap>
        <Button
          grow
          look="tonal"
          label={requests.decline}
          disabled={offline !== undefined}
          onPress={() => router.navigate(`/request/${requestId}/decline`)}
        />
        <Button
          grow
          label={requests.approve}
          disabled={offline !== undefined}
          onPress={() => router.navigate(`/request/${requestId}/approve`)}
        />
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
  const dispatch = usePhoneDispatch();
  const isGuardian = usePhoneState(selectIsGuardian);
  const task = useTask();
  const pending = request.status === 'pending';

  return (
    <RequestSummary request={request} attachments={attachmentsOf(request.justification)}>
      {pending && isGuardian ? <AnswerButtons requestId={request.id} /> : <RequestOutcome {...request} />}
      <ProblemNotice problem={task.problem} />
      {pending && !isGuardian && (
        <CancelButton busy={task.busy} onCancel={() => task.run(() => dispatch(cancelRequest(request.id)))} />
      )}
    </RequestSummary>
  );
}
