import type { MoneyRequest } from '@pataca/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { AmountInput } from '@/components/amount-input';
import { AppText } from '@/components/app-text';
import { Facts } from '@/components/facts';
import { Panel } from '@/components/layout';
import { showToast } from '@/components/toasts';
import { useCommand } from '@/features/commands/use-command';
import { useLeave } from '@/hooks/go-back';
import { useAmountRule } from '@/hooks/use-amount-rule';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';
import { selectChild } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { approveRequest } from '../answer-commands';

import { AnswerPage } from './answer-page';

export function ApproveScreen({ request }: { request: MoneyRequest }): ReactNode {
  const { requests, transfers, common, format } = useTexts();
  const leave = useLeave();
  const name = usePhoneState((state) => selectChild(state, request.childId)?.firstName ?? '');
  const guardian = usePhoneState(({ family }) => family.guardian);
  const command = useCommand();
  const form = useCheckedForm({
    initialValues: { cents: format.money(request.amountCents) },
    schema: z.object({
      cents: useAmountRule({ mostCents: request.amountCents, tooMuch: common.problems.amount_above_request }),
    }),
    command,
    onSubmit: ({ cents }) =>
      command.send(approveRequest(request, cents), {
        confirm: { title: transfers.question.to_child(format.money(cents), name) },
        onDone() {
          showToast({
            title: transfers.completed.to_child,
            detail: transfers.summary.to_child(format.money(cents), name),
          });
          leave();
        },
      }),
  });

  return (
    <AnswerPage
      title={requests.approveTitle}
      request={request}
      button={{ icon: 'biometrics', label: transfers.confirm, ...form.button }}
    >
      <Panel gap="xs">
        <AppText kind="eyebrow" ink="quiet" centred>
          {requests.amountToSend}
        </AppText>
        <AmountInput label={requests.amountToSend} {...form.field('cents')}>
          <AppText kind="detail" ink="quiet" centred>
            {requests.mayLower(format.money(request.amountCents))}
          </AppText>
        </AmountInput>
      </Panel>
      <Facts facts={[[transfers.yourBalance, guardian && format.money(guardian.balanceCents)]]} />
      {command.sheet}
    </AnswerPage>
  );
}
