import { expect } from '@playwright/test';

import { issueOrderedCards } from '../../dev/server/card-press';
import { caller, newFamily } from '../support/api';
import { blockSocket, test } from '../support/phones';

async function familyAtTheTill({ server, phones }) {
  const { guardian, child } = await newFamily(server, { childCents: 5000, categories: ['snack_bars'] });
  const terminal = caller(server.url, { headers: { 'content-type': 'application/json' } });
  return {
    guardians: await phones.guardian(guardian),
    childs: await phones.child(child),
    pay: (more) =>
      terminal.post('/dev/card-auth', {
        cardId: child.cardId,
        merchant: 'Cantina Bella',
        mcc: '5814',
        country: 'BR',
        amountCents: 2000,
        ...more,
      }),
  };
}

async function openNewestEntry(phone, saying) {
  await phone.open('Statement');
  await expect(phone.rows.first()).toContainText(saying);
  await phone.rows.first().click();
}

test('check 7: a restaurant is declined on both phones, and the guardian allows it on the spot', async ({
  server,
  phones,
}) => {
  const { guardians, childs, pay } = await familyAtTheTill({ server, phones });
  expect((await pay({ mcc: '5812' })).declineReason).toBe('category');
  await childs.tap('Close');
  await expect(childs.balance).toContainText('R$50');
  await openNewestEntry(childs, 'Category not allowed');
  await childs.sees(/Your card doesn't work in this kind of shop/);
  await childs.sees('Balance afterR$50');

  await openNewestEntry(guardians, 'Category not allowed');
  await guardians.tap('Allow restaurants');
  await guardians.confirm();
  await guardians.sees('This is allowed now.');
  expect((await pay({ mcc: '5812' })).status).toBe('approved');
});

test('check 8: a foreign purchase is declined as abroad, with its own currency and country', async ({
  server,
  phones,
}) => {
  const { guardians, childs, pay } = await familyAtTheTill({ server, phones });
  const inChile = { country: 'CL', originalAmount: 3500, originalCurrency: 'CLP' };
  expect((await pay(inChile)).declineReason).toBe('abroad');
  await childs.tap('Close');
  for (const phone of [childs, guardians]) {
    await openNewestEntry(phone, 'Purchases abroad not allowed');
    await phone.sees('Chile');
    await phone.sees('CLP 3,500');
  }
  await guardians.tap('Allow purchases abroad');
  await guardians.confirm();
  await guardians.sees('This is allowed now.');
  expect((await pay(inChile)).status).toBe('approved');
});

test('check 11: three taps block the card, the child sees it, and a purchase is declined', async ({
  server,
  phones,
}) => {
  const { guardians, childs, pay } = await familyAtTheTill({ server, phones });
  for (const name of [/^Luna R\$/, 'Card', 'Block']) await guardians.tap(name);
  await guardians.confirm();
  await childs.sees('Card blocked');
  await expect(childs.heading('Where I can use it')).toBeHidden();
  await expect(guardians.heading('Where it works')).toBeHidden();
  expect((await pay()).declineReason).toBe('blocked');

  await guardians.tap('Back');
  await guardians.tap(/^Cantina Bella.*Card blocked/);
  await guardians.tap('Unblock card');
  await guardians.confirm();
  await childs.sees('Card active');
});

test('a decline for funds offers a way on to both, and an adult-only shop offers nothing', async ({
  server,
  phones,
}) => {
  const { guardians, childs, pay } = await familyAtTheTill({ server, phones });
  await pay({ amountCents: 6210 });
  await childs.tap('Close');
  await openNewestEntry(childs, 'Insufficient balance');
  await childs.tap('Ask to allow it');
  await childs.sees('Sent to Marina!');

  await pay({ mcc: '7995', merchant: 'Aposta Certa' });
  await openNewestEntry(guardians, 'Aposta Certa');
  await guardians.sees(/^Children's cards never work/);
  await expect(guardians.button(/^Allow/)).toBeHidden();
  await guardians.tap('Back');
  await guardians.rows.filter({ hasText: 'Insufficient balance' }).click();
  await guardians.tap('Allow this purchase');
  await guardians.sees('R$12.10 is missing');
});

test('a card is requested, issued, activated into Restrictions, lost and requested anew', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server);
  const [phone, childs] = [
    await phones.guardian(guardian, { path: `/child/${child.id}/card` }),
    await phones.child(child),
  ];
  await phone.tap('Request card');
  await phone.confirm();
  await phone.sees(/The card is being made/);
  await issueOrderedCards(server.partners);
  await phone.tap('Activate');
  await phone.sees(`Has Luna's card ending in ${(await child.state()).card.last4} arrived?`);
  await phone.confirm();

  await phone.toggle('Toys and games').click();
  await phone.confirm();
  await expect(childs.page.getByRole('img', { name: /^Toy\./ })).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Report lost');
  await phone.tap("It's gone: cancel it");
  await phone.sees(/^This is final/);
  await phone.confirm();
  await phone.tap('Request a new card');
  await phone.confirm();
  await childs.sees('Card requested');
  await phone.setOffline(true);
  await expect(phone.button('Report lost')).toBeDisabled();
});

test('with the socket down Unblock shows its reply, and asks again if the card was blocked anew', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  const block = () => guardian.post('/card/block', { cardId: child.cardId });
  await block();
  const phone = await phones.guardian(guardian, { path: `/child/${child.id}/card`, before: blockSocket });
  await phone.page.route('**/card/unblock', (route) => block().then(() => route.continue()), { times: 1 });
  await phone.tap('Unblock');
  await phone.confirm();
  await expect(phone.page.getByRole('alert').last()).toContainText(
    /Not done.*Unblock Luna's card.*Something changed/,
  );

  await phone.page.route(`${server.url}/children`, (route) => route.abort());
  await phone.tap('Unblock');
  await phone.confirm();
  await expect(phone.heading('Where it works')).toBeVisible();
  await expect(phone.page.getByRole('alert')).toBeHidden();
});
