import { saoPauloDate } from '@pataca/domain';
import { expect } from 'vitest';

import { newId } from './api';
import { instantOf } from './saver';

const [TARGET, ALLOWANCE, REWARD] = [7000, 2501, 6000];

/** So that the first week which passes brings a bonus. */
export const startLateInMonth = ({ clock }) =>
  clock?.set(instantOf(saoPauloDate(new Date()).replace(/\d\d$/, '26')));

/** A goal with a bonus of 10%, and an allowance on Mondays, half of which goes to it. */
export async function setUpPocketMoney(server, { guardian, child }) {
  const [goalId, childId] = [newId(), child.id];
  await guardian.post('/goals', { id: goalId, childId, name: 'Bola', targetCents: TARGET, bonusPercent: 10 });
  await guardian.post('/allowances', {
    id: newId(),
    childId,
    amountCents: ALLOWANCE,
    every: 'week',
    day: 1,
    goalId,
    savePercent: 50,
  });
  return { server, goalId };
}

function pay(model, order) {
  if (order.cents > model.bank) return;
  model.move(order.cents);
  model.saved += Math.max(0, Math.min(order.toSave, TARGET - model.saved, model.child - model.saved));
  model.unpaid = model.unpaid.filter((other) => other !== order);
}

function fallDue(model, order) {
  model.unpaid = [...model.unpaid.filter(({ name }) => name !== order.name), order];
  pay(model, order);
}

/** To follow every operation, since many of them bring money to the bank. */
export async function payArrears({ server }, model) {
  if (model.unpaid.length === 0) return;
  await server.services.dueWork.catchUp();
  for (const order of model.unpaid) pay(model, order);
}

async function askAndApprove({ guardian, child }, twice, wish, amountCents) {
  const { request } = await twice((id) => child.post('/requests', { id, ...wish }));
  if (!request) return;
  await twice(() =>
    guardian.post(`/requests/${request.id}/decision`, { decision: 'approve', kind: wish.kind, amountCents }),
  );
  await child.post(`/requests/${request.id}/cancel`);
}

export const POCKET_MONEY_OPERATIONS = {
  async save({ child, goalId }, model, cents, twice) {
    await twice((id) => child.post('/requests', { id, kind: 'save', goalId, amountCents: cents }));
    if (!model.closed && model.saved + cents <= Math.min(model.child, TARGET)) model.saved += cents;
  },
  async free(family, model, cents, twice) {
    const amountCents = Math.ceil(cents / 3);
    await askAndApprove(family, twice, { kind: 'withdraw', goalId: family.goalId, amountCents });
    if (amountCents <= model.saved) model.saved -= amountCents;
  },
  async earn(family, model, cents, twice) {
    const task = {
      id: newId(),
      childId: family.child.id,
      title: 'Cama',
      rewardCents: REWARD,
      repeat: 'once',
    };
    await family.guardian.post('/tasks', task);
    await askAndApprove(family, twice, { kind: 'task', taskId: task.id }, cents);
    if (!model.closed && cents <= model.bank) model.move(cents);
  },
  /** A production server's clock cannot be moved. */
  async waitAWeek({ server, guardian }, model) {
    if (!server.clock) return;
    const start = server.clock.now().getTime();
    for (let days = 1; days <= 7 && !model.closed; days++) {
      const day = new Date(start + days * 86_400_000);
      if (day.getUTCDate() === 1) {
        for (const purchase of model.purchases) purchase.lastMonth = true;
        const cents = Math.min(Math.floor(model.saved / 10), TARGET - model.saved);
        fallDue(model, { name: 'bonus', cents, toSave: cents });
      }
      if (day.getUTCDay() === 1) fallDue(model, { name: 'allowance', cents: ALLOWANCE, toSave: 1250 });
    }
    model.pass = 0;
    server.clock.advanceMinutes(7 * 24 * 60);
    await Promise.all([guardian.get('/me'), server.services.dueWork.catchUp()]);
  },
};

/** Cuts the history at an entry. Each side must add up by itself, and begin where the other ends. */
export async function checkSummaries({ guardian, child }, model, cutAt) {
  const summary = (from, to) => guardian.get(`/statement/summary?childId=${child.id}&from=${from}&to=${to}`);
  const [before, after] = [
    await summary('2020-01-01T00:00:00Z', cutAt),
    await summary(cutAt, '2999-01-01T00:00:00Z'),
  ];
  for (const {
    openingCents,
    gotCents,
    earnedCents,
    refundedCents,
    spentCents,
    takenBackCents,
    closingCents,
  } of [before, after])
    expect(openingCents + gotCents + earnedCents + refundedCents - spentCents - takenBackCents).toBe(
      closingCents,
    );
  expect([before.openingCents, before.closingCents, after.closingCents]).toEqual([
    0,
    after.openingCents,
    model.child,
  ]);
  expect(before.savedCents + after.savedCents).toBe(model.saved);
}
