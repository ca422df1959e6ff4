import { actOnCard, requestCard } from '@/features/card/card-commands';

import { newId } from '../../support/api';

const acting = (action, state, says, prepare) => ({
  says,
  call: 'actOnCard',
  family: { childCents: 5000 },
  prepare,
  command: ({ child }) => actOnCard(child.id, child.cardId, action),
  onServer: async ({ child }) => (await child.state()).card.state === state,
});

export default [
  {
    says: 'Request a card for Luna',
    call: 'requestCard',
    command: ({ child }) => requestCard(child.id, newId()),
    onServer: async ({ child }) => (await child.state()).card !== null,
  },
  acting('activate', 'active', "Activate Luna's card", async ({ server, guardian, child }) => {
    await guardian.post('/card/lost', { cardId: child.cardId });
    child.cardId = (await guardian.post('/card/request', { id: newId(), childId: child.id })).card.id;
    await server.partners.issuer({ type: 'card.issued', cardId: child.cardId, last4: '1234' });
  }),
  acting('block', 'blocked', "Block Luna's card"),
  acting('unblock', 'active', "Unblock Luna's card", async ({ guardian, child }) => {
    await guardian.post('/card/block', { cardId: child.cardId });
  }),
  acting('lost', 'cancelled', "Report Luna's card lost"),
];
