import type { IssuerNews } from '@pataca/domain';

import { json, key, nullable, serial, uuid } from '../../platform/database/columns';
import { defineModel } from '../../platform/database/model';

/** What the card issuer has yet to hear. */
export const Notices = defineModel('notices', {
  id: key(uuid),
  position: serial,
  cardId: uuid,
  news: json<IssuerNews>(),
  /** A guardian's note is read from its dispute, so that it is stored in one place. */
  disputeId: nullable(uuid),
});
