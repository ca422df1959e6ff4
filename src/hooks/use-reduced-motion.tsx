import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotion = createContext(true);

export function ReducedMotionProvider({ children }: { children: ReactNode }): ReactNode {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
  }, []);
  return <ReducedMotion value={reduced}>{children}</ReducedMotion>;
}

/** Reanimated has such a hook, but asking it would start that whole library before the lock is drawn. */
export function useReducedMotion(): boolean {
  return use(ReducedMotion);
}
