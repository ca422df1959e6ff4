import type { StopWatching } from '@/device/signals.adapter';
import { isUnderSystemDialog } from '@/device/system-dialog';
import { signOut } from '@/features/session/session.service';
import type { Thunk } from '@/store/phone-store';
import { sessionChanged } from '@/store/session.slice';

const GRACE_MS = 60_000;
/** Long enough to read a dialog, but the screen can also go dark under one. */
const DIALOG_GRACE_MS = 5 * GRACE_MS;

/** A sign-in that has no PIN yet cannot be locked, so it ends. */
export function lock(): Thunk<void> {
  return (dispatch, getState, { phone }) => {
    const { role, hasPin } = getState().session;
    if (hasPin) dispatch(sessionChanged({ locked: true }));
    else if (role) dispatch(signOut('noPin')).catch(phone.reportCrash);
  };
}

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
      if (grace && (now >= grace.until || now < grace.from)) dispatch(lock());
      grace = null;
    });
  };
}
