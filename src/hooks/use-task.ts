import { useRef, useState } from 'react';

import { problemOf, type ProblemCode } from '@/api/problem';
import { showToast } from '@/components/toasts';
import { usePhone } from '@/device/use-phone';
import { useTexts } from '@/i18n/use-texts';

import { useIsMounted } from './use-is-mounted';

export interface Task {
  busy: boolean;
  problem: ProblemCode | null;
  /** Does nothing while an earlier run is under way, so a double tap acts once. */
  run: (work: () => Promise<unknown>) => void;
  clearProblem: () => void;
}

export function useTask(): Task {
  const { reportCrash } = usePhone();
  const { problems, notDone } = useTexts().common;
  const isMounted = useIsMounted();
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
        const code = problemOf(error);
        if (code === 'on_phone') reportCrash(error);
        if (isMounted()) setProblem(code);
        else showToast({ icon: 'alert', title: notDone, detail: problems[code] });
      })
      .finally(() => {
        underWay.current = false;
        setBusy(false);
      });
  }

  return { busy, problem, run, clearProblem: () => setProblem(null) };
}
