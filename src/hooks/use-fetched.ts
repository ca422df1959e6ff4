import { useEffect, useEffectEvent, useState } from 'react';

import { isFinalRefusal, problemOf, type ProblemCode } from '@/api/problem';
import { usePhone } from '@/device/use-phone';
import { usePhoneDispatch } from '@/store/hooks';
import type { Thunk } from '@/store/phone-store';

import { useOnReconnect } from './use-on-reconnect';

export interface Fetched<Data> {
  data?: Data;
  problem?: ProblemCode;
  retry: () => void;
}

/**
 * Fetches the thing that `subject` names. It fetches again, keeping what it has on show,
 * when `version` changes and after a failure when the server is next heard from.
 */
export function useFetched<Data>(
  fetch: Thunk<Promise<Data>>,
  subject: string,
  version?: number,
): Fetched<Data> {
  const dispatch = usePhoneDispatch();
  const { reportCrash } = usePhone();
  const [tries, setTries] = useState(0);
  const [result, setResult] = useState<{ subject: string; data?: Data; problem?: ProblemCode }>({ subject });
  const start = useEffectEvent(() => dispatch(fetch));

  useEffect(() => {
    let wanted = true;
    start().then(
      (data) => wanted && setResult({ subject, data }),
      (error: unknown) => {
        const problem = problemOf(error);
        if (problem === 'on_phone') reportCrash(error);
        if (wanted) setResult((last) => ({ ...(last.subject === subject && last), subject, problem }));
      },
    );
    return () => {
      wanted = false;
    };
  }, [subject, version, tries, reportCrash]);

  const retry = (): void => setTries(tries + 1);
  useOnReconnect(() => result.problem && !isFinalRefusal(result.problem) && retry());
  return { ...(result.subject === subject && result), retry };
}
