import { expect } from '@playwright/test';

import { addChild, newFamily, times } from '../support/api';
import { blockSocket, test } from '../support/phones';

const LAST_UPDATED = /Last updated \d\d:\d\d$/;
const untilCached = ({ page }, words) =>
  page.waitForFunction(
    (text) =>
      localStorage['phone/pataca.cache']?.includes(text) &&
      /\d{9}/.test(localStorage['phone/pataca.synced-at']),
    words,
  );

async function scrollTo(phone, words) {
  await expect(async () => {
    await phone.page.getByTestId('statement').hover();
    await phone.page.mouse.wheel(0, 6000);
    await expect(phone.rows.filter({ hasText: words })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 40_000 });
}

test('filters, the month and a reversal in place follow live changes, for the child chosen', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  await addChild(server, guardian, { firstName: 'Téo' });
  const phone = await phones.guardian(guardian, { path: '/statement' });
  await phone.open('Money out');
  await phone.sees('No money has gone out');
  const purchase = await child.buy(850);
  await child.buy(99_000);
  await expect(phone.rows).toHaveText([/Padaria Estrela-R\$8\.50.*Not explained/]);
  await phone.sees('Most on snack bars: R$8.50');

  await purchase.reverse();
  await expect(phone.rows).toHaveText([/-R\$8\.50.*Refunded/]);
  await phone.tap(/^Spent in/i);
  await child.buy(520, { mcc: '4111' });
  for (const words of ['Refunded+R$8.50', 'Spent-R$13.70', 'TransportR$5.20']) await phone.sees(words);
  await expect(phone.button('Previous month')).toBeDisabled();

  await phone.tap('Back');
  await phone.tap('Choose a child: Luna');
  await phone.choose('Téo');
  await phone.sees('No movements yet');
});

test('a purchase at 23:30 in São Paulo is listed under that day', async ({ server, phones }) => {
  const { child } = await newFamily(server);
  await child.giveCard();
  server.clock.set(new Date('2025-03-10T23:30:00-03:00'));
  await child.buy(500);
  const phone = await phones.child(child, { path: '/statement' });
  await expect(phone.heading(/^10 March 2025$/i)).toBeVisible();
  await expect(phone.rows).toHaveText([/23:30/]);
});

test('with the socket blocked, the 15-second poll delivers', async ({ server, phones }) => {
  const { child } = await newFamily(server);
  const phone = await phones.child(child, {
    path: '/statement',
    before: (page) => Promise.all([blockSocket(page), page.clock.install()]),
  });
  await phone.sees('No movements yet');
  await child.receive(700);
  await phone.page.clock.fastForward(15_000);
  await expect(phone.rows).toHaveText([/\+R\$7(?!\.)/], { timeout: 5000 });
});

test('a server that hangs, or a restart with no network, leaves the cache on show with its time', async ({
  server,
  phones,
}) => {
  const { child } = await newFamily(server, { childCents: 5000 });
  const phone = await phones.child(child);
  await untilCached(phone, 'transfer_in');
  await blockSocket(phone.page);

  for (const answer of [() => undefined, (route) => route.abort()]) {
    await phone.page.route(`${server.url}/**`, answer);
    await phone.launch('/statement');
    await expect(phone.rows).toHaveText([/\+R\$50(?!\.)/]);
    await phone.sees(LAST_UPDATED);
  }
});

test('failing routes date what is on show, disable nothing, and are read again by themselves', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  await child.buy(850);
  const phone = await phones.guardian(guardian);
  await untilCached(phone, 'transfer_in');
  const failing = ({ origin, pathname }) => origin === server.url && /^\/(children|statement)/.test(pathname);
  await phone.page.route(failing, (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'internal', message: '' } } }),
  );

  await phone.launch(`/child/${child.id}/card`);
  await phone.sees(/^Last updated \d\d:\d\d$/);
  await expect(phone.button('Block')).toBeEnabled();

  await phone.launch('/statement');
  await phone.sees(LAST_UPDATED);
  await phone.page.unroute(failing);
  await phone.setInFront(false);
  await phone.setInFront(true);
  await phone.sees(/^Most on .*R\$8\.50$/);
  await expect(phone.text(LAST_UPDATED)).toBeHidden();
});

test('500 changes made while the phone was away are all there on its return', async ({ server, phones }) => {
  const { child } = await newFamily(server);
  await child.receive(1, { note: 'The very first' });
  const phone = await phones.child(child);
  await untilCached(phone, 'The very first');
  await phone.page.goto('about:blank');
  for (let round = 0; round < 50; round++) await times(10, () => child.receive(100));

  await phone.launch();
  await expect(phone.balance).toContainText('R$500.01');
  await untilCached(phone, '"sequence":501');
  await phone.open('Statement');
  await scrollTo(phone, 'The very first');
  const { scrollHeight, pitch } = await phone.rows.first().evaluate((row) => ({
    scrollHeight: row.closest('[data-testid=statement]').scrollHeight,
    pitch: row.parentElement.parentElement.offsetHeight,
  }));
  expect(Math.floor(scrollHeight / pitch)).toBeGreaterThan(501);
});

test('older pages load under a filter, a new entry leaves the reader in place, and a link opens an old entry', async ({
  server,
  phones,
}) => {
  const { child } = await newFamily(server, { childCents: 50_000 });
  await child.buy(100, { merchant: 'The first shop' });
  for (let round = 0; round < 12; round++)
    await times(10, (index) =>
      index % 4 ? child.buy(100, { merchant: `Shop ${round}-${index}` }) : child.receive(1),
    );
  const phone = await phones.child(child, { path: `/entry/${(await child.entries()).at(-2).id}` });
  await expect(phone.heading('The first shop')).toBeVisible();
  await phone.tap('Back');
  await phone.open('Statement');
  await phone.open('Money out');
  await scrollTo(phone, 'The first shop');

  const top = async () =>
    Math.round((await phone.rows.filter({ hasText: 'The first shop' }).boundingBox()).y);
  await phone.rows.filter({ hasText: 'The first shop' }).hover();
  const before = await top();
  await child.buy(100, { merchant: 'The newest shop' });
  await untilCached(phone, 'The newest shop');
  expect(await top()).toBe(before);
});
