import { optionalText, TEXT_LIMITS, type MoneyRequest } from '@pataca/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { AmountPanel } from '@/components/amount-panel';
import { DiscardGuard } from '@/components/discard-guard';
import { Facts } from '@/components/facts';
import { Field } from '@/components/field';
import { showToast } from '@/components/toasts';
import { moneyFacts } from '@/features/children/money-facts';
import { useCommand } from '@/features/commands/use-command';
import { useBankMoney } from '@/features/transfers/use-bank-money';
import { useLeave } from '@/hooks/go-back';
import { useAmountRule } from '@/hooks/use-amount-rule';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';
import { selectChild, selectGuardian } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { approveRequest } from '../answer-commands';
import { useSwitchOn } from '../use-switch-on';

import { AnswerPage } from './answer-page';
import { SpendableCheck } from './spendable-check';

/** Pays a request for money or a task's reward, in full or in part. */
export function ApproveScreen({ request }: { request: MoneyRequest }): ReactNode {
  const t = useTexts();
  const { requests, answers, transfers, common, format } = t;
  const leave = useLeave();
  const child = usePhoneState((state) => selectChild(state, request.childId));
  const name = child?.firstName ?? '';
  const bankMoney = useBankMoney();
  const guardian = usePhoneState(selectGuardian);
  const kind = request.kind === 'task' ? 'task' : 'money';
  const { allowCategory, consequence, ...spendable } = useSwitchOn(
    kind === 'money' ? request.picture : null,
    child,
  );
  const command = useCommand();
  const form = useCheckedForm({
    initialValues: { cents: format.money(request.amountCents), reply: '' },
    schema: z.object({
      cents: useAmountRule({ mostCents: request.amountCents, tooMuch: common.problems.amount_above_request }),
      reply: optionalText(TEXT_LIMITS.reply),
    }),
    command,
    onSubmit: ({ cents, reply }) =>
      command.send(
        approveRequest(request, guardian?.id, { kind, amountCents: cents, reply, allowCategory }),
        {
          confirm: {
            title: transfers.question.to_child(format.money(cents), name),
            detail: consequence,
          },
          onDone() {
            showToast({
              title: transfers.completed.to_child,
              detail: transfers.summary.to_child(format.money(cents), name),
            });
            leave();
          },
        },
      ),
  });
  const typedCents = format.centsOf(form.values.cents);
  const sendable = typedCents > 0 && typedCents <= request.amountCents;
  const bankCents = guardian?.balanceCents ?? Infinity;
  const shortage = bankCents < request.amountCents ? transfers.bankIsShort(bankMoney(bankCents)) : undefined;
  const amount = form.field('cents');
  const [toSpend, saved] = moneyFacts(child, t);
  const label = sendable ? answers.approveAndSend(format.money(typedCents)) : requests.approve;

  return (
    <AnswerPage
      title={requests.approveTitle}
      request={request}
      button={{ icon: 'biometrics', label, ...form.button }}
    >
      <AmountPanel
        label={requests.amountToSend}
        hint={shortage ?? requests.mayLower(format.money(request.amountCents))}
        {...amount}
        error={amount.error ?? (typedCents > bankCents ? shortage : undefined)}
      />
      {child && <SpendableCheck child={child} amountCents={typedCents} {...spendable} />}
      <Facts
        facts={[
          toSpend,
          [answers.afterwards, child && sendable && format.money(child.availableCents + typedCents)],
          saved,
          [transfers.yourBalance, guardian && bankMoney(guardian.balanceCents)],
        ]}
      />
      <Field label={requests.optionalReply} limit={TEXT_LIMITS.reply} {...form.field('reply')} />
      <DiscardGuard when={form.unsaved && form.values.reply.trim() !== ''} />
      {command.sheet}
    </AnswerPage>
  );
}
