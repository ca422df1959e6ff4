import { LAST_DAY, type Frequency, type Schedule } from '@pataca/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/app-text';
import { Choice } from '@/components/choice';
import { Panel } from '@/components/layout';
import { Segments } from '@/components/segments';
import { gaps } from '@/constants/tokens';
import { useTexts } from '@/i18n/use-texts';

const NARROWEST_DAY = 48;
const SHORTEST_MONTH = 28;
const DAYS: Record<Frequency, number[]> = {
  // Brazil's calendars begin on Sunday.
  week: [7, 1, 2, 3, 4, 5, 6],
  month: Array.from({ length: LAST_DAY.month }, (_day, index) => index + 1),
};
const COLUMNS_WHEN_NARROW: Record<Frequency, number> = { week: 4, month: 5 };

interface Props extends Schedule {
  onEvery: (every: Frequency) => void;
  onDay: (day: number) => void;
}

export function SchedulePicker({ every, day, onEvery, onDay }: Props): ReactNode {
  const { allowances } = useTexts();
  const spare = useWindowDimensions().width - 2 * gaps.lg - LAST_DAY.week * NARROWEST_DAY;
  const weekFits = spare >= 0;
  // A week on one line matters more than a margin around it.
  const padding = weekFits && spare <= 2 * gaps.xs ? 0 : gaps.xs;
  const width = `${99.99 / (weekFits ? LAST_DAY.week : COLUMNS_WHEN_NARROW[every])}%` as const;
  return (
    <>
      <Segments labels={allowances.every} chosen={every} onChoose={onEvery} />
      <Panel role="radiogroup" aria-label={allowances.day} gap="none" style={[styles.days, { padding }]}>
        {DAYS[every].map((each) => (
          <Choice
            key={each}
            label={allowances.schedule[every](each)}
            chosen={each === day}
            onPress={() => onDay(each)}
            style={[styles.day, { width }]}
          >
            <AppText kind="smallStrong" ink={each === day ? 'accent' : 'text'} maxFontSizeMultiplier={1.3}>
              {every === 'week' ? allowances.shortWeekdays[each - 1] : each}
            </AppText>
          </Choice>
        ))}
      </Panel>
      {day > SHORTEST_MONTH && (
        <AppText kind="small" ink="quiet">
          {allowances.shortMonths(day)}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap' },
  day: { paddingHorizontal: 0 },
});
