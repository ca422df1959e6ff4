import type { Child, StoredData } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Awaiting } from '@/components/awaiting';
import { Facts } from '@/components/facts';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { useFetched } from '@/hooks/use-fetched';
import { maskDate } from '@/i18n/typed-date';
import { useTexts } from '@/i18n/use-texts';
import type { Thunk } from '@/store/phone-store';

import { ConsentPanel } from './consent-panel';
import { CopyPanel } from './copy-panel';
import { ErasePanel } from './erase-panel';

const COUNTS = ['entryCount', 'requestCount', 'explanationCount', 'clipCount', 'photoCount'] as const;

function countStored(childId: string): Thunk<Promise<StoredData>> {
  return async (_dispatch, _getState, { api }) => (await api.storedData(childId)).stored;
}

function obstacleToErasing(
  { status, balanceCents }: Child,
  stored?: StoredData,
): 'open' | 'debt' | 'dispute' | undefined {
  if (status === 'active') return 'open';
  if (balanceCents < 0) return 'debt';
  return stored?.openDisputeCount ? 'dispute' : undefined;
}

export function DataScreen({ child }: { child: Child }): ReactNode {
  const { privacy, children, format } = useTexts();
  const { data: stored, problem, retry } = useFetched(countStored(child.id), child.id, child.revision);
  const obstacle = obstacleToErasing(child, stored);

  return (
    <Page title={privacy.title} exit="back">
      <ConsentPanel child={child} />
      <Section title={privacy.stored}>
        {stored ? (
          <Facts
            facts={[
              [children.firstName, child.firstName],
              [children.birthDate, maskDate(child.birthDate)],
              ...COUNTS.map((count) => [privacy.counts[count], String(stored[count])] as const),
              [privacy.erased.media, child.mediaErasedAt && format.date(child.mediaErasedAt)],
            ]}
          />
        ) : (
          <Awaiting heights={[260]} problem={problem} onRetry={retry} />
        )}
        <CopyPanel child={child} />
      </Section>
      <Section title={privacy.erasing}>
        <ErasePanel child={child} what="media" />
        <ErasePanel child={child} what="everything" barredBy={obstacle && privacy.obstacles[obstacle]} />
      </Section>
    </Page>
  );
}
