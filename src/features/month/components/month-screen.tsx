import type { Child, StatementTotals } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Awaiting } from '@/components/awaiting';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { useAppStatus } from '@/hooks/use-app-status';
import { useNow } from '@/hooks/use-now';
import { useTexts, type Texts } from '@/i18n/use-texts';

import { headlinesOf, movementsOf, slicesOf, tellFigure, type Figure } from '../figures';
import { monthAround, monthBefore } from '../months';
import { useMonthTotals } from '../use-month-totals';

import { CategoryBars } from './category-bars';
import { HeadlineTiles } from './headline-tiles';
import { MonthSum } from './month-sum';

function tellMonth(totals: StatementTotals, ongoing: boolean, t: Texts): string[] {
  const figures: Figure[] = [
    { name: 'opening', cents: totals.openingCents },
    ...movementsOf(totals),
    { name: ongoing ? 'now' : 'closing', cents: totals.closingCents },
    ...(totals.savedCents === 0 ? [] : headlinesOf(totals).slice(-1)),
  ];
  const mostly = slicesOf(totals)
    .slice(0, 1)
    .map(({ category, cents }) =>
      t.month.mostly(t.restrictions.categories[category].name, t.format.money(cents)),
    );
  return [...figures.map((figure) => tellFigure(figure, t)), ...mostly];
}

export function MonthScreen({ child }: { child: Child }): ReactNode {
  const t = useTexts();
  const words = t.month;
  const { forChild } = useAppStatus();
  const now = useNow();
  const [month, setMonth] = useState(monthAround(now));
  const { data: totals, problem, retry } = useMonthTotals(child.id, month);
  const ongoing = month.to > now;
  const isFirst = month.from <= new Date(child.createdAt ?? now);
  const says = [
    t.format.month(month.middle),
    ...(totals ? tellMonth(totals, ongoing, t) : [problem ? t.common.problems[problem] : t.common.loading]),
    !(isFirst && ongoing) && words.actions,
  ];

  const head = (
    <Row>
      <IconButton
        icon="previous"
        fill="card"
        label={words.previous}
        disabled={isFirst}
        onPress={() => setMonth(monthBefore(month))}
      />
      <Column grow>
        <AppText role="heading" kind="heading" centred>
          {t.format.monthOfYear(month.middle)}
        </AppText>
      </Column>
      <IconButton
        icon="next"
        fill="card"
        label={words.next}
        disabled={ongoing}
        onPress={() => setMonth(monthAround(month.to))}
      />
    </Row>
  );
  return (
    <Page says={says} title={forChild ? words.mine : words.titleOf(child.firstName)} exit="back" head={head}>
      {totals ? (
        <>
          {problem && (
            <Notice icon="clock" ink="waiting" text={words.outOfDate}>
              <Button look="tonal" icon="retry" label={t.common.retry} onPress={retry} />
            </Notice>
          )}
          <HeadlineTiles totals={totals} />
          <MonthSum totals={totals} child={child} ongoing={ongoing} />
          <CategoryBars childId={child.id} month={month} totals={totals} />
        </>
      ) : (
        <Awaiting heights={[230, 280]} problem={problem} onRetry={retry} />
      )}
    </Page>
  );
}
