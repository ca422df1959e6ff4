import { goalInput, PICTURES, TEXT_LIMITS, type Child, type Goal, type Picture } from '@pataca/domain';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { useAmountText } from '@/components/amount-input';
import { AmountPanel } from '@/components/amount-panel';
import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { Page } from '@/components/page';
import { usePhone } from '@/device/use-phone';
import { nicknameOf } from '@/features/children/nickname-of';
import { changedFields } from '@/features/commands/changed-fields';
import { useCommand } from '@/features/commands/use-command';
import { PictureChoices } from '@/features/explanations/components/picture-choices';
import { SAVED_UP_FOR } from '@/features/explanations/offered-pictures';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useLeave } from '@/hooks/go-back';
import { useAmountRule } from '@/hooks/use-amount-rule';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { translated } from '@/i18n/describe-issue';
import { useTexts } from '@/i18n/use-texts';
import { selectGuardianId } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { editGoal, openGoal } from '../goal-commands';

import { BonusChoices } from './bonus-choices';

const USUAL_TARGETS = [5000, 10_000, 20_000, 50_000];

/** Edits `goal`, or without one opens a new goal. */
export function GoalFormScreen({ child, goal }: { child: Child; goal?: Goal }): ReactNode {
  const t = useTexts();
  const words = t.goals.form;
  const command = useCommand();
  const leave = useLeave();
  const [newId] = useState(usePhone().crypto.newId);
  const [shown] = useState(goal);
  const ownId = usePhoneState(selectGuardianId);
  const payerId = goal?.bonusGuardianId ?? ownId;
  const otherPayer = payerId === ownId ? null : nicknameOf(child, t, payerId);
  const savedCents = goal?.savedCents ?? 0;
  const target = useAmountRule(
    otherPayer ? { mostCents: goal?.targetCents, tooMuch: words.onlyPayer(otherPayer) } : {},
  );

  const form = useCheckedForm({
    initialValues: {
      name: shown?.name ?? '',
      targetCents: useAmountText()(shown?.targetCents ?? 0),
      picture: shown?.picture ?? '',
      bonusPercent: String(shown?.bonusPercent ?? 0),
    },
    schema: z.object({
      name: goalInput.shape.name,
      targetCents: target.refine(
        (cents) => cents >= savedCents,
        translated(words.belowSaved(t.format.money(savedCents))),
      ),
      picture: z.enum(PICTURES).nullable().catch(null),
      bonusPercent: z.string().transform(Number),
    }),
    command,
    onSubmit(terms) {
      const order = shown
        ? editGoal(shown, changedFields(shown, terms))
        : openGoal({ id: newId, childId: child.id, ...terms });
      const detail = terms.bonusPercent > 0 ? `${t.goals.bonus.title}: ${terms.bonusPercent}%` : undefined;
      return command.send(order, { confirm: { detail }, onDone: leave });
    },
  });
  const name = form.field('name');
  const picture = PICTURES.find((each) => each === form.values.picture) ?? null;

  function choosePicture(chosen: Picture): void {
    const nameIsOwn = name.value.trim() !== '' && name.value !== (picture && t.pictures.names[picture]);
    if (!nameIsOwn) name.onChangeText(chosen === 'other' ? '' : t.pictures.names[chosen]);
    form.field('picture').onChangeText(chosen);
  }

  return (
    <Page
      title={goal ? t.goals.edit : t.goals.addFor(child.firstName)}
      exit="close"
      footer={<OnlineButton icon="biometrics" label={goal ? t.common.save : words.open} {...form.button} />}
    >
      <AmountPanel
        label={words.target}
        quickCents={goal ? undefined : USUAL_TARGETS}
        {...form.field('targetCents')}
      />
      <PictureChoices label={words.picture} likely={SAVED_UP_FOR} chosen={picture} onChoose={choosePicture} />
      <Field label={words.name} limit={TEXT_LIMITS.goalName} {...name} />
      <BonusChoices
        chosen={Number(form.values.bonusPercent)}
        current={goal?.bonusPercent ?? 0}
        otherPayer={otherPayer}
        onChoose={(percent) => form.field('bonusPercent').onChangeText(String(percent))}
      />
      <DiscardGuard when={form.unsaved} />
      {command.sheet}
    </Page>
  );
}
