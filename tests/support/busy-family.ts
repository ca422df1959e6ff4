import { addChild, fixture, newFamily, newId } from './api';
import { smallJpeg } from './photos';

/** The narrow phone gets the longest name and amounts. */
export async function busyFamily(server, narrow) {
  const firstName = narrow ? 'Maria Eduarda Conceição de Albuquerque S' : 'Luna';
  const categories = ['snack_bars', 'stationery_books', 'toys_games', 'transport'];
  const { guardian, child } = await newFamily(server, {
    firstName,
    categories,
    bankCents: narrow ? 246_913_578 : 495_075,
    childCents: 6000,
  });
  for (let sent = 0; narrow && sent < 123; sent++) await child.receive(1_000_000);
  await (await child.buy(1990, { merchant: 'Papelaria Arco-Íris', mcc: '5943' })).reverse(500);
  await child.receive(narrow ? 456_789 : 5000, { note: 'Lanche da semana' });
  await child.buy(850);
  await child.buy(2000, {
    merchant: narrow ? 'Restaurante e Churrascaria Recanto dos Pampas' : 'Cantina Bella',
    mcc: '5812',
  });
  const [declined, explained] = await child.entries();
  const files = {
    audioPath: (await child.upload(fixture('iphone.m4a'))).path,
    photoPath: (await child.upload(await smallJpeg())).path,
  };
  await child.explain(explained.id, { text: 'Pão de queijo para mim e para a Bia', ...files });
  await guardian.post(`/requests/${(await child.ask(8000, { reason: 'Patins' })).request.id}/decision`, {
    decision: 'decline',
    reply: 'Vamos juntar aos poucos?',
  });
  const { request } = await child.ask(narrow ? 1_000_000 : 3000, {
    reason: 'Livro de dinossauros na feira da escola',
    ...files,
  });
  const limits = [
    { category: null, period: 'week', amountCents: narrow ? 999_999 : 6000 },
    { category: 'snack_bars', period: 'day', amountCents: narrow ? 800 : 1200 },
    { category: 'stationery_books', period: 'purchase', amountCents: narrow ? 999_999 : 3000 },
  ];
  await guardian.put('/restrictions', {
    childId: child.id,
    limits,
    allowAbroad: true,
    abroadUntil: '2099-01-24',
  });
  await guardian.put('/shops', { childId: child.id, entryId: explained.id, rule: 'block' });
  const sibling = await addChild(server, guardian, { firstName: 'Téo', avatarColor: 'sun' });
  await guardian.post('/card/request', { id: newId(), childId: sibling.id });
  const sharedPaths = [
    '/',
    '/statement',
    '/requests',
    `/request/${request.id}`,
    `/month?childId=${child.id}`,
    `/search?childId=${child.id}&category=stationery_books&month=${Date.now()}`,
    `/entry/${declined.id}`,
    `/entry/${explained.id}`,
  ];
  return { guardian, child, sibling, request, explained, sharedPaths };
}
