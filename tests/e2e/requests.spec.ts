import { expect } from '@playwright/test';

import { newFamily, times } from '../support/api';
import { cancelRequest, record, requestCard, takePhoto } from '../support/child-forms';
import { test } from '../support/phones';

test('check 9: R$30.00 asked for with a photo is approved at R$20.00', async ({ server, phones }) => {
  const { guardian, child } = await newFamily(server);
  const [guardians, childs] = [await phones.guardian(guardian), await phones.child(child)];
  await childs.tap('Ask for money');
  await childs.tap('Another amount');
  await childs.keys('30');
  await childs.choose('Book');
  await takePhoto(childs);
  await childs.tap('Send request');

  await guardians.sees('1 request');
  await expect(guardians.page).toHaveTitle('(1) Pataca');
  await guardians.open('Requests, 1');
  await guardians.tap('Open photo');
  const photo = guardians.page.getByRole('dialog').getByRole('img', { name: 'Photo' });
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(300);
  await guardians.tap('Zoom');
  await expect.poll(async () => (await photo.boundingBox()).width).toBe(390 * 2.5);
  await guardians.tap('Close');

  await guardians.tap('Approve');
  await guardians.field('Amount to send').fill('R$ 30,1');
  await guardians.tap('Approve');
  await guardians.sees("You can't approve more than was asked for.");
  await guardians.field('Amount to send').fill('2.000');
  await guardians.sees(/^This can be read in two ways/);
  await guardians.field('Amount to send').clear();
  await guardians.field('Amount to send').pressSequentially('20');
  await guardians.tap('Approve and send R$20.00');
  await guardians.confirm();
  await expect(requestCard(childs, 'Book')).toContainText(/said yes!You asked for R\$30 and got R\$20\./);
  await childs.tap('Done');
  await childs.tap('My requests');
  await expect(requestCard(childs, 'Book')).toContainText(/R\$30Approved at R\$20$/);
  await childs.tap('Back');
  await expect(childs.balance).toContainText('R$20');
});

test('check 12: offline, the statement shows with its time and a request waits for the connection', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  const phone = await phones.child(child);
  await phone.sees('+R$50');
  await phone.setOffline(true);
  await phone.open('Statement');
  await expect(phone.rows).toHaveText([/\+R\$50(?!\.)/]);
  await phone.sees(/Last updated \d\d:\d\d$/);

  await phone.open('Ask');
  await phone.choose('R$10');
  await phone.choose('Snack');
  await takePhoto(phone);
  await record(phone, /^0:0[2-9]$/);
  await phone.tap('Send request');
  await expect(requestCard(phone, 'Snack')).toContainText('Waiting to send');
  expect((await guardian.get('/requests')).requests).toEqual([]);

  await phone.setOffline(false);
  await expect(requestCard(phone, 'Snack')).toContainText('Waiting for an answer');
  expect((await guardian.get('/requests')).requests).toMatchObject([
    { amountCents: 1000, justification: { audioPath: expect.any(String), photoPath: expect.any(String) } },
  ]);
});

test('queued requests count toward the five, and making room among them keeps the draft', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server);
  await times(4, (index) => child.ask(100, { reason: `Wish ${index}` }));
  const [guardians, childs] = [
    await phones.guardian(guardian, { path: '/requests' }),
    await phones.child(child),
  ];
  await childs.sees(/^Wish \d$/);
  await childs.setOffline(true);
  await childs.open('Ask');
  await childs.choose('R$5');
  await childs.choose('Toy');
  await childs.tap('Send request');
  await childs.tap('Done');
  await childs.open('Ask');
  await childs.choose('R$20');
  await childs.field('Reason').fill('Presente para a vovó');
  await childs.choose('Book');
  await childs.sees(/^You already have 5 requests waiting/);
  await expect(childs.button('Send request')).toBeDisabled();
  await childs.tap('My requests');
  await cancelRequest(childs, 'Toy');
  await cancelRequest(childs, 'Wish 0');
  await expect(requestCard(childs, 'Wish 0')).toContainText('Not cancelled yet');
  await childs.setOffline(false);
  await expect(requestCard(childs, 'Wish 0')).toContainText('Cancelled');
  await childs.tap('Back');
  await childs.tap('Send request');
  await childs.sees('Waiting for an answer');
  expect((await guardian.get('/requests')).requests[0]).toMatchObject({
    amountCents: 2000,
    reason: 'Presente para a vovó',
    picture: 'book',
  });
  await childs.tap('Done');
  await childs.tap('My requests');

  await requestCard(guardians, 'Wish 1').getByRole('button', { name: 'Decline' }).click();
  await guardians.field('Reply (optional)').fill('Next week');
  await guardians.tap('Decline request');
  await expect(requestCard(childs, 'Wish 1')).toContainText(/Not this time.*Next week/);
  expect((await child.state()).pendingRequestCount).toBe(3);
});

test('a recording stops at 60 seconds, and one that is interrupted outlasts the lock and is enough to ask with', async ({
  server,
  phones,
}) => {
  const { child } = await newFamily(server);
  const phone = await phones.child(child, { path: '/ask', before: (page) => page.clock.install() });
  await record(phone, /^0:0[2-9]$/);
  await phone.page.clock.fastForward(60_000);
  await phone.sees('1:00');

  await phone.tap('Record again');
  await phone.sees(/^0:0[2-9]$/);
  await phone.setInFront(false);
  await expect(phone.button('Play recording')).toBeVisible();
  await phone.page.clock.fastForward(90_000);
  await phone.setInFront(true);
  await phone.keys('1357');
  await expect(phone.button('Play recording')).toBeVisible();
  await phone.sees(/^0:\d\d$/);
  await phone.choose('R$5');
  await phone.tap('Send request');
  await phone.sees('Waiting for an answer');
  expect((await child.get('/requests')).requests).toMatchObject([
    { reason: 'Said by voice', picture: 'other' },
  ]);
});
