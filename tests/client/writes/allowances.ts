import {
  addAllowance,
  changeAllowance,
  endAllowance,
  pauseAllowance,
  skipAllowance,
} from '@/features/allowances/allowance-commands';

import { newId } from '../../support/api';

const terms = { amountCents: 2000, every: 'month', day: 5, note: null, goalId: null, savePercent: 0 };
const stored = async (child) => (await child.state()).allowances;

async function prepare({ guardian, child }) {
  const added = await guardian.post('/allowances', { id: newId(), childId: child.id, ...terms });
  return { allowance: added.child.allowances[0] };
}
const edit = { call: 'editAllowance', prepare };

export default [
  {
    says: 'Pay Luna R$20 on day 5 of each month',
    call: 'addAllowance',
    prepare: () => ({ id: newId() }),
    command: ({ child, id }) => addAllowance({ id, childId: child.id }, terms),
    onServer: async ({ child }) => (await stored(child)).length,
  },
  {
    ...edit,
    says: 'Pay Luna R$20 every Friday',
    command: ({ allowance }) => changeAllowance(allowance, { ...terms, every: 'week' }),
    onServer: async ({ child }) => (await stored(child))[0].every === 'week',
  },
  {
    ...edit,
    says: "Pause Luna's allowance",
    command: ({ allowance }) => pauseAllowance(allowance, true),
    onServer: async ({ child }) => (await stored(child))[0].paused,
  },
  {
    ...edit,
    says: "Skip Luna's allowance of 5 January 2099",
    command: ({ allowance }) => skipAllowance(allowance, '2099-01-05'),
    onServer: async ({ child }) => (await stored(child))[0].skipOn !== null,
  },
  {
    says: "End Luna's allowance",
    call: 'endAllowance',
    prepare,
    command: ({ allowance }) => endAllowance(allowance),
    onServer: async ({ child }) => (await stored(child)).length === 0,
  },
];
