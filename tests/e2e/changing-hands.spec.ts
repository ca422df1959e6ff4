import { expect } from '@playwright/test';

import { TEST_PINS, testPinHash } from '../../dev/browser-phone';
import { addChild, newFamily } from '../support/api';
import { test } from '../support/phones';

/** Marina's and Luna's, asking who is there. Téo has a phone of his own. */
async function familyPhone(server, phones, options) {
  const { guardian, child: luna } = await newFamily(server, { bankCents: 5000 });
  const teo = await addChild(server, guardian, { firstName: 'Téo' });
  const guardianId = (await guardian.get('/me')).guardian.id;
  const token = await server.signIn({ guardianId, childId: null }, testPinHash('guardian'));
  const phone = await phones.shared([{ token, role: 'guardian' }, luna], options);
  async function enter(role) {
    await phone.tap(role === 'child' ? 'Luna' : /^Marina/);
    await phone.keys(TEST_PINS[role]);
  }
  /** Gives the call, which waits until the test lets it go on. */
  async function startSendingToTeo(amount) {
    const call = new Promise((resolve) => void phone.page.route('**/transfers', resolve, { times: 1 }));
    await enter('guardian');
    await phone.open('Send');
    await phone.choose(/^Téo/);
    await phone.choose(amount);
    await phone.tap('Confirm');
    await phone.confirm();
    return call;
  }
  const hasStored = (text) =>
    expect
      .poll(() =>
        phone.page.evaluate(() =>
          Object.entries(localStorage)
            .filter(([key]) => key.endsWith('.transfers'))
            .join(),
        ),
      )
      .toContain(text);
  return { phone, teo, enter, startSendingToTeo, hasStored };
}

test("a transfer that ends in a child's hands is told only to the guardian", async ({ server, phones }) => {
  const { phone, enter, startSendingToTeo, hasStored } = await familyPhone(server, phones);
  const call = await startSendingToTeo('R$50');
  await phone.page.route('**/transfers', (route) => route.abort());
  await call.abort();
  await phone.tap('Close');
  await phone.tap('Switch person');
  await enter('child');
  await phone.sees('Hi, Luna!');

  await phone.page.unrouteAll();
  await hasStored('completed');
  expect(await phone.page.locator('body').textContent()).not.toMatch(/Téo|Money sent/);
  await phone.tap('Switch person');
  await enter('guardian');
  await expect(phone.button('See receipt')).toBeVisible();
  await phone.tap('Dismiss');
  await expect(phone.button('See receipt')).toBeHidden();
});

test('a refusal that came behind the lock waits through a change of person', async ({ server, phones }) => {
  const before = (page) => page.clock.install();
  const { phone, enter, startSendingToTeo, hasStored } = await familyPhone(server, phones, { before });
  const call = await startSendingToTeo('R$100');
  await phone.setInFront(false);
  await phone.page.clock.fastForward(61_000);
  await phone.setInFront(true);
  await call.continue();
  await hasStored('insufficient_balance');

  await phone.tap('Switch person');
  await enter('guardian');
  await phone.tap('See transfer');
  await phone.sees('Insufficient balance');
});

test('a notification that opens a shared device passes over a child whom it is not about, and is followed once', async ({
  server,
  phones,
}) => {
  const { phone, teo, enter } = await familyPhone(server, phones);
  await expect(phone.button('Luna').or(phone.button(/^Marina/))).toHaveCount(2);
  const { request } = await teo.ask(700, { reason: 'Stickers' });
  await phone.page.evaluate(
    (requestId) => postMessage({ push: { topic: { about: 'request', requestId }, tapped: true } }),
    request.id,
  );
  await enter('child');
  await phone.sees('Hi, Luna!');

  await phone.tap('Switch person');
  await enter('guardian');
  await expect(phone.page).toHaveURL(`/request/${request.id}`);
  await phone.sees('Stickers');
  await phone.tap('Back');
  await phone.tap('Switch person');
  await enter('guardian');
  await phone.open('Settings');
});
