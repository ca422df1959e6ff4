import type { MoneyRequest } from '@pataca/domain';
import type { ReactNode } from 'react';
import { formatWithMask, Masks } from 'react-native-mask-input';
import { z } from 'zod';

import { Facts } from '@/components/facts';
import { Field } from '@/components/field';
import { showToast } from '@/components/toasts';
import { useConfirmation } from '@/features/lock/use-confirmation';
import { useLeave } from '@/hooks/go-back';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { translated } from '@/i18n/describe-issue';
import { useTexts } from '@/i18n/use-texts';
import { selectChild } from '@/store/family.selectors';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { decideRequest } from '../request.service';

import { AnswerPage } from './answer-page';

const MOST_DIGITS = 9;

export function ApproveScreen({ request }: { request: MoneyRequest }): ReactNode {
  const { requests, transfers, common, format } = useTexts();
  const dispatch = usePhoneDispatch();
  const leave = useLeave();
  const name = usePhoneState((state) => selectChild(state, request.childId)?.firstName ?? '');
  const guardian = usePhoneState(({ family }) => family.guardian);
  const { confirm, sheet } = useConfirmation();
  const form = useCheckedForm({
    initialValues: { cents: String(request.amountCents) },
    schema: z.object({
      cents: z.coerce
        .number()
        .refine((cents) => cents > 0, translated(requests.needsApprovedAmount))
        .refine((cents) => cents <= request.amountCents, translated(common.problems.amount_above_request)),
    }),
    async onSubmit({ cents }) {
      const pinHash = await confirm({ title: transfers.question.to_child(format.money(cents), name) });
      if (!pinHash) return;
      await dispatch(decideRequest(request.id, { decision: 'approve', amountCents: cents }, pinHash));
      showToast({
        title: transfers.completed.to_child,
        detail: transfers.summary.to_child(format.money(cents), name),
      });
      leave();
    },
  });
  const amount = form.field('cents');

  return (
    <AnswerPage
      title={requests.approveTitle}
      request={request}
      button={{ icon: 'biometrics', label: transfers.confirm, ...form.button }}
    >
      <Field
        label={requests.amountToSend}
        hint={requests.mayLower(format.money(request.amountCents))}
        mono
        inputMode="numeric"
        selectTextOnFocus
        error={amount.error}
        value={format.money(Number(amount.value))}
        onChangeText={(text) =>
          amount.onChangeText(
            formatWithMask({ text, mask: Masks.BRL_CURRENCY }).unmasked.slice(0, MOST_DIGITS),
          )
        }
      />
      <Facts facts={[[transfers.yourBalance, guardian && format.money(guardian.balanceCents)]]} />
      {sheet}
    </AnswerPage>
  );
}
