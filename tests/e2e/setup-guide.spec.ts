import { allowedCategories } from '@pataca/domain';
import { expect } from '@playwright/test';

import { caller, newFamily, newPinHash } from '../support/api';
import { test } from '../support/phones';

test("a new child's tile lists the steps to set up, and one confirmation sets the suggested places and limits", async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { paired: false });
  const phone = await phones.guardian(guardian);
  const steps = phone.page.getByRole('group', { name: 'Left to set up for Luna' }).getByRole('button');
  await expect(steps).toHaveText([/Pair/, /Request the card/, /Choose where/, /first money/]);

  await phone.tap(/^Choose where it works/);
  await phone.tap('Choose one by one');
  await expect(phone.button(/^Start from a suggestion/)).toBeVisible();
  await phone.tap('Back');
  await phone.tap(/^Choose where it works/);
  await phone.toggle('Cinema and entertainment').click();
  await phone.toggle('Up to R\\$90 per week').click();
  const untouched = await child.state();
  expect([allowedCategories(untouched.categories), untouched.limits]).toEqual([[], []]);
  await phone.tap('Use these places and limits');
  await phone.confirm();
  await phone.sees('1 of 4 done');
  const { categories, limits } = await child.state();
  expect(allowedCategories(categories)).toEqual(['snack_bars', 'stationery_books']);
  expect(limits).toMatchObject([{ category: 'snack_bars', period: 'day', amountCents: 1500 }]);

  await caller(server.url).post('/pair', {
    code: child.pairingCode,
    deviceLabel: 'Moto G',
    pinHash: newPinHash(),
  });
  await child.receive(500);
  await guardian.post('/card/request', { id: child.id, childId: child.id });
  await expect(steps).toHaveText([/being made/]);
  await server.partners.issuer({ type: 'card.issued', cardId: child.id, last4: '4821' });
  await expect(steps).toHaveText([/Activate the card/]);
  await guardian.post('/card/activate', { cardId: child.id });
  await child.buy(500, { cardId: child.id });
  await phone.sees('Padaria Estrela');
  await expect(steps).toHaveCount(0);
});
