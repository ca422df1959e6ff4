import { startOfMonth } from 'date-fns/startOfMonth';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/amount';
import { AppText } from '@/components/app-text';
import { Drawing } from '@/components/drawing';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { CATEGORY_EMBLEMS } from '@/constants/icons';
import { corners, gaps } from '@/constants/tokens';
import { useAppStatus } from '@/hooks/use-app-status';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';

import { useMonthSpending } from '../use-month-spending';

/** This month's spending in brief. It opens the month's page. */
export function MonthGlance({ childId, now }: { childId: string; now: Date }): ReactNode {
  const { statement, restrictions, common, pictures, format } = useTexts();
  const palette = usePalette();
  const { forChild } = useAppStatus();
  const { data, problem, slices, spentCents } = useMonthSpending(childId, startOfMonth(now));

  function remark(): string {
    const [largest] = slices;
    if (largest)
      return statement.month.mostly(
        restrictions.categories[largest.category].name,
        format.money(largest.cents),
      );
    if (data) return statement.month.nothingSpent;
    return problem ? statement.month.unavailable : common.loading;
  }

  return (
    <Touchable
      fill="card"
      says={pictures.names.month}
      onPress={() => router.navigate({ pathname: '/month', params: { childId } })}
      style={styles.card}
    >
      <Row spread>
        <Row gap="sm">
          {forChild && <Drawing name="month" size={36} />}
          <AppText kind="eyebrow" ink={forChild ? 'text' : 'quiet'}>
            {statement.month.spentIn(format.month(now))}
          </AppText>
        </Row>
        <Amount>{data ? format.money(spentCents) : '–'}</Amount>
      </Row>
      <View style={styles.bar}>
        {slices.length === 0 && <View style={[styles.slice, { backgroundColor: palette.track }]} />}
        {slices.map(({ category, cents }) => (
          <View
            key={category}
            style={[
              styles.slice,
              { flexGrow: cents, backgroundColor: palette[CATEGORY_EMBLEMS[category].ink] },
            ]}
          />
        ))}
      </View>
      <Row>
        <Column grow>
          <AppText kind="detail" ink="quiet">
            {remark()}
          </AppText>
        </Column>
        <Icon name="next" ink="quiet" size={20} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: gaps.sm, padding: gaps.lg, borderRadius: corners.card },
  bar: { flexDirection: 'row', gap: 2 },
  slice: { flexGrow: 1, minWidth: 10, height: 10, borderRadius: corners.round },
});
