import { expect } from '@playwright/test';

import { addChild, newFamily, times } from '../support/api';
import { test } from '../support/phones';

async function shop(child, count, name = 'Shop') {
  for (let index = 0; index < count; index++) await child.buy(100, { merchant: `${name} ${index}.` });
}
const row = (phone, words) => phone.rows.filter({ hasText: words });
const topOf = async (locator) => Math.round((await locator.boundingBox()).y);
const seesHead = (phone) => expect(phone.button(/^Spent in/i)).toBeInViewport({ ratio: 1 });

/** Gives where on the screen it came to rest. */
async function scrollTo({ page }, locator) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(locator).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await locator.hover();
  return topOf(locator);
}

async function lock({ page, setInFront, sees }) {
  await setInFront(false);
  await page.clock.fastForward('10:00');
  await setInFront(true);
  await sees('Enter your PIN');
}

test('a change of filter, and a new day that comes singly or all at once, leave the head in view', async ({
  server,
  phones,
}) => {
  server.clock.advanceMinutes(-3 * 24 * 60);
  const { child } = await newFamily(server, { childCents: 50_000 });
  for (let round = 0; round < 5; round++) await times(4, () => child.receive(1));
  await shop(child, 12);
  const phone = await phones.child(child, { path: '/statement' });
  await phone.open('Money in');
  await expect(row(phone, 'Shop 11.')).toBeHidden();
  await phone.open('All');
  await expect(row(phone, 'Shop 11.')).toBeInViewport();
  await seesHead(phone);

  server.clock.advanceMinutes(24 * 60);
  await child.receive(700);
  await expect(row(phone, '+R$7')).toBeInViewport();
  await seesHead(phone);

  await phone.setOffline(true);
  await phone.sees(/^Offline/);
  server.clock.reset();
  await shop(child, 9, 'New');
  await phone.setOffline(false);
  await expect(row(phone, 'New 8.')).toBeInViewport();
  await seesHead(phone);
});

test("Back from an entry, another tab and the lock keep the reader's place, whatever arrives meanwhile", async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 50_000 });
  await shop(child, 90);
  const phone = await phones.guardian(guardian, {
    path: '/statement',
    before: (page) => page.clock.install(),
  });
  const reading = row(phone, 'Shop 25.');
  const place = await scrollTo(phone, reading);

  for (const [leave, comeBack] of [
    [() => reading.click(), () => phone.tap('Back')],
    [() => phone.open('Home'), () => phone.open('Statement')],
    [() => lock(phone), () => phone.keys('246810')],
  ]) {
    await leave();
    await shop(child, 2, 'New');
    await comeBack();
    await expect.poll(() => topOf(reading)).toBe(place);
  }
});

test('the lock keeps how far a page or a list of requests was scrolled', async ({ server, phones }) => {
  const { guardian } = await newFamily(server);
  for (const firstName of ['Téo', 'Bia', 'Caio', 'Davi', 'Eva', 'Zeca']) {
    const child = await addChild(server, guardian, { firstName });
    for (const wish of ['Livro', 'Gibi', 'Bola']) await child.ask(100, { reason: `${wish} de ${firstName}` });
  }
  const phone = await phones.guardian(guardian, { before: (page) => page.clock.install() });

  for (const [tab, words] of [
    ['Home', 'Zeca'],
    ['Requests', 'Gibi de Bia'],
  ]) {
    await phone.open(tab);
    const reading = phone.text(words);
    const place = await scrollTo(phone, reading);
    await lock(phone);
    await phone.keys('246810');
    await expect.poll(() => topOf(reading)).toBe(place);
  }
});
