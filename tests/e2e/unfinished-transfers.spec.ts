import { expect } from '@playwright/test';

import { newFamily } from '../support/api';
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

test('the same with a restart in between, where Home leads to the receipt once', async ({
  server,
  phones,
}) => {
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
  await phone.launch();
  await expect(phone.heading('Children')).toBeVisible();
  await expect(phone.button('See receipt')).toBeHidden();
  await phone.open('Send');
  await phone.sees(/^Enter an amount/);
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

test('a discarded transfer frees the form, and moves nothing when its call arrives after all', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server);
  const phone = await phones.guardian(guardian);
  await phone.page.route('**/transfers', (route) => route.abort());
  const firstTry = phone.page.waitForRequest('**/transfers');
  await sendFifty(phone);
  await phone.tap('Discard transfer');
  await phone.sees('Transfer discarded');
  expect((await guardian.post('/transfers', (await firstTry).postDataJSON())).outcome).toBe('id_reused');

  await phone.page.unrouteAll();
  await phone.choose('R$10');
  await phone.tap('Confirm');
  await phone.confirm();
  await phone.sees('Money sent');
  expect(await child.entries()).toMatchObject([{ amountCents: 1000 }]);
});

test('a take-back that is refused on its retry says so, and offers no form that sends', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  const phone = await phones.guardian(guardian, { path: '/send?direction=to_guardian&cents=5000' });
  await phone.page.route('**/transfers', (route) => route.abort());
  await phone.tap('Confirm');
  await phone.confirm();
  await phone.sees('Checking your transfer…');
  await child.buy(1000);
  await phone.launch('/send');
  await phone.page.unrouteAll();

  await phone.tap('Try again');
  await phone.confirm();
  for (const words of ['Take money back', 'Transfer not made', 'Insufficient balance'])
    await phone.sees(words);
  await expect(phone.button('Confirm')).toBeHidden();
});
