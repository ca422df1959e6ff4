import { searchLineOf, termsOf, type Entry, type Sought } from '@pataca/domain';

import { received } from '@/store/family.slice';
import type { Thunk } from '@/store/phone-store';

const lines = new WeakMap<Entry, string>();

export function matching(entries: Entry[], sought: Sought): Entry[] {
  const terms = termsOf(sought);
  const { from = -Infinity, to = Infinity } = sought;
  return entries.filter((entry) => {
    const line = lines.get(entry) ?? searchLineOf(entry);
    lines.set(entry, line);
    const at = Date.parse(entry.occurredAt);
    return terms.every((term) => line.includes(term)) && at >= Number(from) && at < Number(to);
  });
}

/** Fetches a page of older matches, and gives the sequence from which the phone then has them all. */
export function loadOlderMatches(childId: string, sought: Sought, before: number): Thunk<Promise<number>> {
  return async (dispatch, getState, { api }) => {
    if (before === Infinity) return before;
    const page = await api.statementPage({ childId, ...sought, before });
    // Its entries may have changed before the feed started afresh, and the feed would never say so.
    if (page.revision < (getState().family.feeds[childId]?.startedAt ?? Infinity)) return before;
    dispatch(received({ entries: page.entries }));
    return page.nextBefore ?? 0;
  };
}
