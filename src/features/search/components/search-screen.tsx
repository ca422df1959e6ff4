import { CATEGORIES, LONGEST_SEARCH, periodAround, type Child } from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Awaiting } from '@/components/awaiting';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Spotlight } from '@/components/spotlight';
import { EntryList } from '@/features/statement/components/entry-list';
import { useReadingPlace } from '@/features/statement/use-reading-place';
import { useSpokenEntries } from '@/features/statement/use-spoken-entries';
import { AwaitingSync } from '@/features/sync/components/awaiting-sync';
import { useAppStatus } from '@/hooks/use-app-status';
import { useTexts } from '@/i18n/use-texts';

import { useSearch } from '../use-search';

import { SearchFilters, type Filters } from './search-filters';

/** With `category` and `month` in its address, it opens on the purchases behind that bar of the month's chart. */
export function SearchScreen({ child }: { child: Child }): ReactNode {
  const { search: words, common, format } = useTexts();
  const { forChild, earlyReader } = useAppStatus();
  const linked = useLocalSearchParams<{ category?: string; month?: string }>();
  const bar = CATEGORIES.find((category) => category === linked.category);
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>(
    bar
      ? {
          filter: 'out',
          category: bar,
          month: periodAround('month', new Date(Number(linked.month))).from.getTime(),
        }
      : { filter: 'all' },
  );
  const { filter, category, month } = filters;
  const q = typed.trim();
  const { subject, entries, isWhole, reachedBack, problem, retry, loadOlder } = useSearch(child.id, {
    q,
    filter,
    category,
    ...(month && periodAround('month', new Date(month))),
  });
  const readingPlace = useReadingPlace(subject);
  const trouble = problem && common.problems[problem];
  const says = useSpokenEntries(child, entries, isWhole ? words.nothing : (trouble ?? common.loading));

  function renderEnd(): ReactNode {
    if (isWhole)
      return (
        entries.length === 0 && (
          <Spotlight icon="search" title={words.nothing} detail={q ? words.nothingDetail : undefined}>
            {Boolean(category || month || filter !== 'all') && (
              <Button look="tonal" label={words.clearFilters} onPress={() => setFilters({ filter: 'all' })} />
            )}
          </Spotlight>
        )
      );
    if (!reachedBack) return <AwaitingSync />;
    if (!trouble) return <Awaiting heights={[68]} onRetry={retry} />;
    return (
      <Notice icon="offline" ink="waiting" text={words.onlySince(format.date(reachedBack))} detail={trouble}>
        <Button look="tonal" icon="retry" label={common.retry} onPress={retry} />
      </Notice>
    );
  }

  const head = (
    <>
      {!earlyReader && (
        <Field
          icon="search"
          label={words.field}
          value={typed}
          onChangeText={setTyped}
          maxLength={LONGEST_SEARCH}
          autoFocus={!bar && !typed}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          action={
            typed !== '' && <IconButton icon="close" label={words.clear} onPress={() => setTyped('')} />
          }
        />
      )}
      <SearchFilters child={child} filters={filters} onChange={setFilters} />
    </>
  );
  return (
    <Page
      title={forChild ? words.title : words.titleOf(child.firstName)}
      exit="back"
      says={says}
      head={head}
      holdsList
    >
      <EntryList
        testID="matches"
        entries={entries}
        end={renderEnd()}
        readingPlace={readingPlace}
        onEndReached={loadOlder}
      />
    </Page>
  );
}
