import { approveRequest } from '@/features/requests/answer-commands';
import { givePass } from '@/features/rescue/pass-commands';

import { newId } from '../../support/api';

const family = { childCents: 1000, categories: [] };

export default [
  {
    says: "Allow Luna's purchase",
    call: 'givePass',
    family,
    async prepare({ child }) {
      await child.buy(1500);
      return { pass: { id: newId(), entryId: (await child.entries())[0].id, amountCents: 500 } };
    },
    command: ({ child, pass }) => givePass(child.id, pass),
    onServer: async ({ child }) => ((await child.state()).balanceCents - 1000) / 500,
    unsureAfterRestart: true,
  },
  {
    says: "Block Luna's card",
    call: 'decide',
    family,
    prepare: async ({ child }) => ({
      request: (await child.post('/requests', { id: newId(), kind: 'lost_card' })).request,
    }),
    command: ({ request }) => approveRequest(request, undefined, { kind: 'lost_card' }),
    onServer: async ({ child }) => (await child.state()).card.state === 'blocked',
  },
];
