import type { Goal } from '@pataca/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Button } from '@/components/button';
import { Cash } from '@/components/cash';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { AmountChooser } from '@/features/requests/components/amount-chooser';
import { useLeave } from '@/hooks/go-back';
import { useAmountRule } from '@/hooks/use-amount-rule';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { enqueueForGoal, selectSavableCents } from '../saving.service';

import type { GoalProps } from './goal-route';

function GoalAmountScreen({
  goal,
  kind,
  mostCents,
}: {
  goal: Goal;
  kind: 'save' | 'withdraw';
  mostCents: number;
}): ReactNode {
  const { piggy, requests, outbox, format } = useTexts();
  const dispatch = usePhoneDispatch();
  const leave = useLeave();
  const { title, tooMuch } = piggy.amount[kind];
  const bound = tooMuch(format.money(mostCents));
  const form = useCheckedForm({
    initialValues: { amount: '' },
    schema: z.object({ amount: useAmountRule({ mostCents, missing: requests.needsAmount, tooMuch: bound }) }),
    onSubmit: ({ amount }) => dispatch(enqueueForGoal(kind, goal, amount)).then(() => leave()),
  });
  const cents = format.centsOf(form.values.amount);
  const obstacle = cents > mostCents ? bound : cents === 0 && piggy.says.amount[kind];

  const footer = (
    <Button
      {...(kind === 'save'
        ? { look: 'coin', icon: 'piggy', label: title }
        : { icon: 'send', label: requests.send })}
      says={obstacle || (kind === 'save' ? piggy.says.saving(format.money(cents)) : outbox.says.asked)}
      {...form.button}
    />
  );
  return (
    <Page title={title} exit="close" says={[piggy.says.amount[kind], bound]} footer={footer}>
      <AmountChooser question={requests.howMuch} {...form.field('amount')} />
      <Notice icon={goal.picture ?? 'other'} title={goal.name} text={bound}>
        <Cash cents={mostCents} centred />
      </Notice>
    </Page>
  );
}

export function SaveAmountScreen({ goal }: GoalProps): ReactNode {
  const mostCents = usePhoneState((state) => selectSavableCents(state, goal));
  return <GoalAmountScreen goal={goal} kind="save" mostCents={mostCents} />;
}

export function WithdrawAmountScreen({ goal }: GoalProps): ReactNode {
  return <GoalAmountScreen goal={goal} kind="withdraw" mostCents={goal.savedCents} />;
}
