import { randomUUID } from 'node:crypto';

import { lastPayableDate } from '@pataca/domain';

import type { Core } from '../../core/core';
import { Guardians } from '../../core/families/guardian.model';
import { listOf } from '../../platform/database/query';
import { jobOverRows } from '../../platform/job-over-rows';

import { runningOrder, standingOrders } from './standing-order';
import { ORDER_ORIGINS, StandingOrders, type OrderRecord } from './standing-order.model';

const EVERY = { seconds: 5 };

/** Orders of the oldest date alone, so that a balance which cannot cover every date goes to the earliest. */
async function findDue(
  { database }: Core,
  now: Date,
  limit: number,
  isWanted: (row: OrderRecord) => boolean,
): Promise<OrderRecord[]> {
  const due = { ended: false, nextDueOn: { lte: lastPayableDate(now) } };
  const lists = await database.read(
    listOf(
      ORDER_ORIGINS.map((origin) => StandingOrders.all({ ...due, origin }, { orderBy: 'nextDueOn', limit })),
    ),
  );
  const orders = lists.flat().filter(isWanted);
  const [oldest] = orders.sort((one, other) => one.nextDueOn.localeCompare(other.nextDueOn));
  if (!oldest) return [];
  const { origin, nextDueOn } = oldest;
  const first = orders.filter((order) => order.origin === origin && order.nextDueOn === nextDueOn);
  if (first.length < limit) return first.sort((one, other) => one.position - other.position);

  // With more than a batch to do, each process starts anywhere, so that they seldom try the same orders.
  const anywhere = await database.read(
    StandingOrders.all(
      { ended: false, origin, nextDueOn, id: { gte: randomUUID() } },
      { orderBy: 'id', limit },
    ),
  );
  return anywhere.length === limit ? anywhere : first;
}

function payDate({ ledger }: Core, due: OrderRecord): Promise<void> {
  return ledger.book(
    (booking) => {
      booking.subjects.add(due.guardianId).add(due.childId);
      return { order: runningOrder(booking, due) };
    },
    ({ order }) => {
      if (order?.row.nextDueOn === due.nextDueOn) order.takeNextDate();
    },
  );
}

function payArrears({ ledger }: Core, guardianId: string): Promise<void> {
  return ledger.book(
    (booking) => ({
      bank: booking.guardian(guardianId),
      unpaid: standingOrders(booking, { guardianId, unpaidOn: { ne: null } }),
    }),
    ({ bank, unpaid }) => {
      unpaid.sort(
        ({ row: one }, { row: other }) =>
          `${one.unpaidOn}`.localeCompare(`${other.unpaidOn}`) || one.position - other.position,
      );
      for (const order of unpaid) order.payUnpaid();
      bank.change({ arrears: unpaid.some(({ row }) => row.unpaidOn) ? 'short' : null });
    },
  );
}

export function payStandingOrders(core: Core): void {
  const { database, dueWork, log } = core;
  dueWork.add(
    jobOverRows<OrderRecord>(log, {
      name: 'pay standing orders',
      every: EVERY,
      find: (now, limit, isWanted) => findDue(core, now, limit, isWanted),
      work: (due) => payDate(core, due),
    }),
  );
  dueWork.add(
    jobOverRows(log, {
      name: 'pay arrears',
      every: EVERY,
      find: (_now, limit) => database.read(Guardians.all({ arrears: 'funded' }, { limit })),
      work: ({ id }) => payArrears(core, id),
    }),
  );
}
