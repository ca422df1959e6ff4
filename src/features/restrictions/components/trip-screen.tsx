import { daysAfter, saoPauloDate, type Child } from '@pataca/domain';
import type { ReactNode } from 'react';
import { useStore } from 'react-redux';
import { z } from 'zod';

import { DiscardGuard } from '@/components/discard-guard';
import { Field } from '@/components/field';
import { Notice } from '@/components/notice';
import { Options } from '@/components/options';
import { Page } from '@/components/page';
import { ABROAD_EMBLEM } from '@/constants/icons';
import { useCommand } from '@/features/commands/use-command';
import { useChildNow } from '@/features/limits/use-child-now';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useLeave } from '@/hooks/go-back';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useNow } from '@/hooks/use-now';
import { translated } from '@/i18n/describe-issue';
import { dateField, maskDate } from '@/i18n/typed-date';
import { useTexts } from '@/i18n/use-texts';
import type { PhoneState } from '@/store/root-reducer';

import { planTrip } from '../restriction-commands';

const USUAL_DAYS = [3, 7, 15, 30];

export function TripScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const words = t.restrictions.trip;
  const today = saoPauloDate(useNow());
  const store = useStore<PhoneState>();
  const command = useCommand();
  const leave = useLeave();
  const { abroadUntil } = useChildNow(child);
  const notOver = z.string().refine((day) => day >= today, translated(words.over));
  const form = useCheckedForm({
    initialValues: { lastDay: maskDate(abroadUntil ?? '') },
    schema: z.object({ lastDay: dateField(t).pipe(notOver) }),
    command,
    onSubmit: ({ lastDay }) =>
      command.send(planTrip(store.getState(), child.id, lastDay), { confirm: true, onDone: leave }),
  });
  const field = form.field('lastDay');
  const lastDay = dateField(t).pipe(notOver).safeParse(field.value).data;

  return (
    <Page title={words.title} exit="back" footer={<OnlineButton label={words.save} {...form.button} />}>
      <Field
        label={words.lastDay}
        placeholder={t.children.datePattern}
        inputMode="numeric"
        hint={lastDay && words.endsOn(t.format.date(lastDay))}
        {...field}
        onChangeText={(typed) => field.onChangeText(maskDate(typed))}
      />
      <Options
        stretched
        name={words.lengths}
        options={USUAL_DAYS.map((days) => ({
          value: maskDate(daysAfter(today, days)),
          label: words.days(days),
        }))}
        chosen={field.value}
        onChoose={field.onChangeText}
      />
      <Notice {...ABROAD_EMBLEM} text={words.explains(child.firstName)} />
      <DiscardGuard when={form.unsaved} />
      {command.sheet}
    </Page>
  );
}
