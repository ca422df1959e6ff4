import { setTimeout as sleep } from 'node:timers/promises';

import { expect } from '@playwright/test';

import { newFamily } from '../support/api';
import { test } from '../support/phones';
import { smallJpeg } from '../support/photos';

/** Resolves with the first call to that address, which then waits for the test. */
const holdCall = ({ page }, address) => new Promise((resolve) => page.route(address, resolve, { times: 1 }));

test('a block is followed to its end after its screen was left', async ({ server, phones }) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  const phone = await phones.guardian(guardian, { path: `/child/${child.id}/card` });
  await phone.page.route('**/card/block', (route) => route.abort());
  await phone.tap('Block');
  await phone.confirm();
  await phone.tap('Back');
  for (const words of ['Children', 'Checking', "Block Luna's card"]) await phone.sees(words);
  await phone.page.unrouteAll();
  await phone.sees("Done: Block Luna's card");
  await expect(phone.text('Checking')).toBeHidden();
});

test('an approval loses "Insufficient balance" with the deposit, and survives a lost reply', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { bankCents: 1000 });
  const { request } = await child.ask(3000);
  const phone = await phones.guardian(guardian, { path: `/request/${request.id}/approve` });
  await phone.tap(/^Approve and send/);
  await phone.confirm();
  await phone.sees('Insufficient balance');
  await guardian.deposit(5000);
  await expect(phone.text('Insufficient balance')).toBeHidden();

  await phone.page.route('**/decision', (route) => route.fetch().then(() => route.abort()));
  await phone.tap(/^Approve and send/);
  await phone.confirm();
  await phone.sees('Money sent');
  expect(await child.entries()).toHaveLength(1);
});

test('a late reply to an approval leaves alone the screen that is open by then', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server);
  await child.ask(3000);
  const phone = await phones.guardian(guardian, { path: '/requests' });
  const held = holdCall(phone, '**/decision');
  await phone.tap('Approve');
  await phone.tap(/^Approve and send/);
  await phone.confirm();
  await phone.tap('Close');
  await phone.open('Send');
  await phone.keys('7');
  await (await held).continue();
  await phone.sees('Done: Approve R$30.00 for Luna');
  await phone.keys('0');
  await phone.sees('Luna will have R$100.00 · no fee');
});

test('a request cancelled while the guardian is at the PIN shows as cancelled, and an answer badges the child', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server);
  const [{ request }, other] = [await child.ask(3000), await child.ask(100)];
  const [phone, childs] = [
    await phones.guardian(guardian, { path: `/request/${request.id}/approve` }),
    await phones.child(child),
  ];
  await phone.tap(/^Approve and send/);
  await child.post(`/requests/${request.id}/cancel`);
  await phone.sees('Cancelled');
  await expect(phone.page.getByRole('dialog')).toBeHidden();

  await childs.sees('No movements yet');
  await guardian.post(`/requests/${other.request.id}/decision`, { decision: 'decline' });
  await childs.open('Home, 1');
  await childs.tap('Livro. Not this time.');
  await childs.tap('Done');
  await expect(childs.tab('Home')).toHaveAccessibleName('Home');
});

test('one route that keeps failing brings no storm of calls', async ({ server, phones }) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  await child.ask(100, { photoPath: (await child.upload(await smallJpeg())).path });
  let tries = 0;
  const phone = await phones.guardian(guardian, {
    path: '/statement',
    before: (page) => page.route('**/uploads/*', (route) => route.abort().then(() => tries++)),
  });
  await phone.sees('Nothing spent this month');
  await phone.open('Requests');
  await expect(phone.button('Retry')).toBeVisible();
  await sleep(2000);
  expect(tries).toBeLessThan(4);
});

test('request history goes on past what the phone already holds', async ({ server, phones }) => {
  const { child } = await newFamily(server);
  for (let index = 0; index < 60; index++)
    await child.post(`/requests/${(await child.ask(100, { reason: `Wish ${index}` })).request.id}/cancel`);
  const phone = await phones.child(child);
  for (const _launch of [1, 2]) {
    await phone.launch('/my-requests');
    await phone.text('Wish 59').hover();
    await expect(async () => {
      await phone.page.mouse.wheel(0, 3000);
      await phone.sees('Wish 0', { timeout: 200 });
    }).toPass({ intervals: [0], timeout: 30_000 });
  }
});
