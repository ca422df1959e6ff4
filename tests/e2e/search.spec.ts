import { readFileSync } from 'node:fs';

import { periodAround } from '@pataca/domain';
import { expect } from '@playwright/test';

import { newFamily, times } from '../support/api';
import { test } from '../support/phones';

/** Last month's purchases lie beyond the first page, which is all that a phone starts with. */
async function familyWithOldPurchases(server) {
  server.clock.set(new Date(periodAround('month', new Date()).from - 3_600_000));
  const { guardian, child } = await newFamily(server, { childCents: 50_000 });
  await child.buy(1990, { merchant: 'Papelaria Arco-Íris', mcc: '5943' });
  await child.buy(850, { merchant: 'Açaí da Praça' });
  await child.buy(99_000, { merchant: 'Doceria Cara' });
  server.clock.reset();
  for (let round = 0; round < 5; round++) await times(11, () => child.buy(100, { merchant: 'Cantina' }));
  return { guardian, child };
}

test('a search finds old purchases, ignores a late reply, and says how far it got while offline', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await familyWithOldPurchases(server);
  const phone = await phones.guardian(guardian, { path: '/statement' });
  const { page } = phone;
  const [field, matches] = [
    phone.field('Shop, note or explanation'),
    page.getByTestId('matches').getByTestId('entry-row'),
  ];
  await phone.tap('Search');

  const slow = new Promise((resolve) => page.route(/q=iris/, resolve));
  await field.fill('iris');
  const heldCall = await slow;
  await expect(phone.text('Nothing found')).toBeHidden();
  await field.fill('ACAI');
  await expect(matches).toHaveText([/Açaí da Praça/]);
  await Promise.all([page.waitForResponse(/q=iris/), heldCall.continue()]);
  await child.explain((await child.entries())[0].id, { text: 'Suco de açaí' });
  await expect(matches).toHaveCount(2);
  await expect(matches.filter({ hasText: /açaí/i })).toHaveCount(2);

  await phone.setOffline(true);
  await field.fill('cinema');
  await phone.sees(/^Searched back to .* Older movements may be missing\.$/);
  await expect(phone.text('Nothing found')).toBeHidden();
  await phone.setOffline(false);
  await phone.sees('Nothing found');
});

test("scrolling keeps the balance and filters in view, and tapping a chart's bar lists that category", async ({
  server,
  phones,
}) => {
  const { child } = await familyWithOldPurchases(server);
  const phone = await phones.child(child, { path: '/statement' });
  const matches = phone.page.getByTestId('matches').getByTestId('entry-row');
  await phone.rows.first().hover();
  await phone.page.mouse.wheel(0, 2000);
  await expect(phone.button(/^Spent in/i)).not.toBeInViewport();
  await expect(phone.text('R$416.60')).toBeInViewport();
  await phone.open('Money out');
  await expect(phone.button(/^Spent in/i)).toBeInViewport();

  await phone.tap(/^Spent in/i);
  await phone.tap('Previous month');
  await phone.tap('Snack: R$8.50');
  await expect(matches).toHaveText([/Açaí da Praça/]);
  await phone.tap('Category: Snack');
  await phone.choose('Book');
  await expect(matches).toHaveText([/Papelaria/]);
});

test("a guardian shares last month's spreadsheet, and a transfer's receipt", async ({ server, phones }) => {
  const { guardian, child } = await familyWithOldPurchases(server);
  await child.receive(700);
  const phone = await phones.guardian(guardian, { path: '/statement' });
  async function shared(button) {
    const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
    return { name: download.suggestedFilename(), text: readFileSync(await download.path(), 'utf8') };
  }

  await phone.tap('Export statement');
  await phone.open('Spreadsheet');
  await phone.page.getByRole('radio').nth(1).click();
  await phone.page.route(/export/, (route) => route.abort(), { times: 1 });
  await phone.tap('Share');
  await expect(phone.page.getByRole('dialog').getByRole('alert')).toBeVisible();
  const { name, text } = await shared('Share');
  expect(name).toMatch(/^pataca-luna-\d{4}-\d\d-01-[\d-]{10}\.csv$/);
  expect(text.trim().split('\n')).toHaveLength(5);
  expect(text).toContain('Açaí da Praça,Snack bars,,-8.50');

  await phone.tap('Close');
  await phone.rows.filter({ hasText: '+R$7.00' }).click();
  expect((await shared('Share receipt')).text).toMatch(/^%PDF/);
});
