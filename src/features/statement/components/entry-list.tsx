import type { Entry } from '@pataca/domain';
import { FlashList } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import type { ReactNode, RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { gaps } from '@/constants/tokens';
import { useRefresher } from '@/features/sync/use-refresher';
import { useNow } from '@/hooks/use-now';
import { usePalette } from '@/hooks/use-palette';
import { useTexts } from '@/i18n/use-texts';

import { HEAD_LINE, withDayHeadings, type StatementLine } from '../day-lines';
import type { ReadingPlace } from '../use-reading-place';

import { ArrivingRow } from './arriving-row';
import { EntryRow } from './entry-row';

interface Props {
  testID: string;
  entries: Entry[];
  head?: ReactNode;
  end: ReactNode;
  /** Entries after this sequence slide in. */
  shownUpTo?: RefObject<number>;
  readingPlace: ReadingPlace;
  onEndReached: () => void;
}

/** Any number of entries, under their days. */
export function EntryList({ entries, head, end, shownUpTo, readingPlace, ...list }: Props): ReactNode {
  const t = useTexts();
  const backgroundColor = usePalette().background;
  const refresher = useRefresher();
  const now = useNow();
  // A browser gives a covered screen's rows no height, so the list would mount them all and keep paging.
  if (!useIsFocused() && Platform.OS === 'web') return null;
  const lines: StatementLine[] = [HEAD_LINE, ...withDayHeadings(entries)];

  function renderLine(line: StatementLine): ReactNode {
    if ('sequence' in line)
      return shownUpTo ? <ArrivingRow entry={line} shownUpTo={shownUpTo} /> : <EntryRow entry={line} />;
    if (!('day' in line)) return head;
    return (
      <AppText role="heading" kind="eyebrow" ink="quiet" style={styles.day}>
        {t.format.day(line.day, now)}
      </AppText>
    );
  }

  return (
    <FlashList
      {...list}
      data={lines}
      renderItem={({ item }) => <View style={[styles.line, { backgroundColor }]}>{renderLine(item)}</View>}
      keyExtractor={({ id }) => id}
      getItemType={(line) => (line === HEAD_LINE ? 'head' : 'day' in line ? 'day' : 'entry')}
      stickyHeaderIndices={lines.flatMap((line, index) => ('day' in line ? index : []))}
      {...readingPlace}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      refreshControl={refresher}
      ListFooterComponent={<View style={styles.line}>{end}</View>}
    />
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: gaps.lg, paddingBottom: gaps.sm },
  day: { paddingTop: gaps.sm, paddingLeft: gaps.xs },
});
