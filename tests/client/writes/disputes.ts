import { openDispute } from '@/features/disputes/dispute-commands';

import { newId } from '../../support/api';

export default [
  {
    says: "Dispute Luna's purchase at Padaria Estrela",
    call: 'dispute',
    family: { childCents: 5000 },
    async prepare({ child }) {
      await child.buy(850);
      return { entry: (await child.entries())[0] };
    },
    command: ({ child, entry }) =>
      openDispute(child.id, entry.purchase, {
        id: newId(),
        entryId: entry.id,
        reason: 'charged_twice',
        note: null,
      }),
    onServer: async ({ child }) => (await child.entries())[0].purchase.dispute !== null,
  },
];
