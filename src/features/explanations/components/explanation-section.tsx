import type { Entry } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { AskFirstButton } from '@/components/ask-first-button';
import { Button } from '@/components/button';
import { Panel } from '@/components/layout';
import { ListItem } from '@/components/list-item';
import { Section } from '@/components/section';
import { QueueTrouble } from '@/features/outbox/components/queue-trouble';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { selectQueue } from '@/store/outbox.slice';
import { selectIsGuardian } from '@/store/session.slice';

import { explanationOf } from '../explanation.selectors';
import { removeExplanation } from '../remove-explanation';

import { AttachedMedia } from './attached-media';
import { PicturedWords } from './pictured-words';

export function ExplanationSection({ entry, childName }: { entry: Entry; childName: string }): ReactNode {
  const words = useTexts().explanations;
  const dispatch = usePhoneDispatch();
  const isGuardian = usePhoneState(selectIsGuardian);
  const { standing, said, queuedId } = explanationOf(entry, usePhoneState(selectQueue));
  const openForm = (): void => router.navigate(`/explain/${entry.id}`);
  const canWrite = !isGuardian && standing !== 'unsent';

  return (
    <Section title={words.title}>
      {standing !== 'none' && (
        <Panel>
          {said && <PicturedWords {...said} />}
          <AttachedMedia {...said} />
          {standing === 'explained' && entry.justification?.erased && (
            <AppText ink="quiet">{words.erased}</AppText>
          )}
          {(standing === 'queued' || standing === 'removing') && (
            <ListItem emblem={{ icon: 'clock', ink: 'waiting' }} title={words.standings[standing]} />
          )}
          {queuedId && (
            <QueueTrouble itemId={queuedId} onMend={standing === 'removing' ? undefined : openForm} />
          )}
        </Panel>
      )}
      {isGuardian && !said && <AppText ink="quiet">{words.none(childName)}</AppText>}
      {canWrite && (
        <Button
          look={said || entry.kind === 'card_decline' ? 'tonal' : 'filled'}
          icon="tell"
          label={said ? words.change : words.explain}
          onPress={openForm}
        />
      )}
      {canWrite && said && standing !== 'removing' && (
        <AskFirstButton words={words.remove} act={() => dispatch(removeExplanation(entry))} />
      )}
    </Section>
  );
}
