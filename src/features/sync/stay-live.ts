import type { StreamMessage } from '@pataca/domain';

import type { StopWatching } from '@/device/signals.adapter';
import { wipePhone } from '@/features/session/session.service';
import { reachabilityLearnt, selectReachable, synced } from '@/store/connection.slice';
import { selectIsBehind } from '@/store/family.selectors';
import { changesReceived, received } from '@/store/family.slice';
import type { Thunk } from '@/store/phone-store';

import { catchUp } from './catch-up';
import { StreamLink } from './stream-link';

const POLL_MS = 15_000;

/** Keeps the phone level with the server: by the socket while it is up, and by polling while it is not. */
export function stayLive(): Thunk<StopWatching> {
  return (dispatch, getState, { api, phone }) => {
    let caughtUp = false;
    let underWay = 0;
    let checkAgain = false;

    async function refresh(): Promise<void> {
      underWay += 1;
      caughtUp = true;
      if (!(await dispatch(catchUp()))) caughtUp = false;
      underWay -= 1;
      if (checkAgain) refreshIfNeeded();
    }

    const isLevel = (): boolean =>
      link.live && caughtUp && selectReachable(getState()) && !selectIsBehind(getState());

    function refreshIfNeeded(): void {
      checkAgain = underWay > 0;
      if (!checkAgain && !isLevel()) void refresh();
    }

    function onMessage(message: StreamMessage): unknown {
      switch (message.type) {
        case 'ready':
          return refresh();
        case 'revoked':
          return dispatch(wipePhone()).catch(phone.reportCrash);
        case 'guardian':
          return dispatch(received({ guardian: message.guardian }));
        case 'changes':
          dispatch(changesReceived(message));
          break;
      }
      return underWay === 0 && isLevel() ? dispatch(synced(Date.now())) : refreshIfNeeded();
    }

    const link = new StreamLink({
      open: () => phone.openSocket(`${phone.apiUrl.replace(/^http/, 'ws')}/stream`),
      token: api.transport.token() ?? '',
      onMessage,
      onLost: refreshIfNeeded,
    });

    function wake(): void {
      link.connect();
      refreshIfNeeded();
    }

    wake();
    const poll = setInterval(wake, POLL_MS);
    const watchers = [
      phone.signals.onForeground((inFront) => {
        if (!inFront) return;
        link.connect();
        void refresh();
      }),
      phone.signals.onNetwork((online) => {
        if (online) return wake();
        link.disconnect();
        dispatch(reachabilityLearnt(false));
      }),
    ];

    return () => {
      checkAgain = false;
      clearInterval(poll);
      watchers.forEach((stop) => stop());
      link.disconnect();
    };
  };
}
