import type { Entry } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Panel } from '@/components/layout';
import { Section } from '@/components/section';
import { QueueState } from '@/features/outbox/components/queue-state';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';
import { selectQueue } from '@/store/outbox.slice';
import { selectIsGuardian } from '@/store/session.slice';

import { explanationOf } from '../explanation.selectors';

import { AttachedMedia } from './attached-media';

export function ExplanationSection({ entry, childName }: { entry: Entry; childName: string }): ReactNode {
  const words = useTexts().explanations;
  const isGuardian = usePhoneState(selectIsGuardian);
  const explanation = explanationOf(entry, usePhoneState(selectQueue));

  return (
    <Section title={words.title}>
      {explanation && (
        <Panel>
          {explanation.text && <AppText>{explanation.text}</AppText>}
          <AttachedMedia {...explanation} />
          {explanation.queued && <QueueState item={explanation.queued} />}
        </Panel>
      )}
      {isGuardian && !explanation && <AppText ink="quiet">{words.none(childName)}</AppText>}
      {!isGuardian && (
        <Button
          look={explanation ? 'tonal' : 'filled'}
          icon="microphone"
          label={explanation ? words.change : words.explain}
          onPress={() => router.navigate(`/explain/${entry.id}`)}
        />
      )}
    </Section>
  );
}
