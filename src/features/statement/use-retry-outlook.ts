import type { Child } from '@pataca/domain';

import { selectShownRequests } from '@/features/requests/shown-request';
import { useNow } from '@/hooks/use-now';
import { useSeen } from '@/hooks/use-seen';
import { selectEntries } from '@/store/family.selectors';
import { usePhoneState } from '@/store/hooks';

import { retryOutlook, type Decline, type RetryOutlook } from './retry-outlook';

/** For a screen that shows the decline, which is then no longer news. It follows a pass to its last second. */
export function useRetryOutlook(decline: Decline, child: Child): RetryOutlook & { now: Date } {
  const now = useNow(child.passes.length > 0 ? 1000 : undefined);
  const entries = usePhoneState((state) => selectEntries(state, child.id));
  const requests = usePhoneState(selectShownRequests);
  useSeen(decline.id);
  return { ...retryOutlook(decline, { child, entries, requests }, now), now };
}
