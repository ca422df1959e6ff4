import type { Child, Entry } from '@pataca/domain';

import { useFetched, type Fetched } from '@/hooks/use-fetched';
import { selectChild, selectEntry, selectFeedStarts } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { loadEntry } from './statement.service';

/** An entry and its child, fetched when a link points past what the phone holds. */
export function useEntry(id: string): Omit<Fetched<Entry>, 'data'> & { entry?: Entry; child?: Child } {
  const { data, ...fetched } = useFetched(loadEntry(id), id, usePhoneState(selectFeedStarts));
  const entry = usePhoneState((state) => selectEntry(state, id)) ?? data;
  return { ...fetched, entry, child: usePhoneState((state) => selectChild(state, entry?.childId)) };
}
