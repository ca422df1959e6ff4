import { useRef, useState } from 'react';

import { useProblem, type ShownProblem } from './use-problem';

export interface Task extends ShownProblem {
  busy: boolean;
  /** Does nothing while an earlier run is under way, so a double tap acts once. */
  run: (work: () => Promise<unknown>) => void;
}

/** For reads and for work on the phone, whose failure matters only while their screen is open. */
export function useTask(): Task {
  const { problem, clearProblem, report } = useProblem();
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);

  function run(work: () => Promise<unknown>): void {
    if (underWay.current) return;
    underWay.current = true;
    setBusy(true);
    clearProblem();
    work()
      .catch(report)
      .finally(() => {
        underWay.current = false;
        setBusy(false);
      });
  }

  return { busy, problem, run, clearProblem };
}
