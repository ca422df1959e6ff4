import { CATEGORIES, LIMIT_PERIODS, type Child, type Limit, type LimitPeriod } from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { useAmountText } from '@/components/amount-input';
import { AmountPanel } from '@/components/amount-panel';
import { AppText } from '@/components/app-text';
import { DiscardGuard } from '@/components/discard-guard';
import { Panel } from '@/components/layout';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { Segments } from '@/components/segments';
import { useCommand, type CommandSender } from '@/features/commands/use-command';
import { OnlineButton } from '@/features/sync/components/online-button';
import { useLeave } from '@/hooks/go-back';
import { useAmountRule } from '@/hooks/use-amount-rule';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useTexts } from '@/i18n/use-texts';

import { limitedName, limitsOn } from '../describe-limit';
import { setLimit } from '../limit-commands';
import { useChildNow } from '../use-child-now';

import { LimitGauge } from './limit-gauge';

const USUAL_CENTS: Record<LimitPeriod, number[]> = {
  purchase: [1000, 2000, 5000, 10_000],
  day: [1000, 1500, 2000, 3000],
  week: [3000, 5000, 7500, 10_000],
  month: [5000, 10_000, 20_000, 30_000],
};

/** Sets, changes and removes the limits of the route's category, or without one those on all spending. */
export function LimitScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const asked = useLocalSearchParams<{ category?: string; period?: string }>();
  const category = CATEGORIES.find((each) => each === asked.category) ?? null;
  const limits = limitsOn(useChildNow(child), category);
  const [period, setPeriod] = useState(
    LIMIT_PERIODS.find((each) => each === asked.period) ?? limits[0]?.period ?? (category ? 'day' : 'week'),
  );
  const textOf = useAmountText();
  const limitFor = (wanted: LimitPeriod): Limit | undefined =>
    limits.find((limit) => limit.period === wanted);
  const centsFor = (wanted: LimitPeriod): number => limitFor(wanted)?.amountCents ?? 0;
  const [saving, removing] = [useCommand(), useCommand()];
  const leave = useLeave();

  const send = (sender: CommandSender, amountCents: number | null): Promise<boolean> =>
    sender.send(setLimit(child.id, { category, period, amountCents }), { confirm: true, onDone: leave });

  const form = useCheckedForm({
    initialValues: { amount: textOf(centsFor(period)) },
    schema: z.object({ amount: useAmountRule() }),
    command: saving,
    onSubmit: ({ amount }) => send(saving, amount),
  });
  const amount = form.field('amount');
  const wasTyped = t.format.centsOf(amount.value) !== centsFor(period);

  function choose(next: LimitPeriod): void {
    if (!wasTyped) amount.onChangeText(textOf(centsFor(next)));
    setPeriod(next);
  }

  return (
    <Page
      title={limitedName(category, t)}
      exit="back"
      footer={<OnlineButton label={t.limits.save} disabled={removing.busy} {...form.button} />}
    >
      <Segments labels={t.limits.periods} chosen={period} onChoose={choose} />
      <AmountPanel
        label={t.amounts.amount}
        heading={t.limits.named[period]}
        quickCents={USUAL_CENTS[period]}
        {...amount}
      />
      <AppText kind="small" ink="quiet">
        {t.limits.explains[period](child.firstName)}
      </AppText>
      {limits.length > 0 && (
        <Section title={t.limits.inForce}>
          <Panel gap="lg">
            {limits.map((limit) => (
              <LimitGauge key={limit.period} limit={limit} onPress={() => choose(limit.period)} />
            ))}
          </Panel>
        </Section>
      )}
      {limitFor(period) && (
        <OnlineButton
          look="danger"
          icon="trash"
          label={t.limits.remove(t.limits.named[period])}
          disabled={form.busy}
          {...removing.button}
          onPress={() => void send(removing, null)}
        />
      )}
      <DiscardGuard when={form.unsaved && wasTyped && !removing.busy} />
      {saving.sheet}
      {removing.sheet}
    </Page>
  );
}
