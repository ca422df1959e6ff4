import type { Child, StatementTotals } from '@pataca/domain';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { useState, type ReactNode } from 'react';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Awaiting } from '@/components/awaiting';
import { IconButton } from '@/components/icon-button';
import { IconTile } from '@/components/icon-tile';
import { Column, Panel, Row } from '@/components/layout';
import { Meter } from '@/components/meter';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Sayable } from '@/components/sayable';
import { Section } from '@/components/section';
import { Spotlight } from '@/components/spotlight';
import { CATEGORY_EMBLEMS, type Emblem } from '@/constants/icons';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';
import { selectIsGuardian } from '@/store/session.slice';

import { useMonthSpending } from '../use-month-spending';

/** A picture, a name, an amount and a bar as long as its share. */
function MoneyBar({
  emblem,
  name,
  cents,
  ofCents,
}: {
  emblem: Emblem;
  name: string;
  cents: number;
  ofCents: number;
}): ReactNode {
  const { format } = useTexts();
  return (
    <Sayable says={`${name}: ${format.money(cents)}`}>
      <Row>
        <IconTile {...emblem} />
        <Column grow gap="xs">
          <Row spread>
            <AppText kind="smallStrong">{name}</AppText>
            <Amount>{format.money(cents)}</Amount>
          </Row>
          <Meter label={name} share={cents / Math.max(1, ofCents)} ink={emblem.ink} height={14} />
        </Column>
      </Row>
    </Sayable>
  );
}

function InAndOut({ inCents, outCents }: StatementTotals): ReactNode {
  const {
    statement: { month },
    format,
  } = useTexts();
  const isGuardian = usePhoneState(selectIsGuardian);
  const ofCents = Math.max(inCents, outCents);
  const difference = format.money(Math.abs(inCents - outCents));
  return (
    <Panel gap="lg">
      <MoneyBar
        emblem={{ icon: 'moneyIn', ink: 'moneyIn' }}
        name={month.cameIn}
        cents={inCents}
        ofCents={ofCents}
      />
      <MoneyBar
        emblem={{ icon: 'moneyOut', ink: isGuardian ? 'moneyOut' : 'violet' }}
        name={month.wentOut}
        cents={outCents}
        ofCents={ofCents}
      />
      {inCents !== outCents && (
        <Notice
          icon={inCents > outCents ? 'child' : 'info'}
          text={inCents > outCents ? month.saved(difference) : month.usedSavings(difference)}
        />
      )}
    </Panel>
  );
}

export function MonthScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const isGuardian = usePhoneState(selectIsGuardian);
  const words = t.statement.month;
  const [monthsAgo, setMonthsAgo] = useState(0);
  const monthStart = subMonths(startOfMonth(useNow()), monthsAgo);
  const { data, problem, retry, slices, spentCents } = useMonthSpending(child.id, monthStart);
  const says = [
    data
      ? t.spoken.month(
          t.format.month(monthStart),
          t.format.money(data.inCents),
          t.format.money(data.outCents),
        )
      : problem
        ? t.common.problems[problem]
        : t.common.loading,
    ...slices.map(
      ({ category, cents }) => `${t.restrictions.categories[category].name}: ${t.format.money(cents)}`,
    ),
    t.spoken.monthActions,
  ];

  return (
    <Page says={says} title={isGuardian ? words.titleOf(child.firstName) : words.title} exit="back">
      <Row>
        <IconButton
          icon="previous"
          fill="card"
          label={words.previous}
          onPress={() => setMonthsAgo(monthsAgo + 1)}
        />
        <Column grow>
          <AppText kind="heading" centred>
            {t.format.monthOfYear(monthStart)}
          </AppText>
        </Column>
        <IconButton
          icon="next"
          fill="card"
          label={words.next}
          disabled={monthsAgo === 0}
          onPress={() => setMonthsAgo(monthsAgo - 1)}
        />
      </Row>
      {data ? <InAndOut {...data} /> : <Awaiting heights={[190, 190]} problem={problem} onRetry={retry} />}
      {data && slices.length === 0 && <Spotlight icon="chart" title={words.nothingSpent} />}
      {slices.length > 0 && (
        <Section title={words.byCategory}>
          <Panel gap="lg">
            {slices.map(({ category, cents }) => (
              <MoneyBar
                key={category}
                emblem={CATEGORY_EMBLEMS[category]}
                name={t.restrictions.categories[category].name}
                cents={cents}
                ofCents={spentCents}
              />
            ))}
          </Panel>
          {spentCents !== data?.outCents && (
            <AppText kind="detail" ink="quiet">
              {words.netOfRefunds}
            </AppText>
          )}
        </Section>
      )}
    </Page>
  );
}
