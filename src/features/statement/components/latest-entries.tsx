import type { Child } from '@pataca/domain';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { IconTile } from '@/components/icon-tile';
import { Column, Panel, Row } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { Section } from '@/components/section';
import { AwaitingSync } from '@/features/sync/components/awaiting-sync';
import { useAppStatus } from '@/hooks/use-app-status';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { selectStatement, selectCompleteFrom } from '../statement.service';

import { EntryRow } from './entry-row';

/** The newest entries of one child, or of several, when each row also says whose it is. */
export function LatestEntries({ accounts, count }: { accounts: Child[]; count: number }): ReactNode {
  const t = useTexts();
  const now = useNow();
  const { forChild } = useAppStatus();
  const mixed = accounts.length > 1;
  const newest = usePhoneState(
    (state) => accounts.flatMap(({ id }) => selectStatement(state, id, 'all').slice(0, count)),
    shallowEqual,
  );
  const entries = mixed
    ? [...newest].sort((one, other) => other.occurredAt.localeCompare(one.occurredAt)).slice(0, count)
    : newest;
  const loaded = usePhoneState((state) =>
    accounts.every(({ id }) => selectCompleteFrom(state, id, 'all') !== undefined),
  );

  return (
    <Section title={t.home.latest}>
      {entries.map((entry) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          owner={mixed ? accounts.find(({ id }) => id === entry.childId) : undefined}
          day={isSameDay(entry.occurredAt, now) ? undefined : t.format.day(entry.occurredAt, now)}
        />
      ))}
      {!loaded && <AwaitingSync />}
      {loaded && entries.length === 0 && (
        <Panel>
          <Row>
            <IconTile icon="statement" ink="accent" size={forChild ? 88 : undefined} />
            <Column grow>
              <ListItem title={t.statement.empty.all} detail={t.statement.emptyDetail} />
            </Column>
          </Row>
        </Panel>
      )}
    </Section>
  );
}
