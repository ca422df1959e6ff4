import { expect } from '@playwright/test';

import { addChild, newFamily, newId } from '../support/api';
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
  await phone.tap(/^Luna asked for money/);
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

test('Needs you holds what happened while the app was closed, and each item leaves for good once it is handled', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000, categories: ['snack_bars'] });
  const sibling = await addChild(server, guardian, { firstName: 'Téo' });
  const phone = await phones.guardian(guardian);
  const items = phone.page.getByRole('group', { name: 'Needs you' }).getByRole('button');
  await phone.sees('R$950.00');
  await phone.page.goto('about:blank');
  await child.buy(850);
  const [bought] = await child.entries();
  await child.explain(bought.id, { text: 'Pão de queijo' });
  for (const cents of [2990, 1990]) await child.buy(cents, { merchant: 'Pião', mcc: '5945' });
  const cardId = newId();
  await guardian.post('/card/request', { id: cardId, childId: sibling.id });
  await server.partners.issuer({ type: 'card.issued', cardId, last4: '1111' });

  await phone.launch();
  await expect(items).toHaveText([
    /Téo has a card to activate/,
    /Luna couldn't payR\$19\.90Pião/,
    /“Pão de queijo”/,
    /Mark the news as seen/,
  ]);
  for (const name of [/^Luna couldn't pay/, /^Luna explained/]) {
    await phone.tap(name);
    await phone.tap('Back');
  }
  await phone.tap(/^Téo has a card/);
  await phone.tap(/^Activate/);
  await phone.confirm();
  await expect.poll(async () => (await sibling.state()).card.state).toBe('active');

  await child.explain(bought.id, { text: 'E um suco' });
  await phone.launch();
  await expect(items).toHaveText([/“E um suco”/]);

  await child.buy(400, { merchant: 'Sorveteria' });
  await child.explain((await child.entries())[0].id, { text: 'Picolé' });
  await expect(items).toHaveText([/Luna explained 2 purchasesSorveteria, /, /Mark the news as seen/]);
  await phone.tap(/^Luna explained 2/);
  await expect(items).toHaveText([/Sorveteria · “Picolé”/, /“E um suco”/, /Mark the news as seen/]);
  await phone.tap('Mark the news as seen');
  await expect(phone.heading('Needs you')).toBeHidden();
});

test('money goes to either child in three taps and the PIN', async ({ server, phones }) => {
  const { guardian } = await newFamily(server);
  const sibling = await addChild(server, guardian, { firstName: 'Téo' });
  const phone = await phones.guardian(guardian);
  await phone.tap('Send to Téo');
  await phone.choose('R$20');
  await phone.tap('Confirm');
  await phone.confirm();
  await phone.sees('Money sent');
  expect((await sibling.state()).balanceCents).toBe(2000);
});
