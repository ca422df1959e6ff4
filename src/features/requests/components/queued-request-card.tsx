import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { ProblemNotice } from '@/components/notice';
import { QueueState } from '@/features/outbox/components/queue-state';
import { withdrawItem } from '@/features/outbox/outbox.service';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';
import type { QueuedItem } from '@/store/outbox.slice';

import { RequestOutcome } from './request-outcome';
import { RequestSummary } from './request-summary';

export function QueuedRequestCard({ item }: { item: QueuedItem }): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const task = useTask();
  const { id, message, cancelled, refusal } = item;
  if (message.kind !== 'request') return null;

  return (
    <RequestSummary request={{ ...item, ...message }} attachments={item}>
      {cancelled ? <RequestOutcome status="cancelled" /> : <QueueState item={item} />}
      <ProblemNotice problem={task.problem} />
      {!cancelled && !refusal && (
        <Button
          look="danger"
          icon="trash"
          label={t.requests.cancel}
          onPress={() => task.run(() => dispatch(withdrawItem(id)))}
        />
      )}
    </RequestSummary>
  );
}
