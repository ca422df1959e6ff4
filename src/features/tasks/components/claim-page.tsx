import { daysBetween, saoPauloDate, TASK_CLAIM_DAYS, type Child } from '@pataca/domain';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { ProblemNotice } from '@/components/notice';
import { withdrawItem } from '@/features/outbox/outbox.service';
import { selectWaitsForRoom } from '@/features/outbox/queue-order';
import { CancelButton } from '@/features/requests/components/cancel-button';
import { MyRequestPage } from '@/features/requests/components/my-request-page';
import type { ShownRequest } from '@/features/requests/shown-request';
import { goBack } from '@/hooks/go-back';
import { useNow } from '@/hooks/use-now';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectQueuedItem } from '@/store/outbox.slice';

import { TaskNewsPage } from './task-news-page';

/** A claim reads like any request, except when it waits for room or can never be sent. */
export function ClaimPage({ request, child }: { request: ShownRequest; child: Child }): ReactNode {
  const t = useTexts();
  const words = t.tasks.mine;
  const dispatch = usePhoneDispatch();
  const discarding = useTask();
  const today = saoPauloDate(useNow());
  const { id, taskId, doneOn, reason } = request;
  const refusal = usePhoneState((state) => selectQueuedItem(state, id)?.refusal);
  const waitsForRoom = usePhoneState((state) => selectWaitsForRoom(state, id));

  function deadEnd(): { title: string; detail?: string } | undefined {
    if (refusal === 'not_found') return { title: words.gone };
    if (refusal === 'already_asked') return { title: words.alreadyDone };
    if (refusal && daysBetween(doneOn ?? today, today) > TASK_CLAIM_DAYS)
      return { title: t.outbox.refused.item, detail: words.tooLate };
  }

  const news = deadEnd();
  if (news) {
    return (
      <TaskNewsPage
        icon={request.picture ?? 'task'}
        {...news}
        onClose={() => discarding.run(() => dispatch(withdrawItem(id)).then(goBack))}
      >
        <AppText ink="quiet" centred>
          {reason}
        </AppText>
        <ProblemNotice problem={discarding.problem} />
      </TaskNewsPage>
    );
  }
  if (waitsForRoom) {
    return (
      <TaskNewsPage icon="send" {...words.held} onClose={goBack}>
        <CancelButton request={request} />
      </TaskNewsPage>
    );
  }
  return <MyRequestPage request={request} child={child} mendAt={`/task/${taskId}?mend=${id}`} />;
}
