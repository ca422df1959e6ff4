import type { Entry, Sought } from '@pataca/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { ROWS_PER_SCREEN } from '@/features/statement/day-lines';
import { useFetched, type Fetched } from '@/hooks/use-fetched';
import { selectEntries } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { loadOlderMatches, matching } from './search.service';

const TYPING_PAUSE_MS = 250;

interface Search extends Omit<Fetched<number>, 'data'> {
  /** Changes with what is sought. */
  subject: string;
  entries: Entry[];
  /** No older match can be missing. */
  isWhole: boolean;
  /** The time of the oldest entry that was looked at. */
  reachedBack: string | undefined;
  loadOlder: () => void;
}

/**
 * Matches are picked from the entries that the phone holds, and the server only adds older ones to those.
 * So they show at once and follow live changes, and a late reply can put nothing wrong among them.
 */
export function useSearch(childId: string, sought: Sought): Search {
  const feed = usePhoneState(({ family }) => family.feeds[childId]);
  const held = usePhoneState((state) => selectEntries(state, childId));
  const subject = JSON.stringify([sought, feed?.startedAt]);
  const [asked, setAsked] = useState({ subject, before: Infinity });
  const before = asked.subject === subject ? asked.before : Infinity;
  const { data, problem, retry } = useFetched(loadOlderMatches(childId, sought, before), subject, before);

  const completeFrom = Math.min(feed?.completeFrom[sought.filter] ?? Infinity, data ?? Infinity);
  const searched = held.filter(({ sequence }) => sequence >= completeFrom);
  const entries = matching(searched, sought);
  const reachedBack = searched.at(-1)?.occurredAt;
  const isWhole =
    completeFrom === 0 || Boolean(reachedBack && sought.from && new Date(reachedBack) < sought.from);

  function loadOlder(): void {
    if (!isWhole) setAsked({ subject, before: completeFrom });
  }
  const fillScreen = useEffectEvent(loadOlder);
  const needsFilling = entries.length < ROWS_PER_SCREEN;
  useEffect(() => {
    const pause = setTimeout(() => needsFilling && fillScreen(), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [subject, needsFilling]);

  return {
    subject,
    entries,
    isWhole,
    reachedBack,
    problem,
    retry,
    loadOlder: () => needsFilling || loadOlder(),
  };
}
