import { instant, key, nullable, text, uuid } from '../../platform/database/columns';
import { defineModel } from '../../platform/database/model';

export const Invitations = defineModel('invitations', {
  /** Of the code together with the address, so that neither is stored, and one is useless without the other. */
  digest: key(text),
  childId: uuid,
  expiresAt: instant,
  acceptedBy: nullable(uuid),
});
