import {
  MAX_AMOUNT_CENTS,
  MAX_PENDING_REQUESTS,
  moneyRequestInput,
  TEXT_LIMITS,
  type Child,
} from '@pataca/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useAmountText } from '@/components/amount-input';
import { Button } from '@/components/button';
import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { Notice, ProblemNotice } from '@/components/notice';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { AttachmentComposer } from '@/features/explanations/components/attachment-composer';
import { useAttachments } from '@/features/explanations/use-attachments';
import { NO_ATTACHMENTS } from '@/features/outbox/attachment';
import { enqueue } from '@/features/outbox/outbox.service';
import { useLeave } from '@/hooks/go-back';
import { useAmountRule } from '@/hooks/use-amount-rule';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useSuggestedCents } from '@/hooks/use-suggested-cents';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { selectWaitingCount } from '../request.service';

import { AmountChooser } from './amount-chooser';
import { WishChips } from './wish-chips';

export function AskScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const suggested = useLocalSearchParams<{ reason?: string }>();
  const suggestedCents = useSuggestedCents();
  const tooMany = usePhoneState(selectWaitingCount) >= MAX_PENDING_REQUESTS;
  const draft = useAttachments(NO_ATTACHMENTS);
  const showRequests = useLeave(() => router.dismissTo('/requests'));
  const form = useCheckedForm({
    initialValues: {
      amount: useAmountText()(suggestedCents),
      reason: String(suggested.reason ?? ''),
    },
    schema: z.object({
      amount: useAmountRule({
        missing: t.requests.needsAmount,
        tooMuch: t.requests.aboveCeiling(t.format.money(MAX_AMOUNT_CENTS)),
      }),
      reason: moneyRequestInput.shape.reason,
    }),
    changedElsewhere: draft.changed,
    async onSubmit({ amount, reason }) {
      await dispatch(
        enqueue(child.id, { kind: 'request', amountCents: amount, reason }, await draft.finish()),
      );
      showRequests();
    },
  });

  // Repeated by the button, since the field itself may be scrolled out of sight.
  const amountError = form.field('amount').error;
  const lacksReason = form.field('reason').error !== undefined && !form.values.reason.trim();
  const missing = amountError
    ? ({ icon: 'keypad', text: amountError } as const)
    : lacksReason && ({ icon: 'shapes', text: t.requests.needsReason } as const);

  const footer = (
    <>
      {tooMany && !form.busy && (
        <Notice icon="clock" ink="waiting" text={t.common.problems.too_many_pending} />
      )}
      {missing && <Notice ink="danger" {...missing} />}
      <ProblemNotice problem={form.problem} />
      <Button icon="send" label={t.requests.send} disabled={tooMany} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Page title={t.requests.ask} exit="close" footer={footer}>
      <AmountChooser {...form.field('amount')} />
      <Section title={t.requests.whatFor}>
        <WishChips reason={form.values.reason} onChange={form.field('reason').onChangeText} />
        <AttachmentComposer draft={draft} />
        <Field
          icon="note"
          label={t.requests.reason}
          placeholder={t.requests.reasonHint}
          limit={TEXT_LIMITS.reason}
          {...form.field('reason')}
        />
      </Section>
      <DiscardGuard when={form.unsaved} />
    </Page>
  );
}
