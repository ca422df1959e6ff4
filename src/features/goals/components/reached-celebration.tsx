import type { Goal } from '@pataca/domain';
import { useState, type ReactNode } from 'react';

import { Celebration } from '@/components/celebration';
import { useIsLookedAt } from '@/hooks/use-is-looked-at';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';
import { newsSeen } from '@/store/seen.slice';

import { reachedKey, selectIsNewlyReached } from '../reached-news';

/** Plays when the goal fills before the child's eyes, or else when they first see it full. */
export function ReachedCelebration({ goal }: { goal: Goal }): ReactNode {
  const dispatch = usePhoneDispatch();
  const lookedAt = useIsLookedAt();
  const isNews = usePhoneState((state) => selectIsNewlyReached(state, goal));
  const key = reachedKey(goal);
  const [wasUnreached, setWasUnreached] = useState(!key);
  if (!key || !lookedAt || !(isNews || wasUnreached)) return null;

  const end = (): void => {
    setWasUnreached(false);
    dispatch(newsSeen([key]));
  };
  return <Celebration onEnd={end} />;
}
