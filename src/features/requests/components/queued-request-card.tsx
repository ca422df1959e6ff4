import type { ReactNode } from 'react';

import { ProblemNotice } from '@/components/notice';
import { QueueState } from '@/features/outbox/components/queue-state';
import { withdrawItem } from '@/features/outbox/outbox.service';
import { useTask } from '@/hooks/use-task';
import { usePhoneDispatch } from '@/store/hooks';
import type { QueuedItem } from '@/store/outbox.slice';

import { CancelButton } from './cancel-button';
import { RequestOutcome } from './request-outcome';
import { RequestSummary } from './request-summary';

export function QueuedRequestCard({ item }: { item: QueuedItem }): ReactNode {
  const dispatch = usePhoneDispatch();
  const task = useTask();
  const { id, message, cancelled, refusal } = item;
  if (message.kind !== 'request') return null;

  return (
    <RequestSummary request={{ ...item, ...message }} attachments={item}>
      {cancelled ? <RequestOutcome status="cancelled" /> : <QueueState item={item} />}
      <ProblemNotice problem={task.problem} />
      {!cancelled && !refusal && (
        <CancelButton busy={task.busy} onCancel={() => task.run(() => dispatch(withdrawItem(id)))} />
      )}
    </RequestSummary>
  );
}
