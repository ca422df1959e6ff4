import { expect } from '@playwright/test';

import { addChild, newFamily } from '../support/api';
import { test } from '../support/phones';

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
  await phone.sees("This needs a connection to Pataca. We're trying again.");
  await expect(phone.button('Confirm')).toBeDisabled();
});

test('the keypad fills reais first and sends what it shows, once for a double tap', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server);
  const phone = await phones.guardian(guardian, { path: '/send', locale: 'pt-BR' });
  await phone.field('Valor').fill('R$ 21,1');
  await phone.sees('Luna vai ficar com R$ 21,10 · sem tarifa');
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
  await phone.tap(/^Luna R\$/);
  await phone.tap('Take back');
  await phone.keys('450');
  await phone.tap('Confirm');
  await phone.sees('Take R$450.00 back from Luna?');
  await phone.confirm();
  await phone.tap('Done');
  await expect(phone.balance).toContainText('R$50.00');
});

test('five long names leave the recipient and the whole keypad on a small screen', async ({
  server,
  phones,
}) => {
  const { guardian } = await newFamily(server, { firstName: 'Maria Eduarda Aparecida' });
  for (const firstName of [
    'João Pedro Henrique',
    'Ana Beatriz Carolina',
    'Luiz Guilherme Augusto',
    'Maria Valentina Conceição',
  ])
    await addChild(server, guardian, { firstName, paired: false });
  for (const [width, height] of [
    [360, 640],
    [320, 568],
  ]) {
    const phone = await phones.guardian(guardian, { path: '/send', viewport: { width, height } });
    await phone.tap(/: Maria Eduarda/);
    await phone.choose('Maria Valentina Conceição');
    await phone.keys('25');
    for (const name of [/: Maria Valentina/, '1', 'Erase', 'Confirm'])
      await expect(phone.button(name)).toBeInViewport({ ratio: 1 });
  }
});
