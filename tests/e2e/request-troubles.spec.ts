import { expect } from '@playwright/test';

import { addChild, newFamily } from '../support/api';
import { record, takePhoto } from '../support/child-forms';
import { test } from '../support/phones';

const refuseUploads = ({ page }, status, code) =>
  page.route('**/uploads', (route) =>
    route.fulfill({
      status,
      headers: { 'access-control-allow-origin': '*' },
      json: { error: { code, message: '' } },
    }),
  );

test('a photo that is held up and then refused is named, and its request reopens filled in', async ({
  server,
  phones,
}) => {
  const { child } = await newFamily(server);
  const phone = await phones.child(child, { path: '/ask' });
  await refuseUploads(phone, 429, 'rate_limited');
  await phone.choose('R$10');
  await phone.choose('Toy');
  await phone.field('Reason').fill('A red kite');
  await takePhoto(phone);
  await phone.tap('Send request');
  await phone.sees("The photo hasn't gone yet");
  await phone.sees("A lot was sent in a short time. We'll keep trying.");

  await refuseUploads(phone, 413, 'too_large');
  await phone.sees("The photo couldn't be sent");
  await phone.tap('Discard');
  await phone.tap('Keep it');
  await phone.tap('Change and send');
  await phone.sees('Take another, or send this without one.');
  await phone.tap('Send request');
  await phone.sees('Waiting for an answer');
  expect((await child.get('/requests')).requests).toMatchObject([
    { amountCents: 1000, picture: 'toy', reason: 'A red kite', justification: null },
  ]);
  await phone.launch('/my-requests');
  await expect(phone.page.getByRole('group', { name: 'A red kite' })).toHaveCount(1);
});

test("a banner opens its own answer and clears only that one's badge, and the draft under it is kept", async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server);
  const asked = [await child.ask(100), await child.ask(200)];
  const decline = (index, reply) =>
    guardian.post(`/requests/${asked[index].request.id}/decision`, { decision: 'decline', reply });
  const phone = await phones.child(child);
  await phone.sees('No movements yet');
  await decline(0, 'Not today');
  await phone.open('Ask');
  await phone.field('Reason').fill('Stickers');
  await record(phone);
  await decline(1, 'On Saturday');
  await phone.tap(/On Saturday/);
  await expect(phone.heading('Not this time')).toBeVisible();
  await phone.tap('Done');
  await expect(phone.field('Reason')).toHaveValue('Stickers');
  await expect(phone.button('Play recording')).toBeVisible();

  await phone.tap('Close');
  await phone.tap('Leave');
  await expect(phone.tab('Home')).toHaveAccessibleName('Home, 1');
  await phone.open('Ask');
  await expect(phone.field('Reason')).toHaveValue('');
});

test("a draft waits for its child while a sibling has the tablet, and the sibling doesn't see it", async ({
  server,
  phones,
}) => {
  const { guardian, child: luna } = await newFamily(server);
  const teo = await addChild(server, guardian, { firstName: 'Téo' });
  const tablet = await phones.shared([luna, teo], { before: (page) => page.clock.install() });
  for (const [name, found] of [
    ['Luna', ''],
    ['Téo', ''],
    ['Luna', "Luna's wish"],
  ]) {
    await tablet.tap(name);
    await tablet.keys('1357');
    await tablet.open('Ask');
    await expect(tablet.field('Reason')).toHaveValue(found);
    await tablet.field('Reason').fill(`${name}'s wish`);
    await tablet.setInFront(false);
    await tablet.page.clock.fastForward(90_000);
    await tablet.setInFront(true);
    await tablet.tap('Switch person');
  }
});

test('each press of Send brings the first error on screen', async ({ server, phones }) => {
  const { child } = await newFamily(server);
  const phone = await phones.child(child, { path: '/ask', viewport: { width: 320, height: 568 } });
  for (let press = 0; press < 2; press++) {
    await phone.field('Reason').scrollIntoViewIfNeeded();
    await expect(phone.field('Amount')).not.toBeInViewport();
    await phone.tap('Send request');
    await expect(phone.text('Choose how much.')).toBeInViewport({ ratio: 1 });
  }
  await phone.choose('R$5');
  await phone.tap('Send request');
  await expect(phone.text("Tap a picture, or say what it's for.")).toBeInViewport({ ratio: 1 });
});
