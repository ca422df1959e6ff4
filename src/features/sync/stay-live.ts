import type { StreamMessage } from '@pataca/domain';

import type { StopWatching } from '@/device/signals.adapter';
import { wipeEndedSignIn } from '@/features/session/session.service';
import { reachabilityLearnt, selectIsOutOfDate, synced } from '@/store/connection.slice';
import { selectChild, selectIsBehind } from '@/store/family.selectors';
import { changesReceived, childForgotten, received } from '@/store/family.slice';
import type { Thunk } from '@/store/phone-store';

import { catchUp } from './catch-up';
import { FIRST_RETRY_WITHIN_MS, StreamLink } from './stream-link';

const POLL_MS = 15_000;
const SOCKET_WAIT_MS = 2_000;

/** Keeps the phone level with the server: by the socket while it is up, and by polling while it is not. */
export function stayLive(): Thunk<StopWatching> {
  return (dispatch, getState, { api, phone }) => {
    let underWay = 0;
    let checkAgain = false;
    let waitForSocket: ReturnType<typeof setTimeout> | undefined;

    async function refresh(): Promise<void> {
      clearTimeout(waitForSocket);
      waitForSocket = undefined;
      underWay += 1;
      const caughtUp = await dispatch(catchUp());
      underWay -= 1;
      // After a failure the next ping or poll tries again, which spares a struggling server.
      if (checkAgain && caughtUp) refreshIfNeeded();
    }

    /** A socket's `ready` calls for a catch-up anyway, so one made just before it would be wasted. */
    function refreshOnceConnected(withinMs: number): void {
      waitForSocket ??= setTimeout(() => void refresh(), withinMs);
    }

    const isLevel = (): boolean => !selectIsOutOfDate(getState()) && !selectIsBehind(getState());

    function refreshIfNeeded(): void {
      checkAgain = underWay > 0;
      if (!checkAgain && !isLevel()) void refresh();
    }

    function onMessage(message: StreamMessage): unknown {
      switch (message.type) {
        case 'ready':
          return refresh();
        case 'revoked':
          return dispatch(wipeEndedSignIn()).catch(phone.reportCrash);
        case 'guardian':
          return dispatch(received({ guardian: message.guardian }));
        case 'removed':
          dispatch(childForgotten(message.childId));
          return refresh();
        case 'changes':
          dispatch(changesReceived(message));
          // Only a fresh list brings back a child who was forgotten.
          if ((selectChild(getState(), message.childId)?.revision ?? 0) < message.until) return refresh();
          break;
      }
      return underWay === 0 && isLevel() ? dispatch(synced(Date.now())) : refreshIfNeeded();
    }

    const link = new StreamLink({
      open: () => phone.openSocket(`${phone.apiUrl.replace(/^http/, 'ws')}/stream`),
      token: api.transport.token() ?? '',
      onMessage,
      onFault(error) {
        phone.reportCrash(error);
        void refresh();
      },
      onLost: () => refreshOnceConnected(FIRST_RETRY_WITHIN_MS + SOCKET_WAIT_MS),
      onFailedTry: () => waitForSocket !== undefined && void refresh(),
    });

    function wake(): void {
      if (link.live) return refreshIfNeeded();
      refreshOnceConnected(SOCKET_WAIT_MS);
      link.connect();
    }

    wake();
    // With nothing on the phone to show meanwhile, the user would be waiting too.
    if (!getState().family.known) void refresh();
    const poll = setInterval(wake, POLL_MS);
    const watchers = [
      // A socket that slept with the app may look live and be dead.
      phone.signals.onForeground((inFront) => inFront && (link.live ? void refresh() : wake())),
      phone.signals.onNetwork((online) => {
        if (online) return wake();
        link.disconnect();
        dispatch(reachabilityLearnt(false));
      }),
    ];

    return () => {
      checkAgain = false;
      clearTimeout(waitForSocket);
      clearInterval(poll);
      watchers.forEach((stop) => stop());
      link.disconnect();
    };
  };
}
