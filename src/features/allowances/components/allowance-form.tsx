import {
  MAX_AMOUNT_CENTS,
  optionalText,
  saoPauloDate,
  scheduleDayOf,
  TEXT_LIMITS,
  type Allowance,
  type Child,
} from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import { useAmountText } from '@/components/amount-input';
import { AmountPanel } from '@/components/amount-panel';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { Row } from '@/components/layout';
import { ProblemNotice } from '@/components/notice';
import { Page } from '@/components/page';
import type { Command } from '@/features/commands/command';
import { useCommand } from '@/features/commands/use-command';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useOfflineReason } from '@/features/sync/use-offline-reason';
import { useLeave } from '@/hooks/go-back';
import { useAmountRule } from '@/hooks/use-amount-rule';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useSuggestedCents } from '@/hooks/use-suggested-cents';
import { useTexts } from '@/i18n/use-texts';

import {
  addAllowance,
  changeAllowance,
  endAllowance,
  pauseAllowance,
  skipAllowance,
  type AllowanceTerms,
} from '../allowance-commands';

import { AllowanceStanding } from './allowance-standing';
import { ComingDates } from './coming-dates';
import { NO_SAVING, SavedPart } from './saved-part';
import { SchedulePicker } from './schedule-picker';

type Choices = Omit<AllowanceTerms, 'amountCents' | 'note'>;

/** A new schedule falls on today's day, so that it repeats what was sent today. */
function usualDay(every: Choices['every'], stored?: Allowance): number {
  return stored?.every === every ? stored.day : scheduleDayOf(every, saoPauloDate(new Date()));
}

function choicesOf(stored?: Allowance): Choices {
  const every = stored?.every ?? 'week';
  const { goalId, savePercent } = stored ?? NO_SAVING;
  return { every, day: usualDay(every, stored), goalId, savePercent };
}

interface Props {
  child: Child;
  id: string;
  /** Missing for a new allowance. */
  stored?: Allowance;
}

export function AllowanceForm({ child, id, stored }: Props): ReactNode {
  const t = useTexts();
  const asked = useLocalSearchParams<{ note?: string }>();
  const textOf = useAmountText();
  const suggestedCents = useSuggestedCents();
  const [firstChoices] = useState(() => choicesOf(stored));
  const [chosen, setChosen] = useState(firstChoices);
  // The goal may be closed while the form is open.
  const choices = child.goals.some((goal) => goal.id === chosen.goalId)
    ? chosen
    : { ...chosen, ...NO_SAVING };
  const [saving, acting] = [useCommand(), useCommand()];
  const offline = useOfflineReason() !== undefined;
  const leave = useLeave();

  const act = (command: Command, onDone?: () => void): void =>
    void acting.send(command, { confirm: true, onDone });
  function choose(changes: Partial<Choices>): void {
    saving.clearProblem();
    setChosen({ ...choices, ...changes });
  }

  const form = useCheckedForm({
    initialValues: {
      amount: textOf(stored?.amountCents ?? suggestedCents),
      note: stored?.note ?? asked.note ?? '',
    },
    schema: z.object({ amount: useAmountRule(), note: optionalText(TEXT_LIMITS.note) }),
    changedElsewhere: !shallowEqual(chosen, firstChoices),
    command: saving,
    onSubmit({ amount: amountCents, note }) {
      const save = stored ? changeAllowance : addAllowance;
      const terms = { ...choices, amountCents, note };
      return saving.send(save({ id, childId: child.id }, terms), { confirm: true, onDone: leave });
    },
  });
  const typedCents = t.format.centsOf(form.values.amount);
  const amountCents = typedCents > MAX_AMOUNT_CENTS ? 0 : typedCents;
  const cannotAct = offline || acting.busy || form.busy;

  return (
    <Page
      title={t.allowances.of(child.firstName)}
      exit="back"
      footer={
        <>
          <ProblemNotice problem={acting.problem} />
          <OnlineButton
            icon="biometrics"
            label={stored ? t.common.save : t.allowances.confirm}
            disabled={acting.busy}
            {...form.button}
          />
        </>
      }
    >
      {stored && <AllowanceStanding allowance={stored} busy={acting.busy} act={act} />}
      <AmountPanel label={t.amounts.amount} {...form.field('amount')} />
      <SchedulePicker
        {...choices}
        onEvery={(every) => every !== choices.every && choose({ every, day: usualDay(every, stored) })}
        onDay={(day) => choose({ day })}
      />
      <SavedPart {...choices} goals={child.goals} amountCents={amountCents} onChange={choose} />
      <Field icon="note" label={t.allowances.note} limit={TEXT_LIMITS.note} {...form.field('note')} />
      {!stored?.paused && (
        <ComingDates
          schedule={choices}
          amountCents={amountCents}
          stored={stored}
          onSkip={stored && !cannotAct ? (date): void => act(skipAllowance(stored, date)) : undefined}
        />
      )}
      <AppText kind="small" ink="quiet">
        {t.allowances.howItIsPaid}
      </AppText>
      {stored && (
        <Row gap="sm">
          {!stored.paused && (
            <Button
              grow
              look="tonal"
              icon="pause"
              label={t.allowances.pause}
              disabled={cannotAct}
              onPress={() => act(pauseAllowance(stored, true), form.unsaved ? undefined : leave)}
            />
          )}
          <Button
            grow
            look="danger"
            icon="stop"
            label={t.allowances.end}
            disabled={cannotAct}
            onPress={() => act(endAllowance(stored), leave)}
          />
        </Row>
      )}
      <DiscardGuard when={form.unsaved && !acting.busy} />
      {saving.sheet}
      {acting.sheet}
    </Page>
  );
}
