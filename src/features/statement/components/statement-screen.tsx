import type { Child, StatementFilter } from '@pataca/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Page } from '@/components/page';
import { Segments } from '@/components/segments';
import { ChildSwitcher } from '@/features/children/components/child-switcher';
import { NoChildren } from '@/features/children/components/no-children';
import { useTexts } from '@/i18n/use-texts';
import { selectChild, selectChildren, selectUsualChild } from '@/store/family.selectors';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectIsGuardian, selectSession, sessionChanged } from '@/store/session.slice';

import { selectCompleteFrom, selectStatement } from '../statement.service';
import { useReadingPlace } from '../use-reading-place';
import { useSpokenEntries } from '../use-spoken-entries';

import { BalanceBar } from './balance-bar';
import { FILTER_PICTURES, StatementList } from './statement-list';

/** The Statement tab of both roles, or with `child` that child's statement pushed over its page. */
export function StatementScreen({ child }: { child?: Child }): ReactNode {
  const t = useTexts();
  const children = usePhoneState(selectChildren);
  const isGuardian = usePhoneState(selectIsGuardian);
  const dispatch = usePhoneDispatch();
  const [filter, setFilter] = useState<StatementFilter>('all');
  const { chosenChildId } = usePhoneState(selectSession);
  const chosenId = child?.id ?? chosenChildId;
  const choose = (childId: string): unknown =>
    child ? router.setParams({ childId }) : dispatch(sessionChanged({ chosenChildId: childId }));
  const chosen =
    usePhoneState((state) => selectChild(state, chosenId) ?? selectUsualChild(state)) ?? children[0];
  const shownId = chosen?.id ?? '';
  const readingPlace = useReadingPlace(`${shownId} ${filter}`);
  const entries = usePhoneState((state) => selectStatement(state, shownId, filter));
  const isWhole = usePhoneState((state) => selectCompleteFrom(state, shownId, filter) === 0);
  const says = useSpokenEntries(
    chosen,
    entries,
    isWhole ? [t.statement.empty[filter], t.statement.emptyDetail] : t.common.loading,
  );
  const switcher = isGuardian && chosen && (
    <ChildSwitcher options={children} chosen={chosen} onChoose={choose} />
  );
  const head = chosen && (
    <>
      <BalanceBar child={chosen} />
      <Segments
        labels={t.statement.filters}
        pictures={FILTER_PICTURES}
        chosen={filter}
        onChoose={setFilter}
      />
    </>
  );

  return (
    <Page
      title={t.statement.title}
      exit={child && 'back'}
      action={switcher}
      says={says}
      head={head}
      holdsList={chosen !== undefined}
    >
      {chosen ? (
        <StatementList
          key={chosen.id}
          childId={chosen.id}
          filter={filter}
          onFilter={setFilter}
          readingPlace={readingPlace}
        />
      ) : (
        <NoChildren />
      )}
    </Page>
  );
}
