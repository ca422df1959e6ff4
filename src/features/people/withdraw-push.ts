import type { StopWatching } from '@/device/signals.adapter';
import { synced } from '@/store/connection.slice';
import type { Thunk } from '@/store/phone-store';

/** Once the device is shared, takes back a push token that was given while it was one person's. */
export function keepPushOffSharedDevice(): Thunk<StopWatching> {
  return (_dispatch, _getState, { api, household, listeners }) => {
    let withdrawn = false;
    return listeners.startListening({
      actionCreator: synced,
      effect() {
        const shared = household.people.length > 1;
        if (shared && !withdrawn) api.savePushToken(null).catch(() => (withdrawn = false));
        withdrawn = shared;
      },
    });
  };
}
