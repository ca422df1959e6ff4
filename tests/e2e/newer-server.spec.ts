import { expect } from '@playwright/test';

import { newFamily } from '../support/api';
import { fromNewerServer } from '../support/newer-server';
import { test } from '../support/phones';

test("a newer server's values read in plain words, and a request of an unknown kind cannot be approved", async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  await child.buy(850);
  await child.buy(99_000, { merchant: 'Mercado Sol', mcc: '5411' });
  const { request } = await child.ask(200);
  const phone = await phones.guardian(guardian, {
    before: (page) =>
      page.route(`${server.url}/**`, async (route) => {
        const response = await route.fetch();
        const body = await response.text();
        await route.fulfill({ response, body: body && fromNewerServer(body) });
      }),
  });
  await phone.sees('Card changed');
  await phone.open('Statement');
  await expect(phone.rows).toHaveText([
    /Purchase not approvedDeclined/,
    /-R\$8\.50/,
    /Movement\+R\$50\.00\d\d:\d\d$/,
  ]);
  await phone.sees(/^Most on other.*R\$8\.50/);
  await phone.rows.first().click();
  await phone.sees('No money was taken. Update Pataca to see why it was declined.');
  await expect(phone.button(/^(Allow|Send)/)).toBeHidden();

  await phone.launch(`/child/${child.id}/card`);
  await expect(phone.button('Block')).toBeEnabled();

  for (const path of [`/request/${request.id}`, `/request/${request.id}/approve`]) {
    await phone.launch(path);
    await phone.sees('Update Pataca to approve this kind of request.');
    await expect(phone.button(/^Approve/)).toBeHidden();
  }
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
});
