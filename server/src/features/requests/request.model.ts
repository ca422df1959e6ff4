import type { Picture, RequestStatus } from '@pataca/domain';

import { bigint, choice, instant, key, nullable, serial, text, uuid } from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

export const Requests = defineModel('requests', {
  id: key(uuid),
  /** What pages go by. */
  position: serial,
  childId: uuid,
  revision: bigint,
  amountCents: bigint,
  reason: text,
  picture: nullable(choice<Picture>()),
  status: choice<RequestStatus>(),
  approvedAmountCents: nullable(bigint),
  guardianReply: nullable(text),
  createdAt: instant,
  decidedAt: nullable(instant),
});
export type RequestRecord = RowOf<typeof Requests>;
