import { expect } from '@playwright/test';

import { newFamily, newId } from '../support/api';
import { heard, picture, tapPicture, WITHOUT_WORDS } from '../support/early-reader';
import { test } from '../support/phones';
import { smallJpeg } from '../support/photos';
import { giveGoal } from '../support/saving-family';

const goalOn = ({ page }) => page.getByTestId('goal').last();
async function newestRequest(guardian, kind) {
  const newest = async () => (await guardian.get('/requests')).requests[0];
  await expect.poll(async () => (await newest())?.kind).toBe(kind);
  return newest();
}

test('with no words, a child wishes, saves and asks for the money, which the guardian makes spendable', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 2000, categories: ['snack_bars'] });
  await guardian.patch(`/children/${child.id}`, { earlyReader: true });
  const hers = await phones.child(child, WITHOUT_WORDS);
  await tapPicture(hers, 'piggy');
  await tapPicture(hers, 'wish');
  await hers.page.getByRole('group', { name: /somar/ }).getByText('10', { exact: true }).click();
  await tapPicture(hers, 'toy');
  await tapPicture(hers, 'send');

  const wish = await newestRequest(guardian, 'goal');
  const his = await phones.guardian(guardian, { path: `/request/${wish.id}/approve` });
  await his.field('Name').fill('Urso');
  await his.field('Target').fill('12.50');
  await his.tap('Open goal');
  await his.confirm();
  await expect(picture(hers, 'yes')).toBeVisible();
  await hers.tap('Começar a juntar');
  await hers.page.getByRole('radio').filter({ hasText: /^5$/ }).click();
  await heard(hers).toBe('cinco reais');
  await hers.button(/^Guardar R/).dblclick();
  await expect(goalOn(hers).getByRole('progressbar')).toHaveAttribute('aria-valuenow', '40');
  await hers.tap('Ouvir');
  await heard(hers).toMatch(/^Urso\..*Falta juntar sete reais e cinquenta centavos\..*porquinho\./);

  await tapPicture(hers, 'thanks');
  await hers.tap(/^Guardar R/);
  await expect(hers.page.getByTestId('celebration')).toBeAttached();
  await his.sees('Luna reached a goal');
  await tapPicture(hers, 'ask');

  await his.launch(`/request/${(await newestRequest(guardian, 'withdraw')).id}/approve`);
  await his.sees("Luna's card would be declined in that kind of shop.");
  await his.toggle('Switch it on too').click();
  await his.tap('Free R$12.50');
  await his.confirm();
  await expect(picture(hers, 'yes')).toBeVisible();
  await expect.poll(child.state).toMatchObject({ goals: [], availableCents: 2000 });
  expect((await child.buy(1250, { mcc: '5945' })).status).toBe('approved');
});

test('offline savings wait in view and stop at what there is, and one that no longer fits says why', async ({
  server,
  phones,
}) => {
  const family = await newFamily(server, { childCents: 1700 });
  await giveGoal(family, 500);
  const phone = await phones.child(family.child);
  await expect(phone.balance).toContainText(/To spendR\$5 savedR\$12/);
  await phone.tap(/^Bicicleta/);
  await phone.sees('Marina put it in');
  await phone.setOffline(true);
  await phone.choose('R$10');
  await phone.tap('Save R$10');
  await expect(phone.page.getByRole('radio')).toHaveText(['R$1', 'R$2']);
  await phone.choose('R$2');
  await phone.tap('Save R$2');
  await expect(goalOn(phone)).toHaveText('R$5of R$300R$12 not sent yet');
  await expect(phone.page.getByRole('radio')).toHaveCount(0);

  await family.child.buy(800);
  await phone.setOffline(false);
  await expect(goalOn(phone)).toHaveText('R$7of R$300');
  await phone.sees('You saved');
  await phone.page.getByRole('group', { name: 'Bicicleta' }).last().getByRole('button').first().click();
  await phone.sees('By then you had less than that to spend. No money was lost.');
  await phone.tap('Done');
  await expect(goalOn(phone)).toBeVisible();
  await expect(phone.page.getByRole('group', { name: 'Bicicleta' })).toHaveCount(0);
});

test("a declined request becomes a wish, and its photo becomes the goal's picture", async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 1000 });
  const photoPath = (await child.upload(await smallJpeg())).path;
  const { request } = await child.ask(8000, { reason: 'Patins', photoPath });
  await guardian.post(`/requests/${request.id}/decision`, { decision: 'decline' });
  const phone = await phones.child(child, { path: `/request/${request.id}` });
  await phone.tap('I want to save up for this');
  await phone.tap('Send request');

  const wish = await newestRequest(guardian, 'goal');
  expect(wish).toMatchObject({ amountCents: 8000, reason: 'Patins', justification: { photoPath } });
  await guardian.post(`/requests/${wish.id}/decision`, { decision: 'approve', kind: 'goal' });
  await phone.tap('Start saving');
  await expect(goalOn(phone).getByTestId('picture-photo')).toBeVisible();
  await phone.tap('Another amount');
  await phone.field('Amount').fill('11');
  await phone.tap('Save');
  await expect(phone.page.getByRole('alert')).toContainText('You can save up to R$10.');
  await phone.field('Amount').fill('7.25');
  await phone.tap('Save');
  await expect(goalOn(phone)).toHaveText('R$7.25of R$80');
});

test('a child who is short at the till is pointed to their savings, or offered to save up', async ({
  server,
  phones,
}) => {
  const family = await newFamily(server, { childCents: 5000 });
  await giveGoal(family, 4000);
  const phone = await phones.child(family.child);
  await expect(phone.balance).toContainText('R$10');
  await family.child.buy(2990, { mcc: '5945' });
  await phone.sees(/^The money that was missing is in your piggy bank/);
  await phone.tap('See my piggy bank');
  await expect(phone.tab('Piggy bank')).toHaveAttribute('aria-selected', 'true');

  await family.child.buy(5001, { mcc: '5945' });
  await phone.tap('I want to save up for this');
  await phone.tap('Send request');
  expect(await newestRequest(family.guardian, 'goal')).toMatchObject({ amountCents: 5001, picture: 'toy' });
});

test('a guardian opens a goal with a bonus, moves money, edits it and closes it', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  await guardian.post('/allowances', {
    id: newId(),
    childId: child.id,
    amountCents: 2000,
    every: 'week',
    day: 1,
  });
  const phone = await phones.guardian(guardian, { path: `/child/${child.id}` });
  const confirm = (button) => phone.tap(button).then(phone.confirm);
  await phone.tap('Piggy bank');
  await phone.tap('New goal');
  for (const choice of ['R$100', 'Bicycle', '5%']) await phone.choose(choice);
  await confirm('Open goal');
  await phone.tap(/^Bicycle/);
  await phone.tap('Put in');
  await phone.field('Put in').fill('50.01');
  await phone.tap('Put in');
  await phone.sees('Only R$50.00 is available.');
  await phone.field('Put in').fill('45');
  await confirm('Put in');
  await expect(goalOn(phone)).toContainText('R$45.00');
  await phone.tap('Take out');
  await phone.field('Take out').fill('5');
  await confirm('Take out');
  await phone.sees(/^5% a month · R\$2\.00 on /);
  await phone.tap(/^From the allowance/);
  await phone.sees('Save a part');
  await phone.tap('Back');

  await phone.tap('Edit goal');
  await phone.field('Target').fill('39');
  await phone.tap('Save');
  await phone.sees('The goal already holds R$40.00.');
  await phone.field('Target').fill('80');
  await confirm('Save');
  await expect(goalOn(phone)).toHaveText('R$40.00of R$80.00');
  await confirm('Close goal');
  await phone.sees('This goal is no longer open');
  expect(await child.state()).toMatchObject({ goals: [], availableCents: 5000 });
});

test('the statement and the banner name an allowance and a bonus', async ({ server, phones }) => {
  const family = await newFamily(server, { childCents: 5000 });
  const { guardian, child } = family;
  await giveGoal(family, 4000, { bonusPercent: 10 });
  const added = await guardian.post('/allowances', {
    id: newId(),
    childId: child.id,
    amountCents: 2000,
    every: 'month',
    day: 1,
  });
  const phone = await phones.child(child, { path: '/statement' });
  await expect(phone.rows).toHaveCount(1);
  server.clock.set(new Date(`${added.child.allowances[0].nextDueOn}T12:00:00-03:00`));
  await server.services.dueWork.catchUp();
  await expect(phone.button(/^You got R\$20!.*Allowance/)).toBeVisible();
  for (const hasText of [/Allowance\+R\$20/, /Prize for saving\+R\$4.*Bicicleta/, /Marina sent/])
    await expect(phone.rows.filter({ hasText })).toBeVisible();
});
