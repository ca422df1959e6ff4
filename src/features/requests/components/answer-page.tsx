import type { MoneyRequest } from '@pataca/domain';
import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { OnlineButton } from '@/features/sync/components/online-button';
import { goBack } from '@/hooks/go-back';
import { useTexts } from '@/i18n/use-texts';

import { RequestOutcome } from './request-outcome';
import { RequestSummary } from './request-summary';

interface Props {
  title: string;
  request: MoneyRequest;
  button: ComponentProps<typeof OnlineButton>;
  children: ReactNode;
}

/** Once the request is decided, here or on another phone, its outcome takes the form's place. */
export function AnswerPage({ title, request, button, children }: Props): ReactNode {
  const t = useTexts();
  const pending = request.status === 'pending';
  return (
    <Page
      title={title}
      exit="close"
      footer={pending ? <OnlineButton {...button} /> : <Button label={t.common.done} onPress={goBack} />}
    >
      <RequestSummary request={request}>{!pending && <RequestOutcome {...request} />}</RequestSummary>
      {pending && children}
    </Page>
  );
}
