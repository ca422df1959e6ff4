import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Amount } from '@/components/amount';
import { Button } from '@/components/button';
import { Panel } from '@/components/layout';
import { ProblemNotice } from '@/components/notice';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { withdrawItem } from '@/features/outbox/outbox.service';
import { useTrouble } from '@/features/outbox/use-trouble';
import { WishLine } from '@/features/requests/components/wish-line';
import type { ShownRequest } from '@/features/requests/shown-request';
import { useLeave } from '@/hooks/go-back';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

/** A saving that waited in the queue until it no longer fitted. No other saving has a page. */
export function UnsavedPage({ request }: { request: ShownRequest }): ReactNode {
  const { piggy, goals, common, format } = useTexts();
  const dispatch = usePhoneDispatch();
  const task = useTask();
  const leave = useLeave();
  const [trouble] = useState(useTrouble(request.id));
  if (!trouble) return <Redirect href="/piggy-bank" />;

  const { title, causes, nothingLost } = piggy.notSaved;
  const detail = `${causes[trouble.problem] ?? trouble.reason} ${nothingLost}`;
  const dismiss = (): void => task.run(() => dispatch(withdrawItem(request.id)).then(() => leave()));
  return (
    <Page
      title={goals.title}
      exit="close"
      says={[title, detail]}
      footer={<Button icon="check" label={common.done} onPress={dismiss} />}
    >
      <Spotlight icon="piggy" ink="waiting" title={title} detail={detail} />
      <Panel>
        <WishLine request={request} says={request.reason}>
          <Amount size="card" ink="quiet" struck>
            {format.money(request.amountCents)}
          </Amount>
        </WishLine>
      </Panel>
      <ProblemNotice problem={task.problem} />
    </Page>
  );
}
