import type { Language } from '@pataca/domain';

import { bigint, choice, instant, key, nullable, text, uuid } from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

export const Guardians = defineModel('guardians', {
  id: key(uuid),
  bankAccountId: text,
  fullName: text,
  email: text,
  /** When the bank says that the name and address took effect. */
  detailsAsOf: nullable(instant),
  passwordHash: nullable(text),
  language: choice<Language>(),
  balanceCents: bigint,
  /** `short` once a standing payment is missed, and `funded` when money has come in since the last try. */
  arrears: nullable(choice<'short' | 'funded'>()),
  revision: bigint,
  createdAt: instant,
  lastSignInAt: nullable(instant),
});
export type GuardianRecord = RowOf<typeof Guardians>;
