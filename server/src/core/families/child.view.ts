import { isEarlyReaderByAge, switchesAllowing, timedRulesAt, type Child } from '@pataca/domain';

import type { ColumnsOf } from '../../platform/database/model';
import { together, type Operand, type Queries, type Query } from '../../platform/database/query';
import { found } from '../../platform/refusal';

import { Children, type ChildRecord } from './child.model';
import { Guardians } from './guardian.model';
import { Guardianships } from './guardianship.model';

/** A feature's fields of `Child`. They are read in the same statement as the child. */
export type ChildPart = (child: ColumnsOf<ChildRecord>) => { [Field in keyof Child]?: Query<Child[Field]> };

export const guardiansPart: ChildPart = ({ id, holderId }) => ({
  guardians: Guardianships.all(
    { childId: id },
    {
      orderBy: 'createdAt',
      with: ({ guardianId }) => ({ holderId, fullName: Guardians.value('fullName', { id: guardianId }) }),
    },
  ).map((rows) =>
    rows.map((row) => ({
      id: row.guardianId,
      nickname: row.nickname ?? found(row.fullName).replace(/\s.*/s, ''),
      holder: row.guardianId === row.holderId,
    })),
  ),
});

function ownFields(child: ChildRecord, now: Date): Partial<Child> {
  return {
    id: child.id,
    firstName: child.firstName,
    birthDate: child.birthDate,
    avatarColor: child.avatarColor,
    picture: child.picture,
    earlyReader: child.earlyReader ?? isEarlyReaderByAge(child.birthDate, now),
    balanceCents: child.balanceCents,
    savedCents: child.savedCents,
    availableCents: child.balanceCents - child.savedCents,
    currency: 'BRL',
    status: child.status,
    revision: child.revision,
    rulesRevision: child.rulesRevision,
    rulesChangedBy: child.rulesChangedBy,
    ...timedRulesAt(child, now),
    categories: switchesAllowing(child.allowedCategories),
    unexplainedCount: child.unexplainedCount,
    createdAt: child.createdAt.toISOString(),
    consentedAt: child.consentedAt?.toISOString() ?? null,
    mediaErasedAt: child.mediaErasedAt?.toISOString() ?? null,
    erasedAt: child.erasedAt?.toISOString() ?? null,
  };
}

export function childView(id: Operand<string>, parts: ChildPart[], now: Date): Query<Child> {
  const partsOf = (child: ColumnsOf<ChildRecord>): Query<object> =>
    together(Object.assign({}, ...parts.map((part) => part(child))) as Queries);

  return Children.one({ id }, { with: (child) => ({ parts: partsOf(child) }) })
    .map(found)
    .map((child) => ({ ...ownFields(child, now), ...child.parts }) as Child);
}
