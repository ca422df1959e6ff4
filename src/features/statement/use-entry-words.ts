import type { Entry } from '@pataca/domain';

import { selectEntriesBeingExplained } from '@/features/explanations/explanation.selectors';
import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';

import { describeEntry, type EntryWords } from './describe-entry';

export function useEntryWords(entry: Entry): EntryWords {
  const queued = usePhoneState((state) => selectEntriesBeingExplained(state).includes(entry.id));
  return describeEntry(entry, useTexts(), queued);
}
