import { hash, verify } from '@node-rs/argon2';

import { Share } from '../../platform/share';

// Hashing uses the same four threads as photos, files and name look-ups, so it gets one of them.
const hashing = new Share({ atOnce: 1, mostWaiting: 100, longestWaitMs: 5_000 });
const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> => hashing.take('everyone', work);

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(password.normalize()));
}

/** Keyboards write an accent in two ways, and a hash from release 1 is of whichever was typed. */
export async function passwordMatches(typed: string, storedHash: string | null): Promise<boolean> {
  for (const form of new Set([typed.normalize(), typed.normalize('NFD'), typed])) {
    // Hashing anyway makes an unknown address take as long as a known one.
    if (storedHash === null) await inTurn(() => hash(form));
    else if (await inTurn(() => verify(storedHash, form))) return true;
  }
  return false;
}
