import type { Picture, RequestKind, RequestStatus } from '@pataca/domain';

import {
  bigint,
  boolean,
  choice,
  date,
  instant,
  key,
  nullable,
  serial,
  text,
  uuid,
} from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

export const Requests = defineModel('requests', {
  id: key(uuid),
  /** What pages go by. */
  position: serial,
  childId: uuid,
  revision: bigint,
  kind: choice<RequestKind>(),
  entryId: nullable(uuid),
  cardId: nullable(uuid),
  goalId: nullable(uuid),
  taskId: nullable(uuid),
  doneOn: nullable(date),
  /** Two requests of one kind and subject ask for the same thing. */
  subject: nullable(text),
  /** Whether lists and changes carry it. */
  listed: boolean,
  amountCents: bigint,
  reason: text,
  picture: nullable(choice<Picture>()),
  status: choice<RequestStatus>(),
  approvedAmountCents: nullable(bigint),
  guardianReply: nullable(text),
  /** A digest of the approval's other choices, which tells a repeat from another answer. */
  terms: nullable(text),
  createdAt: instant,
  expiresAt: nullable(instant),
  decidedAt: nullable(instant),
  decidedBy: nullable(uuid),
});
export type RequestRecord = RowOf<typeof Requests>;
export type NewRequest = Omit<RequestRecord, 'position'>;
