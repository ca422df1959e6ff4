import type { Entry } from '@pataca/domain';

import { bigint, choice, instant, key, nullable, text, uuid } from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

/** A child's statement. Its amounts add up to the balance. */
export const Entries = defineModel('entries', {
  id: key(uuid),
  childId: uuid,
  sequence: bigint,
  revision: bigint,
  kind: choice<Entry['kind']>(),
  cause: nullable(choice<'clearing' | 'credit'>()),
  /** The transfer or the purchase. */
  refId: uuid,
  amountCents: bigint,
  balanceAfterCents: bigint,
  occurredAt: instant,
});
export type EntryRecord = RowOf<typeof Entries>;

/** The same for a guardian's bank balance. */
export const BankMovements = defineModel('bank_movements', {
  id: key(uuid),
  guardianId: uuid,
  source: choice<'bank' | 'transfer'>(),
  refId: text,
  amountCents: bigint,
  createdAt: instant,
});
export type BankMovementRecord = RowOf<typeof BankMovements>;
