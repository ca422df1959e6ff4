import { saoPauloDate, type Child } from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Cash } from '@/components/cash';
import { DiscardGuard } from '@/components/discard-guard';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { Spotlight } from '@/components/spotlight';
import { AttachmentComposer } from '@/features/explanations/components/attachment-composer';
import { useMessageForm } from '@/features/explanations/use-message-form';
import { GuardianReply } from '@/features/requests/components/guardian-reply';
import { cancelRequest } from '@/features/requests/request.service';
import { selectShownRequest } from '@/features/requests/shown-request';
import { useShowRequest } from '@/features/requests/use-show-request';
import { goBack } from '@/hooks/go-back';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { claimTask } from '../todays-tasks';
import { useTodaysTasks } from '../use-todays-tasks';

import { TaskNewsPage } from './task-news-page';

/** Where a child says that the route's task is done. `mend` names an unsent claim that this one replaces. */
export function ClaimScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const words = t.tasks.mine;
  const dispatch = usePhoneDispatch();
  const { taskId, mend } = useLocalSearchParams<{ taskId: string; mend?: string }>();
  const [replaced] = useState(usePhoneState((state) => selectShownRequest(state, mend)));
  const { task, standing, claim } = useTodaysTasks(child).find((each) => each.task.id === taskId) ?? {};
  const [claimedHere, setClaimedHere] = useState(false);
  const showClaim = useShowRequest();
  const form = useMessageForm({
    name: ['task', taskId, mend].join(' '),
    // With a picture, the form asks for nothing more.
    said: { audio: replaced?.audio, photo: replaced?.photo, picture: 'other' },
    queuedId: mend,
    textLimit: 0,
    more: { schema: z.object({}), values: {} },
    async onSubmit(said) {
      if (!task) return;
      setClaimedHere(true);
      const id = await dispatch(claimTask(task, replaced?.doneOn ?? saoPauloDate(new Date()), said));
      if (replaced) await dispatch(cancelRequest(replaced.id));
      showClaim(id);
    },
  });

  if (!task) return <TaskNewsPage icon="search" title={words.gone} onClose={goBack} />;
  if (standing !== 'toDo' && !replaced && !claimedHere)
    return (
      <TaskNewsPage
        icon="task"
        title={words.alreadyDone}
        detail={words.comesBack[task.repeat] || undefined}
        onClose={goBack}
      />
    );

  const reward = t.format.money(task.rewardCents);
  const declined = claim?.standing === 'declined' && claim;
  const footer = <Button icon="task" label={words.done} {...form.button} />;
  return (
    <Page
      title={words.one}
      exit="close"
      says={[task.title, words.worth(reward), words.paidAfterYes, words.says.how]}
      footer={footer}
    >
      {declined && <Notice icon="no" ink="violet" text={words.tryAgain} />}
      {declined && <GuardianReply request={declined} />}
      <Spotlight icon={task.picture ?? 'task'} ink="blue" title={task.title}>
        <Amount size="hero">{reward}</Amount>
        <Cash cents={task.rewardCents} centred />
      </Spotlight>
      <Section title={words.showIt}>
        <AttachmentComposer draft={form.media} trouble={form.fileTrouble} />
      </Section>
      <AppText kind="small" ink="quiet" centred>
        {words.paidAfterYes}
      </AppText>
      <DiscardGuard {...form.guard} />
    </Page>
  );
}
