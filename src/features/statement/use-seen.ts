import type { Entry } from '@pataca/domain';
import { useEffect } from 'react';

import { useIsLookedAt } from '@/hooks/use-is-looked-at';
import { usePhoneDispatch } from '@/store/hooks';
import { newsSeen } from '@/store/seen.slice';

/** An explanation is news again each time that the child changes it. A decline's key is its entry's id. */
export function explanationKey({ refId, justification }: Entry): string | undefined {
  return justification ? `${refId} ${justification.updatedAt}` : undefined;
}

export function useSeen(key: string | undefined): void {
  const dispatch = usePhoneDispatch();
  const lookedAt = useIsLookedAt();
  useEffect(() => {
    if (key && lookedAt) dispatch(newsSeen([key]));
  }, [dispatch, key, lookedAt]);
}
