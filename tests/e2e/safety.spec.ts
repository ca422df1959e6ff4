import { expect } from '@playwright/test';

import { caller, newFamily, newId } from '../support/api';
import { test } from '../support/phones';

const PRIVATE = /Luna|R\$/;
const DIGITS = 'zero one two three four five six seven eight nine'.split(' ');
const seesWelcome = (phone) => expect(phone.button(/^I'm a child/)).toBeVisible();
const storedText = ({ page }) => page.evaluate(() => JSON.stringify(localStorage));

test('the lock hides everything at launch and after a minute away, works offline and keeps what was typed', async ({
  server,
  phones,
}) => {
  const { guardian } = await newFamily(server, { childCents: 5000 });
  const phone = await phones.guardian(guardian, { before: (page) => page.clock.install() });
  await expect.poll(() => storedText(phone)).toContain('Luna');
  await phone.page.goto('/send');
  await phone.keys('000000');
  await phone.sees("That's not the PIN. Try again.");
  await expect(phone.page.locator('body')).not.toContainText(PRIVATE);
  await phone.keys('246810');
  await phone.field('Note (optional)').fill('For the trip');

  await phone.setOffline(true);
  await phone.setInFront(false);
  await phone.page.clock.fastForward(61_000);
  await phone.setInFront(true);
  await phone.sees('Enter your PIN');
  await expect(phone.page.locator('body')).not.toContainText(PRIVATE);
  await phone.keys('246810');
  await expect(phone.field('Note (optional)')).toHaveValue('For the trip');
});

test('five wrong PINs bring a wait that survives a restart, and a child who forgot signs out, leaving no device behind', async ({
  server,
  phones,
}) => {
  const { child } = await newFamily(server);
  const phone = await phones.child(child);
  await phone.page.reload();
  await phone.keys('0000'.repeat(5));
  await phone.sees(/^Too many tries.*5 tries left/s);
  await phone.page.reload();
  await phone.sees(/^Too many tries\. Wait 0:\d\d/);
  await expect(phone.button('1')).toBeDisabled();

  await phone.tap('Forgot PIN');
  await phone.sees(/^Ask your guardian for a new code/);
  await phone.tap('Use a new code');
  const words = (await phone.page.getByTestId('reading-check').textContent()).split(', ');
  await phone.keys(words.map((word) => DIGITS.indexOf(word)).join(''));
  await seesWelcome(phone);
  await expect.poll(async () => (await child.state()).deviceCount).toBe(0);
});

test('in Settings a guardian changes the PIN, uses biometrics, sets a password, switches language and signs out', async ({
  server,
  phones,
}) => {
  const { guardian } = await newFamily(server);
  const phone = await phones.guardian(guardian, { path: '/settings' });
  await phone.tap('Change PIN');
  await phone.keys('246810' + '111222' + '111222');
  await phone.toggle('Face or fingerprint').click();
  await phone.keys('111222');
  await phone.tap('Set password');
  for (const label of ['New password', 'Repeat the password']) await phone.field(label).fill('correct horse');
  await phone.tap('Save');
  phone.page.on('dialog', (dialog) => dialog.accept());
  await phone.tap('Use biometrics');
  await phone.choose('Português');
  await expect.poll(() => storedText(phone)).toContain('\\"pt\\"');

  await phone.page.reload();
  await phone.tap('Sair de todos os aparelhos');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sair de todos os aparelhos' }).click();
  await phone.sees('Você saiu de todos os seus aparelhos.');
  await phone.tap(/^Sou responsável/);
  expect(await storedText(phone)).not.toMatch(/Luna|token/);
  await phone.open('Senha');
  await phone.field('E-mail').fill(guardian.email);
  await phone.field('Senha').fill('correct horse');
  await phone.tap('Mostrar a senha');
  await expect(phone.field('Senha')).toHaveJSProperty('type', 'text');
  await phone.tap('Entrar');
  await phone.sees('Crie um PIN de 6 números');
});

for (const offline of [false, true]) {
  test(`unpairing sends the phone to Welcome ${offline ? 'at its next sync' : 'at once'}, wiped`, async ({
    server,
    phones,
  }) => {
    const { guardian, child } = await newFamily(server);
    const [guardians, childs] = [
      await phones.guardian(guardian, { path: `/child/${child.id}/devices` }),
      await phones.child(child),
    ];
    await childs.sees('Hi, Luna!');
    await childs.setOffline(offline);
    await guardians.sees(/^Paired on \d.*Last used: Today/s);
    await guardians.tap('Unpair');
    await guardians.page.getByRole('dialog').getByRole('button', { name: 'Unpair' }).click();
    await guardians.sees('No phone is paired');

    await expect(childs.heading('Hi, Luna!')).toBeVisible({ visible: offline });
    await childs.setOffline(false);
    await seesWelcome(childs);
    await childs.sees('Your guardian unpaired you from this device.');
    await expect.poll(() => storedText(childs)).not.toMatch(/Luna|token/);
  });
}

test('a child of 13 brings a notice, and the account is renamed and then closed with its statement kept', async ({
  server,
  phones,
}) => {
  const { guardian } = await newFamily(server);
  const [id, year] = [newId(), new Date().getFullYear()];
  server.clock.set(new Date(`${year - 3}-06-01`));
  const { pairingCode } = await guardian.post('/children', {
    id,
    firstName: 'Caio',
    birthDate: `${year - 14}-12-31`,
    avatarColor: 'sky',
  });
  const paired = await caller(server.url).post('/pair', {
    code: pairingCode.code,
    deviceLabel: 'Moto G',
    pinHash: guardian.pinHash,
  });
  server.clock.reset();
  await guardian.post('/transfers', { id: newId(), childId: id, amountCents: 7000 });
  const [phone, childs] = [await phones.guardian(guardian), await phones.child(paired)];

  await phone.sees(/^Caio is now 1[34]\./);
  await phone.tap('Dismiss');
  await expect(phone.text(/^Caio is now/)).toBeHidden();
  await phone.tap(/^Caio R\$70\.00 1[34] years/);
  await phone.tap('Edit account');
  await expect(phone.field('Birth date')).toHaveValue(`31/12/${year - 14}`);
  await phone.field('First name').fill('Caio José');
  await phone.choose('Rose');
  await phone.tap('Save');
  await childs.sees('Hi, Caio José!');
  await phone.tap('Edit account');
  await phone.tap('Close account');
  await phone.sees(/^The balance goes back to you: R\$70\.00/);
  await phone.tap('Close account');
  await phone.confirm();

  await seesWelcome(childs);
  await phone.tap('Statement');
  await expect(phone.rows).toHaveText([/-R\$70\.00/, /\+R\$70\.00/]);
  expect(await guardian.balance()).toBe(100_000);
});

test('a tapped notification leads to its screen after unlocking', async ({ server, phones }) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  await child.buy(850);
  const phone = await phones.guardian(guardian);
  await phone.page.reload();
  await phone.sees('Enter your PIN');
  await phone.page.evaluate(
    (entryId) => postMessage({ push: { topic: { about: 'entry', entryId }, tapped: true } }),
    (await child.entries())[0].id,
  );
  await expect(phone.page).toHaveURL(/entry/);
  await expect(phone.page.locator('body')).not.toContainText(PRIVATE);
  await phone.keys('246810');
  await expect(phone.heading('Padaria Estrela')).toBeVisible();
});

test('with notifications refused, no push token is sent and in-app badges and toasts do the job', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server);
  const tokensSent = [];
  const before = (page) =>
    page
      .on('request', (request) => request.url().endsWith('/push-token') && tokensSent.push(request))
      .addInitScript('globalThis.patacaRefusesNotifications = true');
  const phone = await phones.guardian(guardian, { before });
  await expect.poll(() => storedText(phone)).toContain('cursor');
  await child.ask(3000);
  await phone.tap(/^Luna asked for R\$30\.00/);
  await expect(phone.button('Decline')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.tab('Requests, 1')).toBeVisible();
  expect(tokensSent).toEqual([]);
});
