import { amendPin, readPin, storedPin, type PinRecord } from '@/features/session/credentials';
import { signOut } from '@/features/session/session.service';
import type { Thunk } from '@/store/phone-store';

import { hashPin } from './pin.service';

const FREE_TRIES = 4;
/** The waits go by the phone's clock, which anyone can move, so it is this count that bounds guessing. */
const MOST_TRIES = 10;
const FIRST_WAIT_MS = 30_000;

export type PinTries = Pick<PinRecord, 'wrongTries' | 'waitUntil'>;
export const NO_WRONG_TRIES: PinTries = { wrongTries: 0, waitUntil: 0 };

export function fullWaitMs(wrongTries: number): number {
  return wrongTries > FREE_TRIES
    ? FIRST_WAIT_MS * 2 ** (Math.min(wrongTries, MOST_TRIES - 1) - FREE_TRIES - 1)
    : 0;
}

/** Null while it is too early to warn. */
export function triesLeft({ wrongTries }: PinTries): number | null {
  return wrongTries > FREE_TRIES ? Math.max(1, MOST_TRIES - wrongTries) : null;
}

/** Cuts a wait down to its length if the clock has been set back. */
export function readPinTries(): Thunk<Promise<PinTries>> {
  return async (_dispatch, _getState, { phone }) => {
    const { wrongTries, waitUntil } = (await storedPin.read(phone.secrets)) ?? NO_WRONG_TRIES;
    const latest = Date.now() + fullWaitMs(wrongTries);
    if (waitUntil > latest) await amendPin(phone.secrets, { waitUntil: latest });
    return { wrongTries, waitUntil: Math.min(waitUntil, latest) };
  };
}

export function forgiveWrongPins(): Thunk {
  return (_dispatch, _getState, { phone }) => amendPin(phone.secrets, NO_WRONG_TRIES);
}

/** Works offline. Each wrong try past the fourth doubles the wait, and the tenth ends the sign-in. */
export function judgePin(pin: string): Thunk<Promise<{ right: true } | ({ right: false } & PinTries)>> {
  return async (dispatch, _getState, { phone }) => {
    const record = await readPin(phone.secrets);
    if (record.wrongTries > 0 && Date.now() < record.waitUntil)
      return { right: false, ...(await dispatch(readPinTries())) };
    if ((await hashPin(phone.crypto, pin, record.salt)) === record.hash) {
      if (record.wrongTries > 0) await dispatch(forgiveWrongPins());
      return { right: true };
    }
    const wrongTries = record.wrongTries + 1;
    const waitMs = fullWaitMs(wrongTries);
    const tries = { wrongTries, waitUntil: waitMs && Date.now() + waitMs };
    await (wrongTries < MOST_TRIES ? amendPin(phone.secrets, tries) : dispatch(signOut('wrongPins')));
    return { right: false, ...tries };
  };
}
