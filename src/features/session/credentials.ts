import { ROLES } from '@pataca/domain';
import { z } from 'zod';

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

/** Kept in plain storage, which an uninstall clears, unlike the iOS keychain. */
export const storedInstallMark = storedValue('installed', z.literal(true));
