import type { Child, Entry } from '@pataca/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Panel } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { AttachedMedia } from '@/features/explanations/components/attached-media';
import { PicturedWords } from '@/features/explanations/components/pictured-words';
import { explanationOf } from '@/features/explanations/explanation.selectors';
import { useFetched } from '@/hooks/use-fetched';
import { useTexts } from '@/i18n/use-texts';
import { selectEntries } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { loadChargesAround, twinOf } from '../twin-charge';

/** What may explain a strange charge: the child's own words, or another just like it. */
export function DisputeClues({ entry, child }: { entry: Entry; child: Child }): ReactNode {
  const { disputes: words, format } = useTexts();
  const held = usePhoneState((state) => selectEntries(state, child.id));
  const twin = twinOf(entry, useFetched(loadChargesAround(entry), entry.id, child.revision).data ?? held);
  const { said } = explanationOf(entry, []);

  return (
    <>
      {twin && (
        <Notice
          ink="waiting"
          title={words.twin.title}
          text={words.twin.detail(format.money(-twin.amountCents), format.dateAndTime(twin.occurredAt))}
        >
          <Button look="plain" label={words.twin.see} onPress={() => router.push(`/entry/${twin.id}`)} />
        </Notice>
      )}
      {said ? (
        <Section title={words.childSaid(child.firstName)}>
          <Panel>
            <PicturedWords {...said} />
            <AttachedMedia {...said} />
          </Panel>
        </Section>
      ) : (
        <Notice icon="child" text={words.nothingSaid(child.firstName)} />
      )}
    </>
  );
}
