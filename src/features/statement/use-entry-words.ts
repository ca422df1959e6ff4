import type { Entry } from '@pataca/domain';
import { createSelector } from '@reduxjs/toolkit';

import { useTexts } from '@/i18n/use-texts';
import { selectChild } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';
import { selectQueue } from '@/store/outbox.slice';
import type { PhoneState } from '@/store/root-reducer';

import { describeEntry, type EntryWords } from './describe-entry';

const readAlike = (one: EntryWords, other: EntryWords): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

/** Every new entry changes the child, but redraws only the rows whose words it changes. */
export function useEntryWords(entry: Entry): EntryWords {
  const t = useTexts();
  const selectWords = createSelector(
    [(state: PhoneState) => selectChild(state, entry.childId), selectQueue],
    (child, queue) => describeEntry(entry, t, child, queue),
  );
  return usePhoneState(selectWords, readAlike);
}
