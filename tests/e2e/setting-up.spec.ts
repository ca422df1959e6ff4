import { writeFileSync } from 'node:fs';

import { chromium, expect } from '@playwright/test';
import sharp from 'sharp';

import { chromiumOptions } from '../../dev/browser-phone';
import { bornYearsAgo, caller, codesSentTo, enrolGuardian, newFamily } from '../support/api';
import { test } from '../support/phones';

const typedBirthDate = (age) => bornYearsAgo(age).split('-').reverse().join('');

async function filmOf(screenshot) {
  const brightness = await sharp(screenshot)
    .resize(640, 480, { fit: 'contain', background: 'white' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  return Buffer.concat([
    Buffer.from('YUV4MPEG2 W640 H480 F15:1 Ip A1:1 C420\nFRAME\n'),
    brightness,
    Buffer.alloc(brightness.length / 2, 128),
  ]);
}

test('a guardian signs in by e-mailed code, past slips with the code, the password and the PIN, and reaches an empty Home', async ({
  server,
  phones,
}) => {
  const { email } = await enrolGuardian(server);
  const phone = await phones.fresh();
  await phone.tap(/^I'm a guardian/);
  await phone.field('E-mail').fill('marina');
  await phone.tap('Send code');
  await phone.sees('Type an e-mail address, such as ana@example.com.');

  await phone.field('E-mail').fill(`${email.toUpperCase()} `);
  await phone.tap('Send code');
  await expect.poll(() => codesSentTo(server, email)).toHaveLength(2);
  await phone.field('6-digit code').fill(codesSentTo(server, email)[0]);
  await phone.tap('Sign in');
  await phone.sees("That code doesn't work. Check it and try again.");
  await phone.page.route('**/auth/code', (route) => route.abort());
  await phone.tap('Send a new code');
  await phone.sees(/^We couldn't confirm that a code was sent/);

  await phone.tap('Back');
  await phone.open('Password');
  await phone.field('Password').fill('never set');
  await phone.tap('Sign in');
  await phone.sees(/^The e-mail or the password isn't right/);
  await phone.open('E-mail code');
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
  await phone.tap('I already have a code');
  await phone.field('6-digit code').fill(codesSentTo(server, email)[1]);
  await phone.tap('Sign in');
  await phone.keys('123456');
  await phone.sees(/^That PIN is too easy to guess/);
  await phone.keys('246810' + '246811');
  await phone.sees("The two PINs weren't the same. Start again.");
  await phone.keys('246810' + '246810');
  await phone.sees('No child accounts yet');
  await phone.sees('R$1,000.00');
});

test('check 1: adding a child of 9 opens an empty account and gives a pairing code', async ({
  server,
  phones,
}) => {
  const guardian = await enrolGuardian(server);
  const phone = await phones.guardian(guardian, { timezoneId: 'Pacific/Kiritimati' });
  await phone.tap('Add child');
  await phone.field('First name').fill('Luna');
  await phone.field('Birth date').pressSequentially(typedBirthDate(9));
  await phone.tap('Save');

  const code = phone.text(/^\w{4}-\w{4}$/);
  const first = await code.textContent();
  await phone.sees(/Expires in 14:5\d/);
  await phone.tap('Regenerate');
  await expect(code).not.toHaveText(first);
  await phone.tap('Pair later');
  await expect(phone.button(/^Luna R\$/)).toContainText(/R\$0\.00.*9 years old/);
  expect((await guardian.get('/children')).children[0].birthDate).toBe(bornYearsAgo(9));
});

test('check 2: a child of 14 and 31 February are refused by name, and what was typed stays', async ({
  server,
  phones,
}) => {
  const guardian = await enrolGuardian(server);
  const phone = await phones.guardian(guardian);
  await phone.tap('Add child');
  await phone.field('First name').fill('Caio');
  await phone.field('Birth date').fill(typedBirthDate(14));
  await phone.tap('Save');
  await phone.sees('The child must be 6 to 12 years old.');
  await phone.field('Birth date').fill('31/2/2018');
  await phone.sees("31/02/2018 isn't a real date.");

  await phone.tap('Close');
  await phone.tap('Keep going');
  await expect(phone.field('First name')).toHaveValue('Caio');
  await phone.tap('Close');
  await phone.tap('Leave');
  await phone.sees('No child accounts yet');
  expect((await guardian.get('/children')).children).toEqual([]);
});

test("check 3: the child's camera scans the guardian's screen, pairs once and uses the code up", async ({
  server,
  phones,
}, testInfo) => {
  const { guardian, child } = await newFamily(server, { paired: false, childCents: 1250 });
  const guardians = await phones.guardian(guardian, { path: `/child/${child.id}/devices` });
  await guardians.tap('Pair a phone');
  const code = await guardians.text(/^\w{4}-\w{4}$/).textContent();
  const film = testInfo.outputPath('qr.y4m');
  writeFileSync(film, await filmOf(await guardians.page.getByRole('img', { name: 'QR code' }).screenshot()));

  const browser = await chromium.launch(chromiumOptions([`--use-file-for-fake-video-capture=${film}`]));
  const childs = await phones.fresh({ browser });
  const calls = [];
  childs.page.on(
    'request',
    (request) => request.method() === 'POST' && calls.push(new URL(request.url()).pathname),
  );
  await childs.tap(/^I'm a child/);
  await childs.sees('Choose a 4-digit PIN');
  await childs.keys('1357' + '1357');

  await expect(childs.balance).toContainText('R$12.50');
  await expect(guardians.button('Unpair')).toBeVisible();
  expect(calls).toEqual(['/pair/check', '/pair']);
  expect((await caller(server.url).post('/pair/check', { code })).outcome).toBe('code_invalid');
  await browser.close();
});

test('check 4: with the camera refused, a typed code of 16 minutes is expired and a new one works', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { paired: false });
  server.clock.advanceMinutes(16);
  const phone = await phones.fresh({ permissions: [] });
  await phone.tap(/^I'm a child/);
  await phone.sees(/isn't allowed to use the camera/);
  await phone.field('8-character code').fill(child.pairingCode);
  await phone.tap('Continue');
  await phone.sees('Ask your guardian for a new code');
  expect((await child.state()).deviceCount).toBe(0);

  const { code } = (await guardian.post(`/children/${child.id}/pairing-code`)).pairingCode;
  await phone.field('8-character code').clear();
  await phone
    .field('8-character code')
    .pressSequentially(`${code.slice(0, 4)} -${code.slice(4)}`.toLowerCase());
  await phone.tap('Continue');
  await phone.keys('1357' + '1357');
  await phone.sees('Hi, Luna!');
});

test("a link to the other role's screens, or to any when signed out, leads to one's own first screen", async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server);
  const childs = await phones.child(child);
  for (const path of ['/send', '/settings', `/child/${child.id}/restrictions`, '/sign-in']) {
    await childs.launch(path);
    await expect(childs.heading('Hi, Luna!')).toBeVisible();
  }
  const guardians = await phones.guardian(guardian);
  for (const path of ['/ask', '/my-card', '/my-settings', '/set-pin']) {
    await guardians.launch(path);
    await expect(guardians.heading('Children')).toBeVisible();
  }
  const strangers = await phones.fresh();
  await strangers.page.goto(`/child/${child.id}`);
  await expect(strangers.button(/^I'm a guardian/)).toBeVisible();
});
