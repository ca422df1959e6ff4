import type { Child, Entry } from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { isFinalRefusal } from '@/api/problem';
import { Awaiting } from '@/components/awaiting';
import { MissingScreen } from '@/components/missing-screen';
import { Page } from '@/components/page';
import { useFetched } from '@/hooks/use-fetched';
import { useTexts } from '@/i18n/use-texts';
import { selectChild, selectEntry, selectFeedStarts } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { loadEntry } from '../statement.service';

/** Hands a screen the entry that the route names, fetching it when a link points past what the phone holds. */
export function EntryRoute({
  screen: Screen,
}: {
  screen: ComponentType<{ entry: Entry; child: Child }>;
}): ReactNode {
  const t = useTexts();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const { data, problem, retry } = useFetched(loadEntry(entryId), entryId, usePhoneState(selectFeedStarts));
  const entry = usePhoneState((state) => selectEntry(state, entryId)) ?? data;
  const child = usePhoneState((state) => selectChild(state, entry?.childId));

  if (entry && child) return <Screen key={entry.id} entry={entry} child={child} />;
  if (problem && isFinalRefusal(problem)) return <MissingScreen />;
  return (
    <Page title={t.statement.detail.title} exit="back">
      <Awaiting heights={[180, 160]} problem={problem} onRetry={retry} />
    </Page>
  );
}
