import { expect } from '@playwright/test';

import { heard, WITHOUT_WORDS } from '../support/early-reader';
import { test } from '../support/phones';
import { instantOf, newSaver } from '../support/saver';

test("a purchase and its refund in the following month read truly in both of São Paulo's months", async ({
  server,
  phones,
}) => {
  const family = await newSaver(server, { on: '2027-09-30 23:30', childCents: 20_000 });
  const { guardian, child, addGoal, addTask, ask, approve, authorise, credit, move, goTo } = family;
  const toy = await authorise(8000, { mcc: '5945' });
  await child.buy(850);
  const goal = await addGoal();
  await move(goal, 5000);
  await approve((await ask('task', { taskId: (await addTask()).id })).request);
  await goTo('2027-10-01 00:30');
  await credit(8000, toy);
  await child.receive(1500, { direction: 'to_guardian' });

  // It is still September on these phones.
  const setClock = (page) => page.clock.install({ time: instantOf('2027-10-01 00:40') });
  const inAcre = { timezoneId: 'America/Rio_Branco', before: setClock };
  const phone = await phones.guardian(guardian, { ...inAcre, path: '/statement' });
  const [lines, bars] = ['month-line', 'month-bar'].map((id) => phone.page.getByTestId(id));
  await expect(phone.button(/^Spent in October/i)).toContainText(
    'R$0.00Nothing spent this monthRefunded: R$80.00',
  );
  await phone.tap(/^Spent in October/i);
  await expect(lines).toContainText([
    'Started withR$114.50',
    'Refunded+R$80.00',
    'Taken back-R$15.00',
    'Total nowR$179.50',
  ]);
  await expect(phone.page.getByRole('img', { name: 'Saved: R$0.00' })).toBeVisible();
  await move(goal, 700);
  await expect(phone.page.getByRole('img', { name: 'Saved: R$7.00' })).toBeVisible();
  await phone.sees('R$122.50 to spend and R$57.00 in the piggy bank.');

  await phone.tap('Previous month');
  await expect(lines).toContainText([
    'Started withR$0.00',
    'Got+R$200.00',
    'Earned+R$3.00',
    'Spent-R$88.50',
    'Ended withR$114.50',
  ]);
  await expect(bars).toHaveText([/Toys.*R\$80\.00/, /Snack.*R\$8\.50/]);
  await expect(phone.button('Previous month')).toBeDisabled();

  await guardian.patch(`/children/${child.id}`, { earlyReader: true });
  const childs = await phones.child(child, {
    ...inAcre,
    ...WITHOUT_WORDS,
    path: '/month',
    before: (page) => Promise.all([setClock(page), WITHOUT_WORDS.before(page)]),
  });
  await expect(childs.page.getByTestId('picture-moneyBack')).toBeVisible();
  await childs.tap('Ouvir');
  await heard(childs).toMatch(
    /^outubro\. .* As lojas devolveram oitenta reais\. Sua família pegou de volta quinze reais\. .* Você guardou sete reais/,
  );
});
