import type { StatementFilter } from '@pataca/domain';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Awaiting } from '@/components/awaiting';
import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { Segments } from '@/components/segments';
import { Spotlight } from '@/components/spotlight';
import { gaps } from '@/constants/tokens';
import { MonthGlance } from '@/features/month/components/month-glance';
import { AwaitingSync } from '@/features/sync/components/awaiting-sync';
import { useRefresher } from '@/features/sync/use-refresher';
import { useNow } from '@/hooks/use-now';
import { useOnReconnect } from '@/hooks/use-on-reconnect';
import { usePalette } from '@/hooks/use-palette';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { selectEntries } from '@/store/family.selectors';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { HEAD_LINE, withDayHeadings, type StatementLine } from '../day-lines';
import { loadOlderEntries, selectStatement, selectCompleteFrom } from '../statement.service';
import type { ReadingPlace } from '../use-reading-place';

import { ArrivingRow } from './arriving-row';

const ROWS_PER_SCREEN = 15;
const FILTER_PICTURES = { all: 'statement', in: 'moneyIn', out: 'moneyOut' } as const;

interface Props {
  childId: string;
  filter: StatementFilter;
  onFilter: (filter: StatementFilter) => void;
  readingPlace: ReadingPlace;
}

export function StatementList({ childId, filter, onFilter, readingPlace }: Props): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const backgroundColor = usePalette().background;
  const refresher = useRefresher();
  const now = useNow();
  const paging = useTask();

  const entries = usePhoneState((state) => selectStatement(state, childId, filter));
  const completeFrom = usePhoneState((state) => selectCompleteFrom(state, childId, filter));
  const newestSequence = usePhoneState((state) => selectEntries(state, childId)[0]?.sequence ?? 0);
  const lines: StatementLine[] = [HEAD_LINE, ...withDayHeadings(entries)];

  const shownUpTo = useRef(Infinity);
  useEffect(() => {
    if (completeFrom !== undefined) shownUpTo.current = newestSequence;
  }, [newestSequence, completeFrom]);

  const loadOlder = (): void => paging.run(() => dispatch(loadOlderEntries(childId, filter)));
  useOnReconnect(() => paging.problem && loadOlder());
  // A list too short to scroll never reports its end.
  const fillScreen = useEffectEvent(loadOlder);
  const needsFilling =
    Boolean(completeFrom) && entries.length < ROWS_PER_SCREEN && !paging.busy && !paging.problem;
  useEffect(() => {
    if (needsFilling) fillScreen();
  }, [needsFilling]);

  function renderLine(line: StatementLine): ReactNode {
    if ('sequence' in line) return <ArrivingRow entry={line} shownUpTo={shownUpTo} />;
    if ('day' in line)
      return (
        <AppText role="heading" kind="eyebrow" ink="quiet" style={styles.day}>
          {t.format.day(line.day, now)}
        </AppText>
      );
    return (
      <Column gap="md">
        <MonthGlance childId={childId} now={now} />
        <Segments
          labels={t.statement.filters}
          pictures={FILTER_PICTURES}
          chosen={filter}
          onChoose={onFilter}
        />
      </Column>
    );
  }

  function renderEnd(): ReactNode {
    if (completeFrom === undefined) return <AwaitingSync />;
    if (completeFrom > 0) return <Awaiting heights={[68]} problem={paging.problem} onRetry={loadOlder} />;
    if (newestSequence === 0)
      return <Spotlight icon="statement" title={t.statement.empty.all} detail={t.statement.emptyDetail} />;
    return (
      entries.length === 0 && (
        <Spotlight icon={FILTER_PICTURES[filter]} title={t.statement.empty[filter]}>
          <Button look="tonal" label={t.statement.showAll} onPress={() => onFilter('all')} />
        </Spotlight>
      )
    );
  }

  return (
    <FlashList
      testID="statement"
      data={lines}
      renderItem={({ item }) => <View style={[styles.line, { backgroundColor }]}>{renderLine(item)}</View>}
      keyExtractor={({ id }) => id}
      getItemType={(line) => (line === HEAD_LINE ? 'head' : 'day' in line ? 'day' : 'entry')}
      stickyHeaderIndices={lines.flatMap((line, index) => ('day' in line ? index : []))}
      {...readingPlace}
      onEndReached={loadOlder}
      onEndReachedThreshold={2}
      refreshControl={refresher}
      ListFooterComponent={<View style={styles.line}>{renderEnd()}</View>}
    />
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: gaps.lg, paddingBottom: gaps.sm },
  day: { paddingTop: gaps.sm, paddingLeft: gaps.xs },
});
