import type { Entry } from '@pataca/domain';

import { useTexts } from '@/i18n/use-texts';
import { usePhoneState } from '@/store/hooks';
import { selectQueue } from '@/store/outbox.slice';

import { describeEntry, type EntryWords } from './describe-entry';

export function useEntryWords(entry: Entry): EntryWords {
  return describeEntry(entry, useTexts(), usePhoneState(selectQueue));
}
