import type { Operand, Query } from '../../platform/database/query';
import { found, Refusal } from '../../platform/refusal';

import { Children, type ChildRecord } from './child.model';
import { Guardianships } from './guardianship.model';

/** A guardian, or with `childId` a child on a device that this guardian paired. */
export interface Caller {
  guardianId: string;
  childId: string | null;
}

export interface ChildCaller extends Caller {
  childId: string;
}

/** `system` is a partner's event or due work. */
export type Actor = Caller | 'system';

/** Who may do a thing: the child and all of its guardians, or only the one who opened the account. */
export type Right = 'family' | 'holder';

export interface GuardedChild extends ChildRecord {
  guardianIds: string[];
}

/** An erased account comes back only while a later charge is unpaid. */
function isGone({ erasedAt, balanceCents }: Pick<ChildRecord, 'erasedAt' | 'balanceCents'>): boolean {
  return erasedAt !== null && balanceCents >= 0;
}

/** The one rule of who may do what to a child. Which role may call a route at all is said by the route. */
export function may(actor: Actor, right: Right, child: GuardedChild): boolean {
  if (actor === 'system') return true;
  if (isGone(child)) return false;
  if (actor.childId !== null) return right === 'family' && actor.childId === child.id;
  return right === 'family'
    ? child.guardianIds.includes(actor.guardianId)
    : child.holderId === actor.guardianId;
}

/** Another family's child, or a sibling, is answered like one that does not exist. */
export function childFor(actor: Actor, id: Operand<string>, right: Right = 'family'): Query<GuardedChild> {
  const guardianIdsOf = (childId: Query<string>): Query<string[]> =>
    Guardianships.all({ childId }).map((rows) => rows.map(({ guardianId }) => guardianId));

  return Children.one({ id }, { with: (child) => ({ guardianIds: guardianIdsOf(child.id) }) }).map((row) => {
    const child = found(row);
    if (!may(actor, 'family', child)) throw new Refusal('not_found');
    if (!may(actor, right, child)) throw new Refusal('forbidden', "Only the account's holder may do this");
    return child;
  });
}

/** Asks something of each child that the caller may see, in no particular order. */
export function eachChildOf<Result>(
  { guardianId, childId }: Caller,
  ask: (childId: Operand<string>) => Query<Result>,
): Query<Result[]> {
  if (childId !== null) return ask(childId).map((answer) => [answer]);
  return Guardianships.all(
    { guardianId },
    {
      with: ({ childId: id }) => ({
        answer: ask(id),
        erasedAt: Children.value('erasedAt', { id }),
        balanceCents: Children.value('balanceCents', { id }).map(found),
      }),
    },
  ).map((rows) => rows.filter((row) => !isGone(row)).map(({ answer }) => answer));
}

/** Such a holder may repeat the call that made the account go, though they can no longer see it. */
export function holdsErased({ guardianId }: Caller, childId: string): Query<boolean> {
  return Children.one({ id: childId }).map(
    (child) => child?.holderId === guardianId && child.erasedAt !== null,
  );
}
