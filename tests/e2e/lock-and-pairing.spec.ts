import { MAX_DEVICES } from '@pataca/domain';
import { expect } from '@playwright/test';

import { caller, newFamily, newPinHash } from '../support/api';
import { test } from '../support/phones';

test('a pairing whose replies were lost is finished after a restart, behind the PIN, as one device', async ({
  server,
  phones,
}) => {
  const { child } = await newFamily(server, { paired: false });
  const phone = await phones.fresh({ permissions: [] });
  await phone.page.route(`${server.url}/pair`, (route) => route.fetch().then(() => route.abort()));
  await phone.tap(/^I'm a child/);
  await phone.field('8-character code').fill(child.pairingCode);
  await phone.tap('Continue');
  await phone.keys('2580' + '2580');
  await phone.sees(/checking/i);

  await phone.page.goto('/');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.tap(/^I'm a child/);
  await phone.sees('Enter your PIN');
  await phone.keys('2580');
  await phone.sees('Hi, Luna!');
  expect((await child.state()).deviceCount).toBe(1);
});

test('biometrics end a wait and reset the count of wrong PINs', async ({ server, phones }) => {
  const phone = await phones.child((await newFamily(server)).child, { path: '/my-settings' });
  await phone.toggle('Face or fingerprint').click();
  await phone.confirm();
  await expect(phone.toggle('Face or fingerprint')).toBeChecked();
  await phone.page.reload();
  await phone.keys('0000'.repeat(5));
  await phone.sees(/^Too many tries/);
  phone.page.once('dialog', (dialog) => dialog.accept());
  await phone.tap('Use biometrics');
  await phone.sees('Change PIN');

  await phone.page.reload();
  await phone.keys('0000');
  await phone.sees("That's not the PIN. Try again.");
});

test('signing out warns of a transfer that is not confirmed', async ({ server, phones }) => {
  const phone = await phones.guardian((await newFamily(server)).guardian, { path: '/send?cents=5000' });
  await phone.page.route(`${server.url}/transfers`, (route) => route.abort());
  await phone.tap(/^Confirm/);
  await Promise.all([phone.page.waitForRequest(`${server.url}/transfers`), phone.confirm()]);
  await phone.launch('/settings');
  await phone.tap('Sign out');
  await phone.sees(/^A transfer isn't confirmed yet/);
});

test('a pairing code that is replaced from another phone leaves the screen', async ({ server, phones }) => {
  const { guardian, child } = await newFamily(server, { paired: false });
  const phone = await phones.guardian(guardian, { path: `/child/${child.id}/pairing-code` });
  await phone.sees(/^Works once/);
  await guardian.post(`/children/${child.id}/pairing-code`);
  await phone.sees('A newer code replaced this one');
  await phone.tap('Regenerate');
  await phone.sees(/^Works once/);
});

test('a child with no room for another device is told so, and not sent for a new code', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { paired: false });
  for (let paired = 0; paired < MAX_DEVICES; paired++) {
    const { code } = (await guardian.post(`/children/${child.id}/pairing-code`)).pairingCode;
    await caller(server.url).post('/pair', { code, deviceLabel: 'Moto G', pinHash: newPinHash() });
  }
  const phone = await phones.guardian(guardian, { path: `/child/${child.id}/pairing-code` });
  await phone.tap('Luna will use this device');
  await phone.tap('Continue');
  await phone.keys('2580' + '2580');
  await phone.sees(/^You have too many devices/);
});
