import { expect } from '@playwright/test';

import { addChild } from '../support/api';
import { newDeclinedChild, TOY_SHOP } from '../support/declined-child';
import { heard, picture, tapPicture, WITHOUT_WORDS } from '../support/early-reader';
import { blockSocket, test } from '../support/phones';
import { newRuledChild } from '../support/ruled-child';

const DECLINED = "It didn't work this time";

test('one tap of the child, and two and the PIN of the guardian, get a purchase past three obstacles', async ({
  server,
  phones,
}) => {
  const { guardian, child, limit } = await newRuledChild(server, {
    childCents: 2450,
    categories: ['snack_bars'],
  });
  await limit(null, 'week', 2000);
  const [guardians, childs] = [await phones.guardian(guardian), await phones.child(child)];
  await expect(childs.balance).toContainText('R$24.50');
  await child.buy(2990, TOY_SHOP);
  await childs.sees('Your money is still here.');
  await childs.button('Ask to allow it').dblclick();
  await childs.sees('Sent to Marina!');
  await child.buy(2990, TOY_SHOP);

  await guardians.sees('Luna is at the till');
  await guardians.tap('Answer');
  for (const obstacle of [/^“Toys.*” is switched off/, 'R$5.40 is missing', 'Over the limit: all spending'])
    await guardians.sees(obstacle);
  await childs.sees('Sent to Marina!');
  await guardians.tap('Allow and send R$5.40');
  await guardians.confirm();
  await guardians.sees('Luna can try again');
  await childs.sees('You can try again!');
  await childs.sees('You have 30 minutes');

  expect((await child.buy(2990, TOY_SHOP)).status).toBe('approved');
  await guardians.sees('It went through');
  await childs.sees('It worked!');
  for (const phone of [guardians, childs]) await phone.tap('Done');
  await expect(childs.balance).toBeVisible();
  await expect(guardians.heading('Children')).toBeVisible();
  await expect(guardians.heading('Needs you')).toBeHidden();
});

test('a child who cannot read asks, hears the time left, and is no longer told to try when it is up', async ({
  server,
  phones,
}) => {
  const { guardian, child, approve } = await newDeclinedChild(server);
  await guardian.patch(`/children/${child.id}`, { earlyReader: true, nickname: 'Mamãe' });
  const phone = await phones.child(child, WITHOUT_WORDS);
  await expect(phone.page).toHaveURL(/till/);
  await tapPicture(phone, 'toy');
  await heard(phone).toMatch(/^Não passou desta vez.*Seu dinheiro continua aqui.*mão levantada/);
  await tapPicture(phone, 'ask');
  await expect.poll(async () => (await child.state()).pendingRequestCount).toBe(1);
  await approve((await child.get('/requests')).requests[0], { amountCents: 540 });
  await tapPicture(phone, 'card');
  await heard(phone).toMatch(/^Pode tentar de novo! Mamãe liberou.*30 minutos/);

  await phone.setOffline(true);
  await phone.page.clock.setSystemTime(Date.now() + 31 * 60_000);
  await expect(picture(phone, 'ask')).toBeVisible();
  await tapPicture(phone, 'waiting');
  await heard(phone).toMatch(/^O tempo acabou/);
});

test("a guardian allows the shop from the decline, unasked, and it comes up on the child's phone", async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newDeclinedChild(server);
  const [guardians, childs] = [await phones.guardian(guardian), await phones.child(child)];
  await childs.sees(DECLINED);
  await childs.tap('Close');
  await guardians.tap(/^Luna couldn't pay/);
  await guardians.tap('Allow this purchase');
  await guardians.choose(/^Always at this shop/);
  let replies = 0;
  await guardians.page.route('**/passes', async (route) => {
    const response = await route.fetch();
    await (replies++ === 0 ? route.abort() : route.fulfill({ response }));
  });
  await guardians.tap('Allow and send R$5.40');
  await guardians.confirm();
  await childs.sees('Marina said yes. Use your card once more.');
  await childs.tap('Done');
  await expect(childs.button(/^You can try again!.*Brinquedos Pião/)).toBeVisible();
  await guardians.sees('Luna can try again');
  await expect.poll(() => replies).toBe(2);
  expect(await child.state()).toMatchObject({ balanceCents: 2990, shops: [{ rule: 'allow' }] });
});

test('a decline waits for a draft, and comes up once, for its own child, and not when it is old', async ({
  server,
  phones,
}) => {
  server.clock.advanceMinutes(-11);
  const { guardian, child: luna } = await newDeclinedChild(server);
  server.clock.reset();
  const teo = await addChild(server, guardian, { firstName: 'Téo' });
  await teo.giveCard([]);
  await teo.buy(777);
  const tablet = await phones.shared([luna, teo]);
  async function enter(name) {
    await tablet.tap(name);
    await tablet.keys('1357');
  }
  await enter('Luna');
  await expect(tablet.balance).toContainText('R$24.50');
  await tablet.tap('Ask for money');
  await tablet.field('Reason').fill('Gibi');
  await luna.buy(1234, TOY_SHOP);
  await expect(tablet.button(new RegExp(`^${DECLINED}`))).toBeVisible();
  await expect(tablet.field('Reason')).toBeFocused();
  await tablet.tap('Close');
  await tablet.page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Discard|Yes|Leave)/ })
    .click();
  await expect(tablet.heading(DECLINED)).toBeVisible();
  await tablet.sees('R$12.34');
  await tablet.tap('Close');

  const [decline] = await luna.entries();
  await tablet.page.waitForFunction(
    (id) => Object.entries(localStorage).some(([key, value]) => key.includes('seen') && value.includes(id)),
    decline.id,
  );
  await tablet.page.reload();
  await enter('Luna');
  await tablet.tap('Switch person');
  await enter('Téo');
  await expect(tablet.heading(DECLINED)).toBeVisible();
  await tablet.sees('R$7.77');
});

test('approving money for a toy while toys are off says so, and switches them on under the same PIN', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newDeclinedChild(server);
  const { request } = await child.ask(5000, { picture: 'toy' });
  const phone = await phones.guardian(guardian, { path: `/request/${request.id}/approve` });
  await phone.sees("Luna's card would be declined in that kind of shop.");
  await phone.toggle('Switch it on too').click();
  await phone.tap('Approve and send R$50.00');
  await phone.sees(/^This also switches on “Toys/);
  await phone.confirm();
  await phone.sees('Money sent');
  expect((await child.buy(5000, TOY_SHOP)).status).toBe('approved');
});

test('an approval whose effects the phone has not read yet is not offered again', async ({
  server,
  phones,
}) => {
  const { guardian, decline, askFor } = await newDeclinedChild(server);
  const path = `/request/${(await askFor(decline)).request.id}`;
  const phone = await phones.guardian(guardian, { path, before: blockSocket });
  await phone.tap('Allow and send R$5.40');
  await phone.page.route(/\/(children|statement)/, (route) => route.abort());
  await phone.confirm();
  await phone.sees('R$5.40 sent along');
  await expect(phone.button(/^Allow/).or(phone.text(/would be declined/))).toBeHidden();
  await phone.page.unrouteAll();
  await phone.tap('Retry');
  await phone.sees('Luna can try again');
});

test('blocking a shop says, before the PIN and after, that its pass still holds', async ({
  server,
  phones,
}) => {
  const { guardian, decline, pass } = await newDeclinedChild(server);
  await pass(decline);
  const phone = await phones.guardian(guardian, { path: `/entry/${decline.id}` });
  await phone.tap('Block shop');
  await expect(phone.page.getByRole('dialog')).toContainText('up to R$29.90');
  await phone.confirm();
  await phone.sees('Blocked');
  await phone.sees(/up to R\$29\.90/);
});
