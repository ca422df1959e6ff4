import type { Child, StatementTotals } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { IconTile } from '@/components/icon-tile';
import { Column, Panel, Row } from '@/components/layout';
import { Sayable } from '@/components/sayable';
import { Section } from '@/components/section';
import { useAppStatus } from '@/hooks/use-app-status';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';

import { FIGURE_EMBLEMS, movementsOf, tellFigure, type Figure } from '../figures';

function Line({ name, cents, moved }: Figure & { moved?: boolean }): ReactNode {
  const t = useTexts();
  const { forChild } = useAppStatus();
  const amount = t.format[moved ? 'signedMoney' : 'money'](cents);
  return (
    <Sayable says={forChild ? tellFigure({ name, cents }, t) : `${t.month.figures[name]}: ${amount}`}>
      <Row testID="month-line">
        <IconTile {...FIGURE_EMBLEMS[name]} />
        <Column grow>
          <Row spread>
            <AppText kind={moved ? 'body' : 'strong'} style={styles.name}>
              {t.month.figures[name]}
            </AppText>
            <Amount ink={moved ? (cents > 0 ? 'moneyIn' : 'moneyOut') : 'text'}>{amount}</Amount>
          </Row>
        </Column>
      </Row>
    </Sayable>
  );
}

interface Props {
  totals: StatementTotals;
  child: Child;
  /** The month is not over. */
  ongoing: boolean;
}

/** From the opening balance to the closing one, set out as a sum is at school. */
export function MonthSum({ totals, child, ongoing }: Props): ReactNode {
  const { month: words, format } = useTexts();
  const backgroundColor = usePalette().track;
  const hasSavings = child.savedCents > 0 || totals.savedCents !== 0;
  // The totals and the child arrive apart, and the parts must make up the figure above them.
  const canSplit = ongoing && totals.closingCents === child.balanceCents;
  return (
    <Section title={words.sum}>
      <Panel gap="sm">
        <Line name="opening" cents={totals.openingCents} />
        {movementsOf(totals).map((figure) => (
          <Line key={figure.name} moved {...figure} />
        ))}
        <View style={[styles.rule, { backgroundColor }]} />
        <Line name={ongoing ? 'now' : 'closing'} cents={totals.closingCents} />
        {hasSavings && (
          <AppText kind="detail" ink="quiet">
            {canSplit
              ? words.split(format.money(child.availableCents), format.money(child.savedCents))
              : words.countsSavings}
          </AppText>
        )}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, flexBasis: 96 }, rule: { height: 2 } });
