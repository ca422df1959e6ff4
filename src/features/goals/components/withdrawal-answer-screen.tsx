import { optionalText, roomInGoal, TEXT_LIMITS, type MoneyRequest } from '@pataca/domain';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { useAmountText } from '@/components/amount-input';
import { AmountPanel } from '@/components/amount-panel';
import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { Panel } from '@/components/layout';
import { ListSwitch } from '@/components/list-item';
import { showToast } from '@/components/toasts';
import { useCommand } from '@/features/commands/use-command';
import { approveRequest } from '@/features/requests/answer-commands';
import { AnswerPage } from '@/features/requests/components/answer-page';
import { SpendableCheck } from '@/features/requests/components/spendable-check';
import { useSwitchOn } from '@/features/requests/use-switch-on';
import { useLeave } from '@/hooks/go-back';
import { useAmountRule } from '@/hooks/use-amount-rule';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';
import { selectChild, selectGuardianId } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { thenCloseGoal } from '../goal-commands';

import { AfterTheMove } from './after-the-move';
import { WhereItWorks } from './where-it-works';

export function WithdrawalAnswerScreen({ request }: { request: MoneyRequest }): ReactNode {
  const t = useTexts();
  const { goals, requests, format } = t;
  const words = goals.withdrawal;
  const command = useCommand();
  const leave = useLeave();
  const child = usePhoneState((state) => selectChild(state, request.childId));
  const guardianId = usePhoneState(selectGuardianId);
  const name = child?.firstName ?? '';
  const goal = child?.goals.find(({ id }) => id === request.goalId);
  const held = format.money(goal?.savedCents ?? 0);
  const mostCents = Math.min(request.amountCents, goal?.savedCents ?? 0);
  const tooMuch =
    mostCents < request.amountCents ? goals.move.out.tooMuch(held) : t.common.problems.amount_above_request;
  const { allowCategory, consequence, ...spendable } = useSwitchOn(goal?.picture ?? request.picture, child);
  const [closesEmptied, setClosesEmptied] = useState(goal !== undefined && roomInGoal(goal) === 0);

  const form = useCheckedForm({
    initialValues: { amountCents: useAmountText()(mostCents), reply: '' },
    schema: z.object({
      amountCents: useAmountRule({ mostCents, tooMuch }),
      reply: optionalText(TEXT_LIMITS.reply),
    }),
    command,
    onSubmit(answer) {
      const approval = approveRequest(request, guardianId, { kind: 'withdraw', allowCategory, ...answer });
      const closes = closesEmptied && answer.amountCents === goal?.savedCents;
      const detail = [consequence, closes && words.alsoCloses].filter(Boolean).join(' ') || undefined;
      return command.send(closes ? thenCloseGoal(approval, goal) : approval, {
        confirm: { detail },
        onDone() {
          showToast({
            icon: 'piggy',
            title: words.done,
            detail: t.transfers.summary.to_child(format.money(answer.amountCents), name),
          });
          leave();
        },
      });
    },
  });
  const cents = format.centsOf(form.values.amountCents);
  const isValid = cents > 0 && cents <= mostCents;
  const label = isValid ? words.approve(format.money(cents)) : requests.approve;

  return (
    <AnswerPage
      title={requests.approveTitle}
      request={request}
      button={{ icon: 'biometrics', label, ...form.button }}
    >
      <AmountPanel
        label={words.amount}
        hint={goals.move.out.hint(name, held)}
        {...form.field('amountCents')}
      />
      {child && <SpendableCheck child={child} amountCents={cents} {...spendable} />}
      {child && !spendable.category && <WhereItWorks child={child} />}
      {isValid && cents === goal?.savedCents && (
        <Panel>
          <ListSwitch
            title={words.closeToo}
            detail={words.closeTooDetail}
            on={closesEmptied}
            onFlip={setClosesEmptied}
          />
        </Panel>
      )}
      {child && goal && isValid && <AfterTheMove goal={goal} child={child} savedCents={-cents} />}
      <Field label={requests.optionalReply} limit={TEXT_LIMITS.reply} {...form.field('reply')} />
      <DiscardGuard when={form.unsaved && form.values.reply.trim() !== ''} />
      {command.sheet}
    </AnswerPage>
  );
}
