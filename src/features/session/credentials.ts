import { ROLES } from '@pataca/domain';
import { z } from 'zod';

import type { KeyValueStore } from '@/device/key-value.adapter';
import { farewellSchema } from '@/store/session.slice';
import { storedValue } from '@/store/stored-value';

export const storedSignIn = storedValue('sign-in', z.object({ token: z.string(), role: z.enum(ROLES) }));

const pinRecordSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  /** The hash that the server last acknowledged. It lags behind while a new PIN is on its way. */
  serverHash: z.string().nullable(),
  usesBiometrics: z.boolean(),
  wrongTries: z.int(),
  /** Epoch milliseconds. */
  waitUntil: z.number(),
});
export type PinRecord = z.infer<typeof pinRecordSchema>;

export const storedPin = storedValue('pin', pinRecordSchema);

export async function readPin(secrets: KeyValueStore): Promise<PinRecord> {
  const record = await storedPin.read(secrets);
  if (!record) throw new Error('No PIN is set on this phone');
  return record;
}

export async function amendPin(secrets: KeyValueStore, changes: Partial<PinRecord>): Promise<void> {
  await storedPin.write(secrets, { ...(await readPin(secrets)), ...changes });
}

const pairingAttemptSchema = z.object({ code: z.string(), pin: pinRecordSchema });
export type PairingAttempt = z.infer<typeof pairingAttemptSchema>;

/** Kept until the server's verdict is known, since only the same code with the same hash can be tried again. */
export const storedPairingAttempt = storedValue('pairing', pairingAttemptSchema);

/** Tokens that this phone has given up, until the server has ended them too. */
export const storedRetiredTokens = storedValue('retired', z.array(z.string()));

export const storedFarewell = storedValue('farewell', farewellSchema);

/** Kept in plain storage, which an uninstall clears, unlike the iOS keychain. */
export const storedInstallMark = storedValue('installed', z.literal(true));
