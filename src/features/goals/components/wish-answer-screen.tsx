import { goalInput, MAX_GOALS, optionalText, TEXT_LIMITS, type MoneyRequest } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { AmountPanel } from '@/components/amount-panel';
import { Button } from '@/components/button';
import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { Notice } from '@/components/notice';
import { showToast } from '@/components/toasts';
import { useCommand } from '@/features/commands/use-command';
import { AttachedMedia } from '@/features/explanations/components/attached-media';
import { namesOnlyMedia } from '@/features/explanations/gist';
import { attachmentsOf } from '@/features/outbox/attachment';
import { approveRequest } from '@/features/requests/answer-commands';
import { AnswerPage } from '@/features/requests/components/answer-page';
import { useLeave } from '@/hooks/go-back';
import { useAmountRule } from '@/hooks/use-amount-rule';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';
import { selectChild, selectGuardianId } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

export function WishAnswerScreen({ request }: { request: MoneyRequest }): ReactNode {
  const { goals, requests, format } = useTexts();
  const command = useCommand();
  const leave = useLeave();
  const child = usePhoneState((state) => selectChild(state, request.childId));
  const guardianId = usePhoneState(selectGuardianId);
  // A wish made only by voice or photo has no name yet, so the guardian gives it one.
  const isNameless = namesOnlyMedia(request.reason);
  const form = useCheckedForm({
    initialValues: {
      name: isNameless ? '' : request.reason,
      amountCents: format.money(request.amountCents),
      reply: '',
    },
    schema: z.object({
      name: goalInput.shape.name,
      amountCents: useAmountRule(),
      reply: optionalText(TEXT_LIMITS.reply),
    }),
    command,
    onSubmit: (approval) =>
      command.send(approveRequest(request, guardianId, { kind: 'goal', ...approval }), {
        confirm: { title: `${goals.command.open(child?.firstName ?? '', approval.name)}?` },
        onDone() {
          showToast({
            icon: 'piggy',
            title: goals.opened,
            detail: approval.name,
            onPress: () => router.navigate(`/goal/${request.id}`),
          });
          leave();
        },
      }),
  });
  const isFull = !form.busy && (child?.goals.length ?? 0) >= MAX_GOALS;

  return (
    <AnswerPage
      title={goals.add}
      request={request}
      button={{ icon: 'biometrics', label: goals.form.open, disabled: isFull, ...form.button }}
    >
      {isFull && (
        <Notice ink="waiting" text={goals.full(MAX_GOALS)}>
          <Button
            look="tonal"
            label={goals.title}
            onPress={() => router.navigate(`/child/${request.childId}/goals`)}
          />
        </Notice>
      )}
      <AttachedMedia {...attachmentsOf(request.justification)} />
      <Field label={goals.form.name} limit={TEXT_LIMITS.goalName} {...form.field('name')} />
      <AmountPanel label={goals.form.target} hint={goals.form.mayCorrect} {...form.field('amountCents')} />
      <Field label={requests.optionalReply} limit={TEXT_LIMITS.reply} {...form.field('reply')} />
      <DiscardGuard when={form.unsaved} />
      {command.sheet}
    </AnswerPage>
  );
}
