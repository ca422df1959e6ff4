import type { StopWatching } from '@/device/signals.adapter';
import { isUnderSystemDialog } from '@/device/system-dialog';
import type { Thunk } from '@/store/phone-store';
import { sessionChanged } from '@/store/session.slice';

const GRACE_MS = 60_000;

export function lockAfterAbsence(): Thunk<StopWatching> {
  return (dispatch, _getState, { phone }) => {
    let leftAt: number | null = null;
    return phone.signals.onForeground((inFront) => {
      const awayMs = inFront && leftAt !== null ? Date.now() - leftAt : 0;
      leftAt = inFront || isUnderSystemDialog() ? null : (leftAt ?? Date.now());
      // A clock that was set back is no way around the lock.
      if (awayMs >= GRACE_MS || awayMs < 0) dispatch(sessionChanged({ locked: true }));
    });
  };
}
