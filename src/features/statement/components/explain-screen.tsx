import type { Entry } from '@pataca/domain';
import type { ReactNode } from 'react';

import { Amount } from '@/components/amount';
import { Spotlight } from '@/components/spotlight';
import { ExplanationForm } from '@/features/explanations/components/explanation-form';
import { useNow } from '@/hooks/use-now';
import { useTexts } from '@/i18n/use-texts';

import { useEntryWords } from '../use-entry-words';

export function ExplainScreen({ entry }: { entry: Entry }): ReactNode {
  const { format } = useTexts();
  const now = useNow();
  const { emblem, title, amount } = useEntryWords(entry);
  return (
    <ExplanationForm entry={entry}>
      <Spotlight {...emblem} title={title} detail={format.dayAndTime(entry.occurredAt, now)}>
        <Amount size="hero" {...amount} />
      </Spotlight>
    </ExplanationForm>
  );
}
