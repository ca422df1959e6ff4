import { setTimeout as sleep } from 'node:timers/promises';

import { expect } from 'vitest';

import { newId } from '../../support/api';

import { accepted } from './retrying';
import { bankRow, transferRows } from './rows';

/** Below zero it takes money back. */
export async function send(guardian, child, cents, id = newId()) {
  const direction = cents > 0 ? 'to_child' : 'to_guardian';
  const order = { id, childId: child.id, amountCents: Math.abs(cents), direction, note: id };
  const { transfer } = await guardian.post('/transfers', order);
  return transfer ? transferRows(guardian, child, 'guardian', id, cents) : [];
}

export async function moveAtBank(bank, guardian, amountCents) {
  const [id, { bankAccountId }] = [newId(), guardian];
  const { outcome } = await bank({ id, type: 'account.moved', bankAccountId, amountCents });
  return outcome === 'ok' ? [bankRow(guardian, id, amountCents)] : [];
}

export const approve = (guardian, { id, kind }, more) =>
  guardian.post(`/requests/${id}/decision`, { decision: 'approve', kind, ...more });

export const TRANSFERS = {
  bankDeposit: ({ bank, second }, cents) => moveAtBank(bank, second, cents * 2),
  bankPayment: ({ bank, second }, cents) => moveAtBank(bank, second, -cents),
  transfer: ({ holder, child }, cents) => send(holder, child, cents),
  transferBySecondGuardian: ({ second, child }, cents) => send(second, child, cents),
  takeBack: ({ holder, child }, cents) => send(holder, child, -cents),

  async transferRacingItsCancellation({ holder, child }, cents) {
    const id = newId();
    const [rows, { transfer }] = await Promise.all([
      sleep(15).then(() => send(holder, child, cents, id)),
      sleep(cents % 50).then(() => accepted(holder.post(`/transfers/${id}/cancel`))),
    ]);
    expect(rows.length > 0).toBe(transfer !== null);
    return rows;
  },

  async requestApprovedByBothGuardians({ holder, second, child }, amountCents) {
    const { request } = await child.post('/requests', { id: newId(), amountCents, reason: 'Lanche' });
    if (!request) return [];
    const replies = await Promise.all([holder, second].map((guardian) => approve(guardian, request)));
    const payers = [holder, second].filter((_guardian, place) => replies[place].outcome === 'ok');
    expect(payers).toHaveLength(1);
    return transferRows(payers[0], child, 'request', request.id, amountCents);
  },

  async task({ holder, child }, rewardCents) {
    const task = { id: newId(), childId: child.id, title: 'Cama', rewardCents, repeat: 'once' };
    await accepted(holder.post('/tasks', task));
    const { request } = await child.post('/requests', { id: newId(), kind: 'task', taskId: task.id });
    if (!request) return [];
    await accepted(approve(holder, request));
    return transferRows(holder, child, 'task', request.id, rewardCents);
  },
};
