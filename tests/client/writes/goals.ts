import { closeGoal, editGoal, moveSavings, openGoal, thenCloseGoal } from '@/features/goals/goal-commands';
import { approveRequest } from '@/features/requests/answer-commands';

import { newId } from '../../support/api';

const terms = { name: 'Bicicleta', targetCents: 30_000, picture: 'bicycle', bonusPercent: 2 };
const stored = async (child) => (await child.state()).goals;

async function prepare({ guardian, child }) {
  const goal = { id: newId(), childId: child.id, ...terms };
  await guardian.post('/goals', goal);
  await guardian.post(`/goals/${goal.id}/moves`, { id: newId(), amountCents: 1000 });
  const { request } = await child.ask(1000, { kind: 'withdraw', goalId: goal.id });
  return { goal, request, id: newId() };
}
const row = { family: { childCents: 5000 }, prepare };

export default [
  {
    says: 'Open “Bicicleta” for Luna',
    call: 'openGoal',
    prepare: () => ({ id: newId() }),
    command: ({ child, id }) => openGoal({ id, childId: child.id, ...terms }),
    onServer: async ({ child }) => (await stored(child)).length,
  },
  {
    ...row,
    says: "Change Luna's goal “Bicicleta”",
    call: 'editGoal',
    command: ({ goal }) => editGoal(goal, { bonusPercent: 0 }),
    onServer: async ({ child }) => (await stored(child))[0].bonusPercent === 0,
  },
  {
    ...row,
    says: "Close Luna's goal “Bicicleta”",
    call: 'closeGoal',
    command: ({ goal }) => closeGoal(goal),
    onServer: async ({ child }) => (await stored(child)).length === 0,
  },
  {
    ...row,
    says: 'Save R$5.00 for Luna',
    call: 'moveSavings',
    command: ({ goal, id }) => moveSavings(goal, { id, amountCents: 500 }),
    onServer: async ({ child }) => ((await stored(child))[0].savedCents - 1000) / 500,
  },
  {
    ...row,
    says: "Free R$10.00 of Luna's savings",
    call: 'decide',
    command: ({ goal, request }) =>
      thenCloseGoal(approveRequest(request, undefined, { kind: 'withdraw', amountCents: 1000 }), goal),
    onServer: async ({ child }) => (await child.state()).savedCents === 0,
  },
];
