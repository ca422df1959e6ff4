import { useEffect } from 'react';

import { usePhone } from '@/device/use-phone';

/** Cuts the voice off when the app locks, leaves the screen, or passes to someone else. */
export function useHush(isOpen: boolean): void {
  const { narrator, signals } = usePhone();
  useEffect(() => {
    const stopWatching = signals.onForeground((inFront) => !inFront && narrator.hush());
    return () => {
      stopWatching();
      narrator.hush();
    };
  }, [isOpen, narrator, signals]);
}
