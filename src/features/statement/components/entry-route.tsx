import type { Child, Entry } from '@pataca/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { isFinalRefusal } from '@/api/problem';
import { Awaiting } from '@/components/awaiting';
import { MissingScreen } from '@/components/missing-screen';
import { Page } from '@/components/page';
import { useTexts } from '@/i18n/use-texts';

import { useEntry } from '../use-entry';

/** Hands a screen the entry that the route names. */
export function EntryRoute({
  screen: Screen,
}: {
  screen: ComponentType<{ entry: Entry; child: Child }>;
}): ReactNode {
  const t = useTexts();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const { entry, child, problem, retry } = useEntry(entryId);

  if (entry && child) return <Screen key={entry.id} entry={entry} child={child} />;
  if (problem && isFinalRefusal(problem)) return <MissingScreen />;
  return (
    <Page title={t.statement.detail.title} exit="back">
      <Awaiting heights={[180, 160]} problem={problem} onRetry={retry} />
    </Page>
  );
}
