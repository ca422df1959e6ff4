import { boolean, instant, key, nullable, text, uuid } from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

export const PairingCodes = defineModel('pairing_codes', {
  code: key(text),
  childId: uuid,
  /** Who asked for it. */
  guardianId: uuid,
  expiresAt: instant,
  replaced: boolean,
  usedAt: nullable(instant),
  /** The device that it paired. */
  deviceId: nullable(uuid),
});
export type PairingCodeRecord = RowOf<typeof PairingCodes>;
