import { bonusCentsOf, dueDateAfter, lastPayableDate, percentOf } from '@pataca/domain';

import { bookTransfer } from '../../core/ledger/book-transfer';
import type { Booking } from '../../core/ledger/booking';
import type { ChildAccount } from '../../core/ledger/child-account';
import type { GuardianAccount } from '../../core/ledger/guardian-account';
import { mailGuardian } from '../../core/ledger/mail';
import type { Query, Where } from '../../platform/database/query';
import { givenFields } from '../../platform/database/writes';
import { found } from '../../platform/refusal';
import { Goals, type GoalRecord } from '../goals/goal.model';
import { saveUpTo } from '../goals/savings';

import { missedPaymentLetters } from './standing-order.letters';
import { NOTHING_UNPAID, StandingOrders, type OrderKey, type OrderRecord } from './standing-order.model';

/** An order with its two accounts and its goal, as one booking read them and has changed them since. */
export class StandingOrder {
  constructor(
    public row: OrderRecord,
    private readonly bank: GuardianAccount,
    private readonly account: ChildAccount,
    public goal: GoalRecord | null,
  ) {}

  private get isDue(): boolean {
    return this.row.nextDueOn <= lastPayableDate(this.account.booking.now);
  }

  change(fields: Partial<OrderRecord>): void {
    const { id, origin } = this.row;
    this.row = { ...this.row, ...givenFields(fields) };
    this.account.booking.update(StandingOrders, { id, origin }, fields);
  }

  /** Does all that time and the payer's balance call for. */
  settle(): void {
    while (this.isDue) this.takeNextDate();
    this.payUnpaid();
  }

  /** The date moves on in the commit that pays it, which is why it is paid once. An older unpaid date lapses. */
  takeNextDate(): void {
    const { nextDueOn: dueOn, paused, skipOn } = this.row;
    const cents = paused || dueOn === skipOn ? 0 : this.centsDue();
    const nextDueOn = dueDateAfter(this.row, dueOn);
    this.change({ ...NOTHING_UNPAID, nextDueOn });
    if (cents === 0 || this.pay(dueOn, cents)) return;

    this.change({ unpaidOn: dueOn, unpaidCents: cents });
    this.bank.change({ arrears: this.bank.guardian.arrears ?? 'short' });
    // After downtime only the newest date can still be paid, so only that one is told of.
    if (this.isDue) return;
    const { booking, child } = this.account;
    mailGuardian(booking, this.bank.guardian, missedPaymentLetters(child.firstName, this.row), child.id);
  }

  payUnpaid(): void {
    const { unpaidOn, unpaidCents } = this.row;
    if (unpaidOn && !this.isDue && this.pay(unpaidOn, unpaidCents)) this.change(NOTHING_UNPAID);
  }

  private centsDue(): number {
    const { origin, amountCents, percent } = this.row;
    return origin === 'bonus' ? bonusCentsOf({ ...found(this.goal), bonusPercent: percent }) : amountCents;
  }

  /** False, with nothing recorded, when the payer is short. */
  private pay(dueOn: string, amountCents: number): boolean {
    const { bank, account, goal, row } = this;
    if (amountCents > bank.guardian.balanceCents) return false;
    const { id: orderId, origin } = row;
    const [note, savedPercent] = origin === 'bonus' ? [goal?.name, 100] : [row.note, row.percent];
    bookTransfer(bank, account, { direction: 'to_child', amountCents, note, origin, orderId, dueOn });
    if (goal) saveUpTo(account, goal, percentOf(amountCents, savedPercent), origin);
    return true;
  }
}

/** It checks no caller's right, so read the child for the caller too. */
export function standingOrders(booking: Booking, where: Where<OrderRecord>): Query<StandingOrder[]> {
  return StandingOrders.all(where, {
    with: ({ guardianId, childId, goalId }) => ({
      bank: booking.guardian(guardianId),
      account: booking.child('system', childId),
      goal: Goals.one({ id: goalId }),
    }),
  }).map((rows) => {
    // Orders that feed one goal must see what each other put in.
    const goals = new Map(rows.map(({ goalId, goal }) => [goalId, goal]));
    return rows.map((row) => new StandingOrder(row, row.bank, row.account, goals.get(row.goalId) ?? null));
  });
}

/** Null if there is none, or it has ended. */
export function runningOrder(booking: Booking, { id, origin }: OrderKey): Query<StandingOrder | null> {
  return standingOrders(booking, { id, origin }).map(([order]) =>
    order?.row.ended === false ? order : null,
  );
}
