import { STATEMENT_FILTERS } from '@pataca/domain';
import { createNextState } from '@reduxjs/toolkit';

import type { FamilyState } from './family-state';

const ENTRIES_PER_CHILD = 100;
const ANSWERED_REQUESTS = 50;

/** The part of the family's data that is kept on the phone between launches. */
export function boundedCache(family: FamilyState): FamilyState {
  return createNextState(family, (cache) => {
    cache.gone = [];
    const oldAnswers = new Set(
      family.requests.filter(({ status }) => status !== 'pending').slice(ANSWERED_REQUESTS),
    );
    cache.requests = family.requests.filter((request) => !oldAnswers.has(request));

    for (const [childId, entries] of Object.entries(family.entries)) {
      cache.entries[childId] = entries.slice(0, ENTRIES_PER_CHILD);
      const newestDropped = entries[ENTRIES_PER_CHILD];
      const completeFrom = cache.feeds[childId]?.completeFrom;
      if (!newestDropped || !completeFrom) continue;
      for (const filter of STATEMENT_FILTERS)
        completeFrom[filter] = Math.max(completeFrom[filter], newestDropped.sequence + 1);
    }
  });
}
