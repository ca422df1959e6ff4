import { expect } from '@playwright/test';

import { addChild, newFamily } from '../support/api';
import { blockSocket, test } from '../support/phones';

async function sendFifty(phone) {
  await phone.open('Send');
  await phone.choose('R$50');
  await phone.tap('Confirm');
  await phone.confirm();
}

const loseReply = async (route) => {
  await route.fetch();
  await route.abort();
};

test('check 5: R$50.00 shows on both statements within 5 seconds, with a receipt and the note', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server);
  const [guardians, childs] = [
    await phones.guardian(guardian),
    await phones.child(child, { path: '/statement' }),
  ];
  await childs.sees('No movements yet');
  await guardians.open('Send');
  await guardians.choose('R$50');
  await guardians.field('Note (optional)').fill('Lanche da semana');
  await guardians.sees('Luna will have R$50.00 · no fee');
  await guardians.tap('Confirm');
  await guardians.sees('Send R$50.00 to Luna?');
  await guardians.confirm();

  await expect(childs.rows).toHaveText([/\+R\$50(?!\.).*Lanche da semana/], { timeout: 5000 });
  await childs.sees('You got R$50!');
  for (const words of [
    'Money sent',
    'Lanche da semana',
    'No fee',
    "Luna's balanceR$50.00",
    'Your bank balanceR$950.00',
  ])
    await guardians.sees(words);
  await guardians.tap('Done');
  await guardians.open('Statement');
  await expect(guardians.rows).toHaveText([/\+R\$50\.00/]);
  await childs.open('Home');
  await expect(childs.balance).toContainText('R$50');
});

test('check 6: Confirm is disabled at zero and at R$10,000.01, and says why', async ({ server, phones }) => {
  const { guardian } = await newFamily(server, { bankCents: 5_000_000 });
  const phone = await phones.guardian(guardian, { path: '/send' });
  await phone.sees(/^Enter an amount/);
  await expect(phone.button('Confirm')).toBeDisabled();
  await phone.keys('10000.01');
  await phone.sees('One transfer can be at most R$10,000.00');
  await expect(phone.button('Confirm')).toBeDisabled();
  await phone.tap('Erase');
  await phone.keys('0');
  await expect(phone.button('Confirm')).toBeEnabled();
  await phone.setOffline(true);
  await phone.sees("You're offline. This needs a connection.");
  await expect(phone.button('Confirm')).toBeDisabled();
});

test('the keypad fills reais first and sends what it shows, once for a double tap', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server);
  const phone = await phones.guardian(guardian, { path: '/send', locale: 'pt-BR' });
  await phone.field('Valor').fill('R$ 21,1');
  await phone.sees('Luna ficará com R$ 21,10 · sem tarifa');
  await phone.keys('1,19');
  await phone.tap('Apagar');
  await expect(phone.field('Valor')).toHaveValue(/^R\$\s1,1$/);
  await phone.button('Confirmar').dblclick({ delay: 60 });
  await phone.confirm();
  await phone.sees('Dinheiro enviado');
  expect(await child.entries()).toMatchObject([{ amountCents: 110 }]);
});

test('a short balance says so and keeps the form for a correction', async ({ server, phones }) => {
  const { guardian } = await newFamily(server, { bankCents: 2000 });
  const teo = await addChild(server, guardian, { firstName: 'Téo' });
  const phone = await phones.guardian(guardian, { path: '/send' });
  await phone.choose('Téo');
  await phone.choose('R$50');
  await phone.field('Note (optional)').fill('Passeio');
  await phone.tap('Confirm');
  await phone.confirm();
  await phone.sees('Insufficient balance');

  await phone.tap('Erase');
  await phone.tap('Confirm');
  await phone.confirm();
  await phone.sees('Money sent');
  expect(await teo.entries()).toMatchObject([{ amountCents: 500, transfer: { note: 'Passeio' } }]);
});

test("money is taken back from the child's page", async ({ server, phones }) => {
  const { guardian } = await newFamily(server, { childCents: 50_000 });
  const phone = await phones.guardian(guardian);
  await phone.tap(/Luna/);
  await phone.tap('Take back');
  await phone.keys('450');
  await phone.tap('Confirm');
  await phone.sees('Take R$450.00 back from Luna?');
  await phone.confirm();
  await phone.tap('Done');
  await expect(phone.balance).toContainText('R$50.00');
});

test('a reply dropped after the server commits ends in one transfer and its receipt', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server);
  const phone = await phones.guardian(guardian, { before: blockSocket });
  await phone.page.route('**/transfers', loseReply, { times: 2 });
  await phone.page.route('**/transfers/*', (route) => route.abort());
  await sendFifty(phone);
  await phone.sees('Checking your transfer…');
  await phone.sees('Money sent');
  expect(await child.entries()).toHaveLength(1);
});

test('the same with a restart in between, where Home leads to the receipt', async ({ server, phones }) => {
  const { guardian, child } = await newFamily(server);
  const phone = await phones.guardian(guardian);
  await phone.page.route(/\/transfers/, loseReply);
  await sendFifty(phone);
  await phone.sees('Checking your transfer…');
  await phone.page.goto('about:blank');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });

  await phone.launch();
  await phone.tap('See receipt');
  await phone.sees('Your bank balanceR$950.00');
  await phone.tap('Done');
  await expect(phone.heading('Children')).toBeVisible();
  await expect(phone.button('See receipt')).toBeHidden();
  expect(await child.entries()).toHaveLength(1);
});

test('a transfer that never arrived comes before any new one, and goes again under the same id', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server);
  const phone = await phones.guardian(guardian);
  await phone.page.route('**/transfers', (route) => route.abort());
  const firstTry = phone.page.waitForRequest('**/transfers');
  await sendFifty(phone);
  const { id } = (await firstTry).postDataJSON();
  await phone.page.goto('about:blank');
  await phone.page.unrouteAll();

  await phone.launch();
  await phone.open('Send');
  await phone.tap('Try again');
  await phone.confirm();
  await phone.sees('Money sent');
  expect(await child.entries()).toMatchObject([{ transfer: { id } }]);
});
