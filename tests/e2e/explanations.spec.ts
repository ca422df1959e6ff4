import { expect } from '@playwright/test';

import { fixture, newFamily } from '../support/api';
import { record } from '../support/child-forms';
import { blockSocket, test } from '../support/phones';

test('check 10: a 10-second voice note clears the badge and plays for the guardian', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  await child.buy(850);
  const [guardians, childs] = [
    await phones.guardian(guardian, { path: '/statement' }),
    await phones.child(child),
  ];
  await expect(childs.tab('Statement')).toHaveAccessibleName('Statement, 1');
  await childs.tap(/^What did you buy/);
  await record(childs, /^0:1\d$/);
  await childs.tap('Stop recording');
  await childs.tap('Play recording');
  await childs.sees(/^0:0[1-9]$/);
  await childs.tap('Send explanation');
  await childs.tap('Done');

  await expect(childs.tab('Statement')).toHaveAccessibleName('Statement');
  await expect(childs.button(/^What did you buy/)).toBeHidden();
  await guardians.rows.filter({ hasText: 'Said by voice' }).click();
  await guardians.sees(/^0:1\d$/);
  await guardians.tap('Play recording');
  await guardians.sees(/^0:0[2-9]$/);
  await expect(guardians.button('Pause recording')).toBeVisible();
  await expect(guardians.button('Change explanation')).toBeHidden();
});

test('one tap explains a purchase and brings the next, a double tap only one, and a slip can be undone', async ({
  server,
  phones,
}) => {
  const { child } = await newFamily(server, { childCents: 5000 });
  await child.buy(1200, { merchant: 'Papelaria', mcc: '5943' });
  await child.buy(850, { merchant: 'Sorveteria' });
  const phone = await phones.child(child, { before: blockSocket });
  await phone.tap(/^What did you buy/);
  await phone.page.getByRole('radio', { name: 'Snack' }).dblclick({ delay: 60 });
  await expect(phone.heading('Papelaria')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.heading('Sorveteria')).toBeVisible();
  await phone.choose('Ice cream');
  await expect(phone.heading('Papelaria')).toBeVisible();
  await phone.choose('School things');
  await phone.sees('Thanks for telling us!');
  await phone.tap('Done');

  await expect(phone.button(/^What did you buy/)).toBeHidden();
  await expect
    .poll(async () => (await child.entries()).map(({ justification }) => justification?.picture))
    .toEqual(['ice_cream', 'school', undefined]);
});

test('with the microphone and the camera refused, both are hidden, a note says why, and text explains until it is removed', async ({
  server,
  phones,
}) => {
  const { child } = await newFamily(server, { childCents: 5000 });
  await child.buy(850);
  const phone = await phones.child(child, {
    permissions: [],
    path: `/entry/${(await child.entries())[0].id}`,
  });
  for (const [action, text] of [
    ['Explain', 'Bread'],
    ['Change explanation', '<b>Cheese</b> bread'],
  ]) {
    await phone.tap(action);
    await phone.sees(/^Photos are off/);
    await expect(phone.button(/^(Speak|Take photo)$/)).toBeHidden();
    await phone.field('Or write it').fill(text);
    await phone.tap('Send explanation');
    if (action === 'Explain') await phone.tap('Done');
    await expect.poll(async () => (await child.entries())[0].justification?.text).toBe(text);
    await phone.sees(text);
  }
  await phone.tap('Remove explanation');
  await phone.tap('Yes, remove it');
  await expect(phone.button('Explain')).toBeVisible();
  expect((await child.entries())[0].justification).toBeNull();
});

test('with the microphone refused, an earlier recording can be removed but not made again, and a note says why', async ({
  server,
  phones,
}) => {
  const { child } = await newFamily(server, { childCents: 5000 });
  await child.buy(850);
  const [{ id }] = await child.entries();
  await child.explain(id, { audioPath: (await child.upload(fixture('iphone.m4a'))).path });
  const phone = await phones.child(child, { permissions: [], path: `/explain/${id}` });
  await phone.sees(/^Pataca isn't allowed to use the microphone/);
  await expect(phone.button('Record again')).toBeHidden();
  await phone.tap('Remove recording');
  await phone.tap('Send explanation');
  await phone.sees('Tap a picture, speak, take a photo or write something.');
});
