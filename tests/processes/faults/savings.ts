import { MAX_AMOUNT_CENTS } from '@pataca/domain';

import { newId } from '../../support/api';

import { accepted } from './retrying';
import { goalRow } from './rows';
import { approve } from './transfers';

/** Gives its id, or null if the child has too many. */
export async function openGoal(guardian, child, more) {
  const goal = { id: newId(), childId: child.id, name: 'Bola', targetCents: MAX_AMOUNT_CENTS, ...more };
  return (await guardian.post('/goals', goal)).outcome === 'ok' ? goal.id : null;
}

export async function moveSavings(guardian, goalId, amountCents) {
  const id = newId();
  const { outcome } = await guardian.post(`/goals/${goalId}/moves`, { id, amountCents });
  return outcome === 'ok' ? [goalRow(goalId, 'guardian', id, amountCents)] : [];
}

export const SAVINGS = {
  guardianSaves: ({ holder, goalId }, cents) => moveSavings(holder, goalId, cents),
  guardianFrees: ({ second, goalId }, cents) => moveSavings(second, goalId, -cents),

  async childSaves({ saver, goalId }, amountCents) {
    const { request } = await saver.post('/requests', { id: newId(), kind: 'save', goalId, amountCents });
    return request ? [goalRow(goalId, 'request', request.id, amountCents)] : [];
  },

  async childWithdraws({ holder, saver, goalId }, amountCents) {
    const { request } = await saver.post('/requests', { id: newId(), kind: 'withdraw', goalId, amountCents });
    if (!request) return [];
    if ((await approve(holder, request)).outcome === 'ok')
      return [goalRow(goalId, 'request', request.id, -amountCents)];
    await accepted(saver.post(`/requests/${request.id}/cancel`));
    return [];
  },
};
