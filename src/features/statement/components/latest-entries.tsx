import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Panel } from '@/components/layout';
import { Section } from '@/components/section';
import { AwaitingSync } from '@/features/sync/components/awaiting-sync';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { selectStatement, selectCompleteFrom } from '../statement.service';

import { EntryRow } from './entry-row';

export function LatestEntries({ childId, count }: { childId: string; count: number }): ReactNode {
  const t = useTexts();
  const now = useNow();
  const entries = usePhoneState((state) => selectStatement(state, childId, 'all')).slice(0, count);
  const loaded = usePhoneState((state) => selectCompleteFrom(state, childId, 'all') !== undefined);
  return (
    <Section title={t.home.latest}>
      {!loaded && <AwaitingSync />}
      {loaded && entries.length === 0 && (
        <Panel>
          <AppText ink="quiet">{t.statement.empty.all}</AppText>
        </Panel>
      )}
      {entries.map((entry) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          day={isSameDay(entry.occurredAt, now) ? undefined : t.format.day(entry.occurredAt, now)}
        />
      ))}
    </Section>
  );
}
