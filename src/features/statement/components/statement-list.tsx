import type { StatementFilter } from '@pataca/domain';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';

import { Awaiting } from '@/components/awaiting';
import { Button } from '@/components/button';
import { Spotlight } from '@/components/spotlight';
import { MonthGlance } from '@/features/month/components/month-glance';
import { AwaitingSync } from '@/features/sync/components/awaiting-sync';
import { useNow } from '@/hooks/use-now';
import { useOnReconnect } from '@/hooks/use-on-reconnect';
import { useTask } from '@/hooks/use-task';
import { useTexts } from '@/i18n/use-texts';
import { selectEntries } from '@/store/family.selectors';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { ROWS_PER_SCREEN } from '../day-lines';
import { loadOlderEntries, selectStatement, selectCompleteFrom } from '../statement.service';
import type { ReadingPlace } from '../use-reading-place';

import { EntryList } from './entry-list';

export const FILTER_PICTURES = { all: 'statement', in: 'moneyIn', out: 'moneyOut' } as const;

interface Props {
  childId: string;
  filter: StatementFilter;
  onFilter: (filter: StatementFilter) => void;
  readingPlace: ReadingPlace;
}

export function StatementList({ childId, filter, onFilter, readingPlace }: Props): ReactNode {
  const t = useTexts();
  const dispatch = usePhoneDispatch();
  const now = useNow();
  const paging = useTask();

  const entries = usePhoneState((state) => selectStatement(state, childId, filter));
  const completeFrom = usePhoneState((state) => selectCompleteFrom(state, childId, filter));
  const newestSequence = usePhoneState((state) => selectEntries(state, childId)[0]?.sequence ?? 0);

  const shownUpTo = useRef(Infinity);
  useEffect(() => {
    if (completeFrom !== undefined) shownUpTo.current = newestSequence;
  }, [newestSequence, completeFrom]);

  const loadOlder = (): void => paging.run(() => dispatch(loadOlderEntries(childId, filter)));
  useOnReconnect(() => paging.problem && loadOlder());
  const fillScreen = useEffectEvent(loadOlder);
  const needsFilling =
    Boolean(completeFrom) && entries.length < ROWS_PER_SCREEN && !paging.busy && !paging.problem;
  useEffect(() => {
    if (needsFilling) fillScreen();
  }, [needsFilling]);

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
    <EntryList
      testID="statement"
      entries={entries}
      head={<MonthGlance childId={childId} now={now} />}
      end={renderEnd()}
      shownUpTo={shownUpTo}
      readingPlace={readingPlace}
      onEndReached={loadOlder}
    />
  );
}
