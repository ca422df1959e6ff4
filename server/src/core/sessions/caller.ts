import { Refusal } from '../../platform/refusal';

/** Who is calling: a guardian, or with `childId` one of that guardian's children. */
export interface Caller {
  guardianId: string;
  childId: string | null;
}

export interface ChildCaller extends Caller {
  childId: string;
}

export function maySee(caller: Caller, child: { id: string; guardianId: string }): boolean {
  return child.guardianId === caller.guardianId && (caller.childId ?? child.id) === child.id;
}

/** Another family's child, or a sibling, is answered like one that does not exist. */
export function visibleChild<Seen extends { id: string; guardianId: string }>(
  caller: Caller,
  child: Seen | null,
): Seen {
  if (!child || !maySee(caller, child)) throw new Refusal('not_found');
  return child;
}
