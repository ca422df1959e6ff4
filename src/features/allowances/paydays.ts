import {
  bonusCentsOf,
  daysAfter,
  dueDateAfter,
  dueDatesFrom,
  lastPayableDate,
  saoPauloDate,
  type Allowance,
  type Child,
  type Guardian,
} from '@pataca/domain';

const WARNING_DAYS = 2;

/** Its first date that is still to come. A phone that was offline may hold an older `nextDueOn`. */
export function comingDate(allowance: Allowance, now: Date): string {
  const passed = lastPayableDate(now);
  return allowance.nextDueOn > passed ? allowance.nextDueOn : dueDateAfter(allowance, passed);
}

/** The next date on which it is to be paid, or null while it is paused. */
export function nextPayday(allowance: Allowance, now: Date): string | null {
  if (allowance.paused) return null;
  const date = comingDate(allowance, now);
  return date === allowance.skipOn ? dueDateAfter(allowance, date) : date;
}

/** The soonest date that can be promised, with all that comes on it. An allowance that is behind promises nothing. */
export function promisedPayday({ allowances }: Child, now: Date): { date: string; cents: number } | null {
  const reliable = allowances.filter(({ unpaidOn }) => !unpaidOn);
  const [date] = reliable.flatMap((allowance) => nextPayday(allowance, now) ?? []).sort();
  if (!date) return null;
  const paid = reliable.filter((allowance) => nextPayday(allowance, now) === date);
  return { date, cents: paid.reduce((total, { amountCents }) => total + amountCents, 0) };
}

interface Payment {
  child: Child;
  origin: 'allowance' | 'bonus';
  /** The allowance's, or the goal's. */
  id: string;
  date: string;
  cents: number;
  missed?: true;
}

function paymentsOwed(child: Child, guardianId: string, until: string): Payment[] {
  const payments: Payment[] = [];
  for (const allowance of child.allowances) {
    const { id, unpaidOn, unpaidCents, nextDueOn, skipOn, amountCents } = allowance;
    if (allowance.guardianId !== guardianId || allowance.paused) continue;
    const payment = { child, id, origin: 'allowance' } as const;
    if (unpaidOn) payments.push({ ...payment, date: unpaidOn, cents: unpaidCents, missed: true });
    for (const date of dueDatesFrom(allowance, nextDueOn, 2))
      if (date !== skipOn) payments.push({ ...payment, date, cents: amountCents });
  }
  for (const goal of child.goals.filter(({ bonusGuardianId }) => bonusGuardianId === guardianId)) {
    const payment = { child, id: goal.id, origin: 'bonus' } as const;
    if (goal.unpaidOn)
      payments.push({ ...payment, date: goal.unpaidOn, cents: goal.unpaidCents, missed: true });
    if (goal.bonusDueOn) payments.push({ ...payment, date: goal.bonusDueOn, cents: bonusCentsOf(goal) });
  }
  return payments.filter(({ date }) => date <= until);
}

export interface Shortfall {
  /** The first payment that the balance does not reach. */
  payment: Payment;
  /** What it takes to cover that one and all the others. */
  missingCents: number;
}

/** Compares the bank balance with all that this guardian owes, for every child, by the day after tomorrow. */
export function shortfallOf(guardian: Guardian, children: Child[], now: Date): Shortfall | null {
  const until = daysAfter(saoPauloDate(now), WARNING_DAYS);
  const owed = children.flatMap((child) => paymentsOwed(child, guardian.id, until));
  let leftCents = guardian.balanceCents;
  let payment: Payment | undefined;
  for (const each of owed.sort((one, other) => one.date.localeCompare(other.date))) {
    leftCents -= each.cents;
    if (leftCents < 0) payment ??= each;
  }
  return payment ? { payment, missingCents: -leftCents } : null;
}
