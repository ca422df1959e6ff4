import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { ProblemNotice } from '@/components/notice';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';
import type { QueuedItem } from '@/store/outbox.slice';

import { retryItem, withdrawItem } from '../outbox.service';

/** Says that an item waits to be sent, or why it was refused and what can be done. */
export function QueueState({ item: { id, refusal } }: { item: QueuedItem }): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const task = useTask();
  if (!refusal)
    return <ListItem emblem={{ icon: 'send', ink: 'quiet' }} title={t.requests.statuses.queued} />;

  return (
    <>
      <ProblemNotice title={t.explanations.notSent} problem={task.problem ?? refusal} />
      <Row gap="sm" wrap>
        <Button
          grow
          look="danger"
          icon="trash"
          label={t.explanations.discard}
          onPress={() => task.run(() => dispatch(withdrawItem(id)))}
        />
        <Button
          grow
          icon="retry"
          label={t.common.retry}
          onPress={() => task.run(() => dispatch(retryItem(id)))}
        />
      </Row>
    </>
  );
}
