import type { Child, Entry } from '@pataca/domain';

import { useNow } from '@/hooks/use-now';
import type { Sentences } from '@/hooks/use-speech';
import { useTexts } from '@/i18n/use-texts';

import { describeEntry } from './describe-entry';
import { tellEntry } from './tell-entry';

const MOST_SPOKEN = 3;

export function useSpokenEntries(child: Child | undefined, entries: Entry[], withNone: Sentences): Sentences {
  const t = useTexts();
  const now = useNow();
  if (entries.length === 0) return withNone;
  return [
    ...entries
      .slice(0, MOST_SPOKEN)
      .map((entry) => tellEntry(entry, describeEntry(entry, t, child).title, t, now)),
    t.spoken.statementActions,
  ];
}
