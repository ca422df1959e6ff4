import { useEffect, useRef, useState } from 'react';

import { useReducedMotion } from './use-reduced-motion';

const COUNT_MS = 600;

/** Follows `target`, passing through the numbers in between. */
export function useCounting(target: number): number {
  const reducedMotion = useReducedMotion();
  const [shown, setShown] = useState(target);
  const reached = useRef(target);

  useEffect(() => {
    const [from, startedAt] = [reached.current, performance.now()];
    if (reducedMotion || from === target) return;
    let frame = 0;
    const step = (): void => {
      const left = Math.max(0, 1 - (performance.now() - startedAt) / COUNT_MS);
      reached.current = Math.round(target - (target - from) * left ** 3);
      setShown(reached.current);
      if (left > 0) frame = requestAnimationFrame(step);
    };
    frame = requestAnimationFrame(step);
    return () => cancelAnimationFrame(frame);
  }, [target, reducedMotion]);

  return reducedMotion ? target : shown;
}
