import { expect } from '@playwright/test';

import { newFamily } from '../support/api';
import { inspectScreen } from '../support/inspect-screen';
import { blockSocket, test } from '../support/phones';

test('switches ask once, are marked while saving, keep the last choice across visits and rest offline', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server);
  const phone = await phones.guardian(guardian, { path: `/child/${child.id}/card` });
  const saving = phone.page.locator('[role=switch][aria-busy=true]');
  await phone.tap('Restrictions');
  await phone.toggle('Transport').click();
  await phone.tap('Cancel');
  await expect(phone.toggle('Transport')).not.toBeChecked();

  const held = [];
  await phone.page.route(`${server.url}/restrictions`, (route) =>
    held.length < 3 ? held.push(route) : route.continue(),
  );
  await phone.toggle('Transport').click();
  await phone.confirm();
  await phone.toggle('Pharmacies').click();
  await phone.tap('Back');
  await phone.tap('Restrictions');
  await expect(saving).toHaveCount(2);
  await phone.toggle('Transport').click();
  await phone.confirm();
  await expect.poll(() => held.length).toBe(3);
  for (const route of [held[1], held[2], held[0]]) await route.fulfill({ response: await route.fetch() });

  await expect(saving).toHaveCount(0);
  await expect(phone.page.getByRole('switch', { checked: true })).toHaveAccessibleName(/^Pharmacies/);
  expect((await child.state()).categories).toMatchObject({ transport: false, pharmacies: true });
  await phone.setOffline(true);
  await expect(phone.toggle('Allow purchases abroad')).toBeDisabled();
});

test('a lost reply leaves its switch on, and a restart names the switches that never arrived', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  const phone = await phones.guardian(guardian, {
    path: `/child/${child.id}/restrictions`,
    before: blockSocket,
  });
  const address = `${server.url}/restrictions`;
  await phone.page.route(address, (route) => route.fetch().then(() => route.abort()));
  await phone.toggle('Allow purchases abroad').click();
  await phone.confirm();
  await phone.sees('Checking');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(phone.text('Checking')).toBeHidden();
  await expect(phone.toggle('Allow purchases abroad')).toBeChecked();

  await phone.page.route(address, (route) => route.abort());
  for (const name of ['Transport', 'Pharmacies']) await phone.toggle(name).click();
  await phone.sees(/Switch off “Pharmacies”/);
  expect(await inspectScreen(phone.page)).toEqual([]);
  await phone.launch();
  await expect(phone.page.getByRole('alert')).toContainText(
    /Not done• Switch off “Transport” for Luna\s• Switch off “Pharmacies” for Luna/,
  );
  expect(await inspectScreen(phone.page)).toEqual([]);
  await phone.tap('Retry');
  await expect(phone.toggle('Transport')).toBeChecked();
  await phone.tap('Dismiss');
  await expect(phone.page.getByRole('alert')).toBeHidden();
});
