import { useRef, useState } from 'react';

import { problemOf, type ProblemCode } from '@/api/problem';
import { usePhone } from '@/device/use-phone';

export interface Task {
  busy: boolean;
  problem: ProblemCode | null;
  /** Does nothing while an earlier run is under way, so a double tap acts once. */
  run: (work: () => Promise<unknown>) => void;
  clearProblem: () => void;
}

export function useTask(): Task {
  const { reportCrash } = usePhone();
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<ProblemCode | null>(null);

  function run(work: () => Promise<unknown>): void {
    if (underWay.current) return;
    underWay.current = true;
    setBusy(true);
    setProblem(null);
    work()
      .catch((error: unknown) => {
        if (problemOf(error) === 'on_phone') reportCrash(error);
        setProblem(problemOf(error));
      })
      .finally(() => {
        underWay.current = false;
        setBusy(false);
      });
  }

  return { busy, problem, run, clearProblem: () => setProblem(null) };
}
