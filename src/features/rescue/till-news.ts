import { livePasses, whyNoPass, type Child, type Entry, type Pass } from '@pataca/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { isRetriable, retryOutlook, type Decline } from '@/features/statement/retry-outlook';
import { selectEntries, selectIsBehind, selectOwnAccount } from '@/store/family.selectors';
import type { PhoneState } from '@/store/root-reducer';
import { selectIsSeen } from '@/store/seen.slice';

/** For this long after a decline, the child may well be at the till still. */
const FRESH_MINUTES = 10;

/** One that cannot be asked about is left out: a stopped card is often being tried by someone else. */
export function isFreshDecline(entry: Entry | undefined, now: Date): boolean {
  return (
    isRetriable(entry) &&
    !whyNoPass(entry.purchase, new Date(entry.occurredAt), now) &&
    differenceInMinutes(now, entry.occurredAt) < FRESH_MINUTES
  );
}

interface UsablePass {
  pass: Pass;
  decline: Decline;
  /** Without it the purchase would be declined, so its time matters. */
  needed: boolean;
}

/** The passes whose purchase would go through now, and has not yet. */
export function usablePasses(child: Child, entries: Entry[], now: Date): UsablePass[] {
  return livePasses(child.passes, now).flatMap((pass) => {
    const decline = entries.find(({ id }) => id === pass.entryId);
    if (!isRetriable(decline)) return [];
    const { paid, obstacles, pass: used } = retryOutlook(decline, { child, entries, requests: [] }, now);
    return paid || obstacles.length > 0 ? [] : { pass, decline, needed: used !== undefined };
  });
}

export interface TillNews {
  key: string;
  entryId: string;
  canRetry: boolean;
}

/** What a child at a till has yet to see: a decline with no purchase after it, or leave to try again. */
export function selectTillNews(state: PhoneState, now: Date): TillNews | null {
  const child = selectOwnAccount(state);
  if (!child || selectIsBehind(state)) return null;
  const entries = selectEntries(state, child.id);
  const latest = entries.find(
    ({ kind, cause }) => kind === 'card_decline' || (kind === 'card_purchase' && !cause),
  );
  if (latest && isFreshDecline(latest, now) && !selectIsSeen(state, latest.id))
    return { key: latest.id, entryId: latest.id, canRetry: false };

  const { pass } =
    usablePasses(child, entries, now).find((usable) => !selectIsSeen(state, usable.pass.id)) ?? {};
  return pass ? { key: pass.id, entryId: pass.entryId, canRetry: true } : null;
}
