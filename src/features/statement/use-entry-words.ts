import type { Entry } from '@pataca/domain';

import { useTexts } from '@/i18n/use-texts';
import { selectChild } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';
import { selectQueue } from '@/store/outbox.slice';

import { describeEntry, type EntryWords } from './describe-entry';

export function useEntryWords(entry: Entry): EntryWords {
  const child = usePhoneState((state) => selectChild(state, entry.childId));
  return describeEntry(entry, useTexts(), child, usePhoneState(selectQueue));
}
