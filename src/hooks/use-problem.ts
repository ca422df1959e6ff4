import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import { problemOf, type ProblemCode } from '@/api/problem';
import { usePhone } from '@/device/use-phone';
import { isOutlived } from '@/store/outlived-problem';
import type { PhoneState } from '@/store/root-reducer';

export interface ShownProblem {
  problem: ProblemCode | null;
  clearProblem: () => void;
}

/** Holds a failure for as long as its cause lasts. */
export function useProblem(): ShownProblem & { report: (error: unknown) => void } {
  const { reportCrash } = usePhone();
  const store = useStore<PhoneState>();
  const [problem, setProblem] = useState<ProblemCode | null>(null);

  useEffect(() => {
    if (!problem) return;
    let before = store.getState();
    return store.subscribe(() => {
      if (isOutlived({ problem }, before, store.getState())) setProblem(null);
      before = store.getState();
    });
  }, [store, problem]);

  return {
    problem,
    clearProblem: () => setProblem(null),
    report(error) {
      if (problemOf(error) === 'on_phone') reportCrash(error);
      setProblem(problemOf(error));
    },
  };
}
