import { expect } from '@playwright/test';

import { addChild, newFamily } from '../support/api';
import { test } from '../support/phones';

test('a banner shows below the child switcher, where closed accounts look closed', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  await guardian.post(
    `/children/${(await addChild(server, guardian, { firstName: 'Maria Eduarda Aparecida' })).id}/close`,
  );
  await addChild(server, guardian, { firstName: 'Bia', avatarColor: 'sun' });
  const phone = await phones.guardian(guardian, { path: '/statement' });
  async function seesBannerBelow(control, cents) {
    await control.hover();
    const { y, height } = await control.boundingBox();
    await child.buy(cents);
    const banner = phone.button(new RegExp(`^Luna spent R\\$${cents / 100}`));
    await expect.poll(async () => (await banner.boundingBox()).y).toBeGreaterThanOrEqual(y + height);
  }

  await expect(phone.rows).toHaveCount(1);
  await seesBannerBelow(phone.button('Choose a child: Luna'), 100);
  await phone.tap('Choose a child: Luna');
  await expect(phone.page.getByRole('radio')).toHaveText([/Luna$/, /Bia$/, /Maria Eduarda AparecidaClosed$/]);
  await phone.choose('Maria Eduarda Aparecida, Account closed');
  const switcher = phone.button(/^Choose a child: Maria.*Account closed$/);
  await expect(switcher).toContainText('Closed');
  await expect(switcher).toBeInViewport({ ratio: 1 });

  await phone.open('Send');
  await seesBannerBelow(phone.page.getByRole('radio', { name: 'Bia' }), 200);
});

test('a banner or a tapped notification opens that very request, for both roles', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server);
  const ask = async (cents, reason) => (await child.ask(cents, { reason })).request;
  const older = await ask(500, 'Cinema');
  const [hers, his] = [await phones.guardian(guardian), await phones.child(child)];
  async function seesPageOf(phone, { id, reason }) {
    await expect(phone.page).toHaveURL(`/request/${id}`);
    await phone.sees(reason);
  }
  for (const phone of [hers, his]) {
    await phone.page.evaluate(
      (requestId) => postMessage({ push: { topic: { about: 'request', requestId }, tapped: true } }),
      older.id,
    );
    await seesPageOf(phone, older);
  }

  const newer = await ask(1200, 'Gibi');
  await hers.tap(/^Luna asked for R\$12/);
  await seesPageOf(hers, newer);

  await guardian.post(`/requests/${newer.id}/decision`, { decision: 'approve' });
  await his.tap(/^You got R\$12/);
  await seesPageOf(his, newer);
  await guardian.post(`/requests/${older.id}/decision`, { decision: 'decline' });
  await his.tap(/^Not this time/);
  await seesPageOf(his, older);
});

test('a request opened over the pairing code stays open when the phone pairs', async ({ server, phones }) => {
  const { guardian, child } = await newFamily(server);
  const phone = await phones.guardian(guardian, { path: `/child/${child.id}/pairing-code` });
  const code = await phone.text(/^\w{4}-\w{4}$/).textContent();
  const { request } = await child.ask(1200);
  await phone.tap(/^Luna asked for R\$12/);

  await child.post('/pair', { code, deviceLabel: 'Tablet', pinHash: 'a'.repeat(64) });
  await child.post(`/requests/${request.id}/cancel`);
  await phone.sees('Cancelled');
  await expect(phone.page).toHaveURL(`/request/${request.id}`);

  await phone.tap('Back');
  await phone.sees("Luna's device is paired");
  await expect(phone.page).toHaveURL('/');
});
