import { useEffect, useEffectEvent } from 'react';

import { selectReachable } from '@/store/connection.slice';
import { usePhoneState } from '@/store/hooks';

export function useOnReconnect(act: () => unknown): void {
  const reachable = usePhoneState(selectReachable);
  const onReachable = useEffectEvent(act);
  useEffect(() => {
    if (reachable) onReachable();
  }, [reachable]);
}
