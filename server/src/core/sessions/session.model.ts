import { instant, integer, key, nullable, text, uuid } from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

/** A guardian's sign-in, or with `childId` a child's paired device. */
export const Sessions = defineModel('sessions', {
  id: key(uuid),
  tokenDigest: text,
  /** A further token that was handed out. Its first use ends the other. */
  nextTokenDigest: nullable(text),
  guardianId: uuid,
  childId: nullable(uuid),
  deviceLabel: nullable(text),
  pinDigest: nullable(text),
  wrongPins: integer,
  pushToken: nullable(text),
  createdAt: instant,
  lastUsedAt: instant,
});
export type SessionRecord = RowOf<typeof Sessions>;
