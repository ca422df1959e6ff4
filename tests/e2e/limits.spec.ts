import { expect } from '@playwright/test';

import { newId, times } from '../support/api';
import { heard, picture, tapPicture, WITHOUT_WORDS } from '../support/early-reader';
import { test } from '../support/phones';
import { newRuledChild } from '../support/ruled-child';

test('a limit set beside its switch shows what is left on both phones, and can be changed and removed', async ({
  server,
  phones,
}) => {
  const { guardian, child, obstacles } = await newRuledChild(server, { childCents: 5000 });
  await child.buy(400);
  const phone = await phones.guardian(guardian, { path: `/child/${child.id}/restrictions` });
  const childs = await phones.child(child);
  await phone.tap('Limits: Snack bars');
  await phone.tap('Save limit');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.field('Amount').fill('12');
  await phone.tap('Save limit');
  await phone.sees('Limit “Snack bars, per day” to R$12 for Luna?');
  await phone.confirm();
  await phone.sees('Up to R$12 per day · R$8 left');
  await childs.sees('Snack: R$8 left today');

  await child.receive(4100, { direction: 'to_guardian' });
  await childs.sees('Snack: R$5 left today');
  await child.receive(4100);
  expect([await obstacles(800), await obstacles(100)]).toEqual([[], ['limit']]);
  await phone.sees('Up to R$12 per day · used up');

  await phone.tap(/^Limits: Snack bars/);
  await expect(phone.field('Amount')).toHaveValue('R$12.00');
  await phone.open('Week');
  await expect(phone.field('Amount')).toHaveValue('');
  await phone.tap(/^Daily limit/);
  await phone.field('Amount').fill('15');
  await phone.tap('Remove daily limit');
  await phone.confirm();
  await expect(phone.button('Limits: Snack bars')).toBeVisible();
  expect(await obstacles(100)).toEqual([]);
});

test("at midnight an offline phone renews the child's number and ends the trip, for a child who cannot read", async ({
  server,
  phones,
}) => {
  const evening = new Date('2031-03-11T23:57:00-03:00');
  server.clock.set(evening);
  const { guardian, child, limit, restrict } = await newRuledChild(server, {
    birthDate: '2024-06-01',
    categories: ['snack_bars'],
  });
  await limit('snack_bars', 'day', 1200);
  await limit(null, 'week', 2000);
  await restrict({ allowAbroad: true, abroadUntil: '2031-03-11' });
  await child.buy(1200);
  const add = (list, terms) => guardian.post(list, { id: newId(), childId: child.id, ...terms });
  await add('/allowances', { amountCents: 2000, every: 'week', day: 1 });
  await times(2, () => add('/goals', { name: 'Bicicleta', targetCents: 30_000 }));
  await times(4, () => add('/tasks', { title: 'Cama', rewardCents: 100, repeat: 'day' }));
  await times(2, () => child.ask(500));
  const phone = await phones.child(child, {
    ...WITHOUT_WORDS,
    timezoneId: 'Europe/Lisbon',
    before: (page) => WITHOUT_WORDS.before(page).then(() => page.clock.install({ time: evening })),
  });
  // With everything on, Home's last section is still on its first screen.
  await expect(picture(phone, 'abroad')).toBeInViewport({ ratio: 1 });
  await phone.tap(/^Lanche de novo amanhã/);
  await heard(phone).toMatch(/^Lanche de novo amanhã/);
  await tapPicture(phone, 'abroad');

  await phone.setOffline(true);
  await phone.page.clock.fastForward('03:30');
  await phone.tap(/^Nesta semana/);
  await heard(phone).toMatch(/^Nesta semana ainda dá oito reais de lanche/);
  await expect(phone.page.getByTestId('picture-abroad')).toBeHidden();
});

test('a shop is allowed from its decline, then blocked and forgotten from the list', async ({
  server,
  phones,
}) => {
  const { guardian, child, visit, obstacles } = await newRuledChild(server, { categories: ['transport'] });
  const canteen = { merchant: 'PAG*CANTINA SANTA MARIA', mcc: '8211' };
  const phone = await phones.guardian(guardian, { path: `/entry/${(await visit(800, canteen)).id}` });
  await phone.tap('Always allow');
  await phone.confirm();
  await phone.sees('Always allowed');
  expect(await obstacles(800, canteen)).toEqual([]);

  await phone.launch(`/child/${child.id}/restrictions`);
  await phone.tap('Cantina Santa Maria. Always allowed');
  await phone.tap('Block shop');
  await phone.confirm();
  await phone.sees('Blocked');
  expect((await child.buy(0, canteen)).declineReason).toBe('shop');
  await phone.tap('Remove rule');
  await phone.confirm();
  await expect(phone.heading('Restrictions for Luna')).toBeVisible();
  await expect(phone.text('Cantina Santa Maria')).toBeHidden();
  expect((await child.state()).shops).toEqual([]);
});

test('a trip refuses a day that is over, switches abroad on, and ends with the switch', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newRuledChild(server);
  const phone = await phones.guardian(guardian, { path: `/child/${child.id}/restrictions` });
  await phone.tap(/^Only until a date/);
  await phone.field('Last day').fill('24/01/2020');
  await phone.tap('Allow abroad until then');
  await phone.sees(/^That day is over/);
  await phone.field('Last day').fill('24/1/2099');
  await phone.tap('Allow abroad until then');
  await phone.confirm();
  await expect(phone.toggle('Allow purchases abroad. Until 24 January 2099')).toBeChecked();
  expect(await child.state()).toMatchObject({ allowAbroad: true, abroadUntil: '2099-01-24' });

  await phone.toggle('Allow purchases abroad').click();
  await phone.confirm();
  await expect.poll(child.state).toMatchObject({ allowAbroad: false, abroadUntil: null });
});
