import { useEffect } from 'react';

import { usePhoneDispatch } from '@/store/hooks';
import { newsSeen } from '@/store/seen.slice';

import { useIsLookedAt } from './use-is-looked-at';

/** Marks a piece of news as seen once its screen is looked at. */
export function useSeen(key: string | undefined): void {
  const dispatch = usePhoneDispatch();
  const lookedAt = useIsLookedAt();
  useEffect(() => {
    if (key && lookedAt) dispatch(newsSeen([key]));
  }, [dispatch, key, lookedAt]);
}
