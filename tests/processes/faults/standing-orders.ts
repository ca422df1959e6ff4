import { lastPayableDate, scheduleDayOf } from '@pataca/domain';
import { expect } from 'vitest';

import { newId } from '../../support/api';

import { accepted } from './retrying';
import { goalRow, transferRows } from './rows';
import { moveSavings, openGoal } from './savings';
import { moveAtBank } from './transfers';

const today = () => lastPayableDate(new Date());

// Each of these two gives an order with the rows that it leaves once it is paid and ended, or null.

async function newAllowance({ saver, goalId }, payer, cents) {
  const id = newId();
  const terms = { amountCents: cents, every: 'week', day: scheduleDayOf('week', today()) };
  const allowance = { id, childId: saver.id, ...terms, goalId, savePercent: 10 };
  if ((await payer.post('/allowances', allowance)).outcome === 'too_many') return null;
  const rows = transferRows(payer, saver, 'allowance', id, cents);
  if (cents >= 10) rows.push(goalRow(goalId, 'allowance', null, Math.floor(cents / 10)));
  return { id, path: `/allowances/${id}`, name: 'allowance', payer, cents, rows };
}

async function newBonus({ saver }, payer, seedCents) {
  const id = await openGoal(payer, saver, { bonusPercent: 10 });
  if (!id) return null;
  const [path, cents] = [`/goals/${id}`, Math.ceil(seedCents / 10)];
  const saved = await moveSavings(payer, id, cents * 10);
  if (saved.length === 0) return accepted(payer.delete(path)).then(() => null);
  const rows = [
    ...saved,
    ...transferRows(payer, saver, 'bonus', id, cents),
    goalRow(id, 'bonus', null, cents),
    goalRow(id, 'closing', null, -cents * 11),
  ];
  return { id, path, name: 'bonus', payer, cents, rows };
}

const makeDue = ({ database }, { id }) =>
  database.query('UPDATE standing_orders SET "nextDueOn" = $1 WHERE id = $2', [today(), id]);

/** Ending an allowance or closing a goal pays what is due, unless either server's due work got there first. */
const end = ({ payer, path }) => accepted(payer.delete(path));

async function endOrLeave(order) {
  if (order.cents % 3 === 0) await end(order);
  else order.payer.orders.push(order);
  return order.rows;
}

/** Ends the orders that this guardian left to the servers. It waits for them to pay the first of each kind. */
export async function endOrdersOf({ database, paidByDueWork }, payer) {
  for (const order of payer.orders.splice(0)) {
    const payments = async () =>
      (await database.query('SELECT FROM transfers WHERE "orderId" = $1', [order.id])).rowCount;
    if (!paidByDueWork.has(order.name))
      await expect.poll(payments, { timeout: 60_000, interval: 100 }).toBe(1);
    paidByDueWork.add(order.name);
    await end(order);
  }
}

const paidOnTime = (newOrder) => async (family, cents) => {
  await endOrdersOf(family, family.holder);
  const order = await newOrder(family, family.holder, cents);
  if (!order) return [];
  await makeDue(family, order);
  return endOrLeave(order);
};

/** The payer has nothing until the bank sends just enough, so a family's missed payments take turns. */
const paidOnDeposit = (newOrder) => (family, cents) =>
  family.inTurn(async () => {
    const { bank, penniless } = family;
    await endOrdersOf(family, penniless);
    const order = await newOrder(family, penniless, cents);
    if (!order) return [];
    await makeDue(family, order);
    // Any edit tries to pay what is due.
    const { child } = await accepted(penniless.patch(order.path, {}));
    const { unpaidCents } = [...child.allowances, ...child.goals].find(({ id }) => id === order.id);
    expect(unpaidCents).toBe(order.cents);
    const rows = [...order.rows, ...(await moveAtBank(bank, penniless, order.cents))];
    return endOrLeave({ ...order, name: `missed ${order.name}`, rows });
  });

export const STANDING_ORDERS = {
  allowance: paidOnTime(newAllowance),
  bonusAndClosingItsGoal: paidOnTime(newBonus),
  missedAllowance: paidOnDeposit(newAllowance),
  missedBonus: paidOnDeposit(newBonus),
};
