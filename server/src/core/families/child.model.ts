import type { AvatarColor, Category, Child, Limit, Pass, Picture, RulesSeries } from '@pataca/domain';

import {
  bigint,
  boolean,
  choice,
  date,
  instant,
  integer,
  json,
  key,
  nullable,
  text,
  textList,
  uuid,
} from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

export const Children = defineModel('children', {
  id: key(uuid),
  /** The guardian who opened the account. */
  holderId: uuid,
  firstName: text,
  birthDate: date,
  avatarColor: choice<AvatarColor>(),
  picture: nullable(choice<Picture>()),
  /** Null until a guardian chooses, and meanwhile it goes by age. */
  earlyReader: nullable(boolean),
  status: choice<Child['status']>(),
  balanceCents: bigint,
  /** The part of the balance that is set aside. */
  savedCents: bigint,
  allowAbroad: boolean,
  abroadUntil: nullable(date),
  allowedCategories: textList<Category>(),
  // A card decision reads and writes this row anyway, so here these two cost it no other.
  limits: json<Limit[]>(),
  passes: json<Pass[]>(),
  newestCardId: nullable(uuid),
  // Kept as counts, so that reading them costs the same however long the history. Files count once attached.
  unexplainedCount: integer,
  explanationCount: integer,
  requestCount: integer,
  audioCount: integer,
  photoCount: integer,
  lastSequence: bigint,
  rulesRevision: bigint,
  rulesChangedBy: nullable(uuid),
  /** Of the call that made that revision. */
  rulesSeries: nullable(json<RulesSeries>()),
  revision: bigint,
  createdAt: instant,
  consentedAt: nullable(instant),
  consentedBy: nullable(uuid),
  mediaErasedAt: nullable(instant),
  erasedAt: nullable(instant),
});
export type ChildRecord = RowOf<typeof Children>;
