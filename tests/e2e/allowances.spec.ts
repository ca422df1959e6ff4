import { expect } from '@playwright/test';

import { heard, tapPicture, WITHOUT_WORDS } from '../support/early-reader';
import { test } from '../support/phones';
import { instantOf, newSaver } from '../support/saver';

const FRIDAY = '2027-01-29';
const on = (date) => (page) => page.clock.setSystemTime(instantOf(date));
const moons = ({ page }) => page.getByTestId('picture-night');

test("a receipt becomes an allowance, and the child's moons follow each skip, pause and its end", async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newSaver(server, { on: FRIDAY });
  await guardian.patch(`/children/${child.id}`, { earlyReader: true });
  const phone = await phones.guardian(guardian, { path: '/send?cents=2000', before: on(FRIDAY) });
  async function confirm(button) {
    await phone.tap(button);
    await phone.confirm();
  }
  await phone.field('Note (optional)').fill('100% & lanche');
  await confirm('Confirm');
  await phone.tap('Repeat as an allowance');
  await phone.open('Every month');
  await phone.choose('on day 31 of each month');
  for (const date of ['Sunday, 31 January', 'Sunday, 28 February', 'Wednesday, 31 March'])
    await phone.sees(date);
  await phone.open('Every week');
  await phone.choose('every Monday');
  await confirm('Confirm');
  await phone.sees('Money sent');
  expect((await child.state()).allowances).toMatchObject([
    { amountCents: 2000, note: '100% & lanche', nextDueOn: '2027-02-01' },
  ]);

  const childs = await phones.child(child, {
    ...WITHOUT_WORDS,
    before: (page) => Promise.all([WITHOUT_WORDS.before(page), on(FRIDAY)(page)]),
  });
  await expect(moons(childs)).toHaveCount(3);
  await tapPicture(childs, 'night');
  await heard(childs).toBe('Sua mesada de vinte reais chega depois de dormir mais 3 noites.');

  await phone.launch(`/child/${child.id}`);
  await phone.tap('Allowance');
  await phone.tap(/^R\$20 every Monday/);
  await confirm('Skip: Monday, 1 February');
  await childs.sees('×10');
  await expect(moons(childs)).toHaveCount(1);
  await confirm('Pause');
  await expect(moons(childs)).toHaveCount(0);
  await phone.tap(/^R\$20 every Monday/);
  await confirm('Resume');
  await confirm('Undo: Monday, 1 February');
  await expect(moons(childs)).toHaveCount(3);
  await confirm('End');
  await phone.sees('No allowance yet');
  await expect(moons(childs)).toHaveCount(0);
});

test('Home warns of a balance that will not cover Monday, and the child waits without a date until it does', async ({
  server,
  phones,
}) => {
  const { guardian, child, addAllowance, goTo, catchUp } = await newSaver(server, {
    on: FRIDAY,
    bankCents: 6500,
  });
  await addAllowance();
  for (const cents of [100, 200, 300]) await child.ask(cents);
  const saturday = { before: on('2027-01-30') };
  const [phone, childs] = [await phones.guardian(guardian, saturday), await phones.child(child, saturday)];
  await phone.sees('Monday, 1 February · R$5.00 short');
  await childs.sees('Allowance in 2 nights');
  const [amount, detail] = await Promise.all(
    ['R$50.00', 'Allowance on Monday'].map((words) =>
      phone
        .button(/^Luna R\$/)
        .getByText(words)
        .boundingBox(),
    ),
  );
  expect(amount.y + amount.height).toBeLessThanOrEqual(detail.y + 1);

  await goTo('2027-02-01');
  await phone.sees('Not paid yet · R$5.00 short');
  await childs.sees("Your allowance hasn't come yet.");
  await guardian.deposit(500);
  await catchUp();
  await expect(childs.balance).toContainText('R$70');
  await expect(phone.text("Your balance doesn't cover Luna's allowance")).toBeHidden();
});
