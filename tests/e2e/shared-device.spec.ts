import { expect } from '@playwright/test';

import { addChild, newFamily } from '../support/api';
import { test } from '../support/phones';

async function siblingsTablet(server, phones, options) {
  const { guardian, child: luna } = await newFamily(server, { childCents: 4150 });
  const teo = await addChild(server, guardian, { firstName: 'Téo', avatarColor: 'orange' });
  await teo.receive(725);
  const tablet = await phones.shared([luna, teo], options);
  await expect(tablet.button('Luna').or(tablet.button('Téo'))).toHaveCount(2);
  return { guardian, luna, teo, tablet };
}

async function switchTo(tablet, name) {
  await tablet.tap('Switch person');
  await tablet.tap(name);
  await tablet.keys('1357');
}

test('siblings switch with two taps and a PIN, offline too, and neither sees or is told anything of the other', async ({
  server,
  phones,
}) => {
  const { luna, teo, tablet } = await siblingsTablet(server, phones);
  const body = tablet.page.locator('body');
  await expect(body).not.toContainText('R$');
  await tablet.tap('Luna');
  await tablet.keys('1357');
  await expect(tablet.balance).toContainText('R$41.50');

  await tablet.setOffline(true);
  await switchTo(tablet, 'Téo');
  await expect(tablet.balance).toContainText('R$7.25');
  await tablet.setOffline(false);

  await luna.buy(999);
  await expect.poll(() => tablet.page.evaluate(() => JSON.stringify(localStorage))).toContain('Padaria');
  expect(await body.textContent()).not.toMatch(/Luna|Padaria|9\.99|41\.50/);
  await expect(tablet.page).toHaveTitle('Pataca');
  await teo.receive(100);
  await expect(tablet.balance).toContainText('R$8.25');

  await switchTo(tablet, 'Luna');
  await expect(tablet.balance).toContainText('R$31.51');
  expect(await body.textContent()).not.toMatch(/Téo|8\.25/);
});

test('unpairing the child who is in leads to who is there, where the sibling still gets in', async ({
  server,
  phones,
}) => {
  const { guardian, luna, tablet } = await siblingsTablet(server, phones);
  await tablet.tap('Luna');
  await tablet.keys('1357');
  await tablet.open('Statement');
  await guardian.delete(`/devices/${(await guardian.get(`/devices?childId=${luna.id}`)).devices[0].id}`);

  await tablet.sees('Luna');
  await tablet.sees('Your guardian unpaired you from this device.');
  await tablet.sees('Ask your family what happened. Coming back takes a new code.');
  await expect(tablet.button('Luna')).toBeHidden();
  await tablet.tap('Téo');
  await tablet.keys('1357');
  await tablet.sees('Hi, Téo!');
});

test("a guardian hands her phone to a child, whose way back ends at the guardian's PIN, with biometrics off", async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { paired: false });
  const phone = await phones.guardian(guardian, { path: `/child/${child.id}/pairing-code` });
  await phone.tap('Luna will use this device');
  await phone.tap('Continue');
  await phone.sees(/^Face and fingerprint are off on a shared device/);
  await phone.keys('2580' + '2580');
  await phone.sees('Hi, Luna!');

  await phone.tap('Switch person');
  await phone.tap(/^Marina/);
  await phone.keys('258025');
  await phone.sees("That's not the PIN. Try again.");
  await phone.keys('246810');
  await phone.open('Settings');
  await expect(phone.toggle('Face or fingerprint')).toBeDisabled();
  await phone.tap(/^Add someone/);
  await phone.sees('Who else uses this device?');
  await phone.tap('Back');
  await phone.tap(/^Marina/);
  await phone.sees('Enter your PIN');
  await expect(phone.page.locator('body')).not.toContainText('R$');
});

test('a draft left behind the lock waits for the child who wrote it', async ({ server, phones }) => {
  const { tablet } = await siblingsTablet(server, phones, { before: (page) => page.clock.install() });
  const reason = tablet.field('Reason');
  await tablet.tap('Luna');
  await tablet.keys('1357');
  await tablet.open('Ask');
  await reason.fill('A present for Téo');
  await tablet.setInFront(false);
  await tablet.page.clock.fastForward(61_000);
  await tablet.setInFront(true);

  await switchTo(tablet, 'Téo');
  await tablet.open('Ask');
  await expect(reason).toHaveValue('');
  await tablet.tap('Close');
  await switchTo(tablet, 'Luna');
  await tablet.open('Ask');
  await expect(reason).toHaveValue('A present for Téo');
});
