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

import { slicesOf } from '../figures';
import { monthAround } from '../months';
import { useMonthTotals } from '../use-month-totals';

/** This month's spending in brief. It opens the month's page. */
export function MonthGlance({ childId, now }: { childId: string; now: Date }): ReactNode {
  const { month: words, restrictions, common, pictures, format } = useTexts();
  const palette = usePalette();
  const { forChild } = useAppStatus();
  const month = monthAround(now);
  const { data, problem } = useMonthTotals(childId, month);
  const slices = data ? slicesOf(data) : [];

  function remark(): string {
    const [largest] = slices;
    if (largest)
      return words.mostly(restrictions.categories[largest.category].name, format.money(largest.cents));
    if (data) return words.nothingSpent;
    return problem ? words.unavailable : common.loading;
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
            {words.spentIn(format.month(month.middle))}
          </AppText>
        </Row>
        <Amount>{data ? format.money(data.spentCents) : '–'}</Amount>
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
          {data && data.refundedCents > 0 && (
            <AppText kind="detail" ink="quiet">
              {`${words.figures.refunded}: ${format.money(data.refundedCents)}`}
            </AppText>
          )}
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
