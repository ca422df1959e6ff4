import { hash, verify } from '@node-rs/argon2';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

/** Keyboards write an accent in two ways, and a hash from release 1 is of whichever was typed. */
export async function passwordMatches(typed: string, storedHash: string | null): Promise<boolean> {
  for (const form of new Set([typed.normalize(), typed.normalize('NFD'), typed])) {
    // Hashing anyway makes an unknown address take as long as a known one.
    if (storedHash === null) await hash(form);
    else if (await verify(storedHash, form)) return true;
  }
  return false;
}
