import { newId } from './api';
import { newCardHolder } from './card-holder';

/** A family whose card has been through everything that can follow the till, with the pages that show it. */
export async function familyWithCardTroubles(server) {
  const { guardian, child, authorise, clear, credit, newest } = await newCardHolder(server);
  const entryIds = [];
  const note = async () => entryIds.push((await newest()).id);
  await guardian.post('/card/lost', { cardId: child.cardId });
  await child.buy(9900, { merchant: '' });
  await note();
  await child.giveCard();
  await guardian.put('/restrictions', { childId: child.id, allowAbroad: true });

  const merchant = 'SQ *ICE CREAM CO       ORLANDO       US';
  const purchaseId = await authorise(3000, {
    merchant,
    country: 'US',
    originalAmount: 550,
    originalCurrency: 'USD',
  });
  await note();
  await guardian.post('/disputes', { id: newId(), entryId: entryIds.at(-1), reason: 'wrong_amount' });
  await clear(3300, purchaseId);
  await credit(500, purchaseId);
  await note();
  for (let twice = 0; twice < 2; twice++)
    await clear(1450, undefined, { merchant: 'PAG*CANTINA DA TIA     SAO PAULO     BR' });
  await note();
  await child.explain(entryIds.at(-1), { text: 'Pão de queijo e suco', picture: 'snack' });

  const sharedPaths = ['/', ...entryIds.map((id) => `/entry/${id}`)];
  return { guardian, child, sharedPaths, disputePath: `/dispute/${entryIds.at(-1)}` };
}
