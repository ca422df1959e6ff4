import { roomInGoal } from '@pataca/domain';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { AmountPanel } from '@/components/amount-panel';
import { Page } from '@/components/page';
import { usePhone } from '@/device/use-phone';
import { useCommand } from '@/features/commands/use-command';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useLeave } from '@/hooks/go-back';
import { useAmountRule } from '@/hooks/use-amount-rule';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';

import { moveSavings } from '../goal-commands';

import { AfterTheMove } from './after-the-move';
import type { GoalProps } from './goal-route';

const USUAL_CENTS = [1000, 2000, 5000];

function MoveScreen({ direction, ...latest }: GoalProps & { direction: 'in' | 'out' }): ReactNode {
  const t = useTexts();
  const { title, hint, tooMuch } = t.goals.move[direction];
  const command = useCommand();
  const leave = useLeave();
  const [id] = useState(usePhone().crypto.newId);
  // The state may show the move before its reply comes, and it must not then be counted twice.
  const [whenSent, setWhenSent] = useState(latest);
  const { goal, child } = command.busy || command.problem === 'unconfirmed' ? whenSent : latest;
  const sign = direction === 'in' ? 1 : -1;
  const sourceCents = direction === 'in' ? Math.max(0, child.availableCents) : goal.savedCents;
  const mostCents = direction === 'in' ? Math.min(sourceCents, roomInGoal(goal)) : sourceCents;
  const bound = mostCents < sourceCents ? t.goals.move.pastTarget : tooMuch;

  const form = useCheckedForm({
    initialValues: { amount: '' },
    schema: z.object({ amount: useAmountRule({ mostCents, tooMuch: bound(t.format.money(mostCents)) }) }),
    command,
    onSubmit({ amount }) {
      setWhenSent({ goal, child });
      return command.send(moveSavings(goal, { id, amountCents: sign * amount }), {
        confirm: true,
        onDone: leave,
      });
    },
  });
  const cents = t.format.centsOf(form.values.amount);

  return (
    <Page
      title={goal.name}
      exit="close"
      footer={<OnlineButton icon="biometrics" label={title} {...form.button} />}
    >
      <AmountPanel
        label={title}
        hint={hint(child.firstName, t.format.money(sourceCents))}
        quickCents={
          mostCents > 0 ? [...USUAL_CENTS.filter((usual) => usual < mostCents), mostCents] : undefined
        }
        {...form.field('amount')}
      />
      {cents <= mostCents && <AfterTheMove goal={goal} child={child} savedCents={sign * cents} />}
      {command.sheet}
    </Page>
  );
}

export const PutInScreen = (props: GoalProps): ReactNode => <MoveScreen direction="in" {...props} />;
export const TakeOutScreen = (props: GoalProps): ReactNode => <MoveScreen direction="out" {...props} />;
