import type { StopWatching } from '@/device/signals.adapter';
import { isUnderSystemDialog } from '@/device/system-dialog';
import type { Thunk } from '@/store/phone-store';
import { sessionChanged } from '@/store/session.slice';

const GRACE_MS = 60_000;
/** Long enough to read a dialog, but the screen can also go dark under one. */
const DIALOG_GRACE_MS = 5 * GRACE_MS;

export function lockAfterAbsence(): Thunk<StopWatching> {
  return (dispatch, _getState, { phone }) => {
    let grace: { from: number; until: number } | null = null;
    return phone.signals.onForeground((inFront) => {
      const now = Date.now();
      if (!inFront) {
        grace ??= { from: now, until: now + (isUnderSystemDialog() ? DIALOG_GRACE_MS : GRACE_MS) };
        return;
      }
      // Before `from` means that the clock was set back.
      if (grace && (now >= grace.until || now < grace.from)) dispatch(sessionChanged({ locked: true }));
      grace = null;
    });
  };
}
