import type { MoneyRequest } from '@pataca/domain';
import { useEffect, useState } from 'react';

import { useIsLookedAt } from '@/hooks/use-is-looked-at';
import { answerSeen } from '@/store/family.slice';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { selectUnseenAnswers } from './request.selectors';

/** Clears an answer's badge once it is before the child's eyes. Says whether it was news to them here. */
export function useAnswerSeen(request: MoneyRequest | null, onScreen: boolean): boolean {
  const dispatch = usePhoneDispatch();
  const unseen = usePhoneState((state) => selectUnseenAnswers(state).find(({ id }) => id === request?.id));
  const seen = useIsLookedAt() && onScreen && unseen;
  const [seenHere, setSeenHere] = useState(false);
  if (seen && !seenHere) setSeenHere(true);
  useEffect(() => {
    if (seen) dispatch(answerSeen(seen));
  }, [dispatch, seen]);
  return seenHere || unseen !== undefined;
}
