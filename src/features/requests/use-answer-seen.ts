import type { MoneyRequest } from '@pataca/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAppStatus } from '@/hooks/use-app-status';
import { useIsInFront } from '@/hooks/use-is-in-front';
import { answerSeen } from '@/store/family.slice';
import { usePhoneDispatch, usePhoneState } from '@/store/hooks';

import { selectUnseenAnswers } from './request.service';

/** Clears an answer's badge once it is before the child's eyes. Says whether it was news to them here. */
export function useAnswerSeen(request: MoneyRequest | null, onScreen: boolean): boolean {
  const dispatch = usePhoneDispatch();
  const unseen = usePhoneState((state) => selectUnseenAnswers(state).find(({ id }) => id === request?.id));
  const [focused, inFront, { concealed }] = [useIsFocused(), useIsInFront(), useAppStatus()];
  const seen = onScreen && focused && inFront && !concealed && unseen;
  const [seenHere, setSeenHere] = useState(false);
  if (seen && !seenHere) setSeenHere(true);
  useEffect(() => {
    if (seen) dispatch(answerSeen(seen));
  }, [dispatch, seen]);
  return seenHere || unseen !== undefined;
}
