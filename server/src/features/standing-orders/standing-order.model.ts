import type { Frequency } from '@pataca/domain';

import {
  bigint,
  boolean,
  choice,
  date,
  integer,
  key,
  nullable,
  serial,
  text,
  uuid,
} from '../../platform/database/columns';
import { defineModel, type RowOf } from '../../platform/database/model';

/** In the order that they are paid on one date, so that a bonus is the one that the child saw coming. */
export const ORDER_ORIGINS = ['bonus', 'allowance'] as const;

/** What a guardian has agreed to pay again and again: an allowance, or a goal's bonus, which has the goal's id. */
export const StandingOrders = defineModel('standing_orders', {
  id: key(uuid),
  origin: key(choice<(typeof ORDER_ORIGINS)[number]>()),
  position: serial,
  childId: uuid,
  /** Who pays. */
  guardianId: uuid,
  /** 0 for a bonus, which follows from its goal. */
  amountCents: bigint,
  note: nullable(text),
  goalId: nullable(uuid),
  /** The part of an allowance that goes to the goal, or the part of the goal that is paid as a bonus. */
  percent: integer,
  every: choice<Frequency>(),
  day: integer,
  /** The first date that has not been dealt with. */
  nextDueOn: date,
  skipOn: nullable(date),
  unpaidOn: nullable(date),
  unpaidCents: bigint,
  paused: boolean,
  ended: boolean,
});
export type OrderRecord = RowOf<typeof StandingOrders>;
export type OrderKey = Pick<OrderRecord, 'id' | 'origin'>;

export const NOTHING_UNPAID = { unpaidOn: null, unpaidCents: 0 };
export const RUNNING = { ...NOTHING_UNPAID, skipOn: null, paused: false, ended: false };
export const PAUSED = { ...NOTHING_UNPAID, paused: true };
export const ENDED = { ...NOTHING_UNPAID, ended: true };
