import type { MoveOrigin, Picture } from '@pataca/domain';

import {
  bigint,
  boolean,
  choice,
  instant,
  key,
  nullable,
  serial,
  text,
  uuid,
} from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

export const Goals = defineModel('goals', {
  id: key(uuid),
  position: serial,
  childId: uuid,
  /** The child's wish that it came from, which keeps its photo. */
  requestId: nullable(uuid),
  name: text,
  picture: nullable(choice<Picture>()),
  targetCents: bigint,
  savedCents: bigint,
  closed: boolean,
});
export type GoalRecord = RowOf<typeof Goals>;

/** A goal's moves add up to what it holds. */
export const GoalMoves = defineModel('goal_moves', {
  // A move that a request caused has the request's id, which a guardian could also choose for one.
  id: key(uuid),
  origin: key(choice<MoveOrigin>()),
  position: serial,
  goalId: uuid,
  childId: uuid,
  amountCents: bigint,
  /** Who made it, when its origin is `guardian`. */
  guardianId: nullable(uuid),
  createdAt: instant,
});
