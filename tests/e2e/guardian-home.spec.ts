import { expect } from '@playwright/test';

import { addChild, newFamily } from '../support/api';
import { test } from '../support/phones';

test('Home leads to the request that waits, and the hidden bank balance stays hidden on the way', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  await (await addChild(server, guardian, { firstName: 'Téo' })).receive(700);
  await child.ask(3000);
  const phone = await phones.guardian(guardian);
  await expect(phone.page.getByTestId('entry-row')).toHaveText([/R\$7\.00Téo/, /R\$50\.00Luna/]);
  await phone.sees('R$943.00');
  await phone.tap('Hide bank balance');
  await phone.page.waitForFunction(() =>
    Object.values(localStorage).join().includes('"hidesBankBalance":true'),
  );

  await phone.launch();
  await phone.tap('Answer');
  await phone.tap('Approve');
  for (const fact of ["Luna's balanceR$50.00", 'After approvingR$80.00', 'Your bank balanceR$••••'])
    await phone.sees(fact);
  expect(await phone.page.content()).not.toContain('943.00');
  await phone.field('Reply (optional)').fill('Enjoy it');
  await phone.tap('Approve and send R$30.00');
  await phone.confirm();
  await phone.sees('Money sent');
  expect((await child.get('/requests')).requests).toMatchObject([
    { status: 'approved', guardianReply: 'Enjoy it' },
  ]);

  await phone.launch();
  await phone.tap('Show bank balance');
  await phone.sees('R$913.00');
  await expect(phone.heading('Needs you')).toBeHidden();
});
