import { useMemo, useSyncExternalStore } from 'react';

function clockOf(everyMs: number): { subscribe: (onTick: () => void) => () => void; read: () => Date } {
  let now = new Date();
  return {
    subscribe(onTick) {
      const timer = setInterval(() => {
        now = new Date();
        onTick();
      }, everyMs);
      return () => clearInterval(timer);
    },
    read() {
      // Timers stop while the phone sleeps, and what is drawn on waking must not be dated by the last tick.
      if (Math.abs(Date.now() - now.getTime()) > 2 * everyMs) now = new Date();
      return now;
    },
  };
}

export function useNow(everyMs = 30_000): Date {
  const { subscribe, read } = useMemo(() => clockOf(everyMs), [everyMs]);
  return useSyncExternalStore(subscribe, read);
}
