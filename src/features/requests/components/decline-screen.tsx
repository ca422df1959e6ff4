import { decisionInput, TEXT_LIMITS, type MoneyRequest } from '@pataca/domain';
import type { ReactNode } from 'react';

import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { Page } from '@/components/page';
import { OnlineButton } from '@/features/sync/components/online-button';
import { goBack } from '@/hooks/go-back';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch } from '@/store/hooks';

import { decideRequest } from '../request.service';
import { RequestOutcome } from './request-outcome';
import { RequestSummary } from './request-summary';

export function DeclineScreen({ request }: { request: MoneyRequest }): ReactNode {
  const words = useTexts().requests;
  const dispatch = usePhoneDispatch();
  const form = useCheckedForm({
    initialValues: { decision: 'decline', reply: '' },
    schema: decisionInput,
    onSubmit: (decision) => dispatch(decideRequest(request.id, decision)).then(goBack),
  });
  const pending = request.status === 'pending';

  return (
    <Page
      title={words.declineTitle}
      exit="close"
      footer={
        <OnlineButton
          label={words.declineTitle}
          disabled={!pending}
          busy={form.busy}
          problem={form.problem}
          onPress={form.submit}
        />
      }
    >
      <RequestSummary request={request}>{!pending && <RequestOutcome {...request} />}</RequestSummary>
      <Field label={words.optionalReply} multiline limit={TEXT_LIMITS.reply} {...form.field('reply')} />
      <DiscardGuard when={form.unsaved && pending} />
    </Page>
  );
}
