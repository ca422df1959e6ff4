import { expect } from '@playwright/test';

import { newId } from '../support/api';
import { newCardHolder } from '../support/card-holder';
import { blockSocket, test } from '../support/phones';

test('a part refund leads to its purchase, whose page tells the whole story from beyond the first page', async ({
  server,
  phones,
}) => {
  const { guardian, child, authorise, clear, credit } = await newCardHolder(server);
  await guardian.put('/restrictions', { childId: child.id, allowAbroad: true });
  const abroad = {
    merchant: 'SQ *ICE CREAM CO       ORLANDO       US',
    country: 'US',
    originalAmount: 550,
    originalCurrency: 'USD',
  };
  const purchaseId = await authorise(3000, abroad);
  await clear(3300, purchaseId);
  for (let sent = 0; sent < 55; sent++) await child.receive(1);
  await credit(500, purchaseId);

  const phone = await phones.guardian(guardian, { path: '/statement' });
  await phone.tap(/^Ice Cream Co, \+R\$5\.00/);
  await phone.sees('Cost after refunds');
  await expect(phone.text(/USD/)).toBeHidden();
  await phone.tap('See the purchase');
  await expect(phone.page.getByTestId('purchase-step').filter({ visible: true })).toHaveText([
    /AuthorisedToday.*-R\$30\.00/,
    /Charged laterToday.*-R\$3\.00/,
    /RefundToday.*\+R\$5\.00/,
  ]);
  for (const fact of [
    'R$33.00',
    'R$28.00',
    'USD 5.50',
    'USD 1.00 = R$5.45',
    '•••• 4821',
    purchaseId,
    'SQ *ICE CREAM CO ORLANDO US',
  ])
    await phone.sees(fact);
});

test('a balance below zero is explained to the child and covered once, though the reply is lost', async ({
  server,
  phones,
}) => {
  const { guardian, child, authorise, clear, balance } = await newCardHolder(server, { bankCents: 5100 });
  const childs = await phones.child(child);
  await clear(5400, await authorise(5000, { merchant: '' }));
  await childs.sees('R$4 is missing');
  await expect(childs.page.getByRole('button', { name: /^Snack.*Tell us/ })).toHaveCount(1);

  const phone = await phones.guardian(guardian, { before: blockSocket });
  await phone.tap('Cover R$4.00');
  await phone.confirm();
  await phone.sees('Insufficient balance');
  await guardian.deposit(5000);
  await phone.page.route('**/transfers', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await phone.tap('Cover R$4.00');
  await phone.confirm();
  await expect(phone.text("Luna's balance is below zero")).toBeHidden();
  await expect(childs.text('R$4 is missing')).toBeHidden();
  await expect(phone.button(/^See (transfer|receipt)/)).toBeHidden();
  expect([await balance(), await guardian.balance()]).toEqual([0, 4700]);
});

test('a strange charge is disputed and the card blocked under one PIN, and both phones follow it to the refund', async ({
  server,
  phones,
}) => {
  const { guardian, child, authorise, credit, issuer, newest } = await newCardHolder(server);
  await authorise(850, { merchant: 'PAG*PADARIA ESTRELA' });
  const purchaseId = await authorise(850);
  const path = `/entry/${(await newest()).id}`;
  await child.explain((await newest()).id, { text: 'Só comprei um' });
  const [phone, childs] = [await phones.guardian(guardian, { path }), await phones.child(child, { path })];

  await phone.tap("I don't recognise this");
  await phone.sees('There is another charge like this');
  await phone.sees('What Luna said');
  await phone.field('Note for the card issuer (optional)').fill('Uma só');
  await phone.tap('Dispute and block');
  await phone.confirm();
  await phone.sees('The card is blocked.');
  await phone.tap('Done');
  await childs.sees("We're checking");
  await expect(phone.button("I don't recognise this")).toBeHidden();

  await issuer({ type: 'dispute.decided', disputeId: (await newest()).purchase.dispute.id, outcome: 'won' });
  await phone.sees(/Its refund shows here when it arrives/);
  await credit(850, purchaseId);
  await phone.sees(/the refund has arrived/);
});

test('Report lost first offers a block, and attempts on the lost card and on its unactivated successor say which it was', async ({
  server,
  phones,
}) => {
  const { guardian, child, issuer, newest } = await newCardHolder(server);
  const phone = await phones.guardian(guardian, { path: `/child/${child.id}/card` });
  await phone.tap('Report lost');
  await phone.tap('Block while I search');
  await phone.confirm();
  await expect(phone.button('Unblock')).toBeEnabled();
  await phone.tap('Report lost');
  await phone.confirm();
  await expect(phone.button('Request a new card')).toBeVisible();

  await child.buy(900);
  await phone.text("Someone tried Luna's cancelled card").click();
  await phone.sees('Lost card ending in 4821');
  const childs = await phones.child(child, { path: `/entry/${(await newest()).id}` });
  await childs.sees('Someone tried your old card');
  await expect(childs.page.getByRole('button').filter({ visible: true })).toHaveCount(1);

  const { card } = await guardian.post('/card/request', { id: newId(), childId: child.id });
  await issuer({ type: 'card.issued', cardId: card.id, last4: '9001' });
  await child.buy(900, { cardId: card.id });
  await phone.launch(`/entry/${(await newest()).id}`);
  await phone.sees('Card not activated yet');
});
