import { useEffect, useEffectEvent } from 'react';

import { selectReachable, synced } from '@/store/connection.slice';
import { usePhoneDispatch } from '@/store/hooks';

/** Acts when the server comes back in reach, and at every sync, since one call can fail while it stays in reach. */
export function useOnReconnect(act: () => unknown): void {
  const dispatch = usePhoneDispatch();
  const onHeardFrom = useEffectEvent(act);
  useEffect(
    () =>
      dispatch((_dispatch, _getState, { listeners }) =>
        listeners.startListening({
          predicate: (action, state, before) =>
            synced.match(action) || (selectReachable(state) && !selectReachable(before)),
          effect: () => void onHeardFrom(),
        }),
      ),
    [dispatch],
  );
}
