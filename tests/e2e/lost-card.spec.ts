import { expect } from '@playwright/test';

import { TEST_PINS } from '../../dev/browser-phone';
import { mailsTo, newId } from '../support/api';
import { test } from '../support/phones';
import { newRuledChild } from '../support/ruled-child';

test("a child reports a lost card, and the mail's link leads through the lock to blocking it", async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newRuledChild(server);
  const childs = await phones.child(child, { path: '/my-card' });
  await childs.tap('I lost my card');
  await childs.tap('Tell Marina');
  await childs.sees('Sent to Marina!');
  const linked = () =>
    mailsTo(server, guardian.email)
      .at(-1)
      .text.match(/pataca:\/(\S+)/)?.[1];
  await expect.poll(linked).toBeDefined();

  const guardians = await phones.guardian(guardian, { path: linked() });
  await guardians.tap('Block the card');
  await guardians.confirm();
  await guardians.sees('This card is declined at the till');
  await childs.sees('Well done for telling!');
  await childs.sees(/^The card was blocked/);
  expect((await child.buy(100)).declineReason).toBe('blocked');
});

test("on a shared device the mail's link waits for the guardian", async ({ server, phones }) => {
  const { guardian, child } = await newRuledChild(server);
  const { request } = await child.post('/requests', { id: newId(), kind: 'lost_card' });
  const phone = await phones.shared([child, { ...guardian, role: 'guardian' }]);
  await phone.button(/^Marina/).hover();
  await phone.page.goto(`/request/${request.id}`);
  await phone.tap(/^Marina/);
  await phone.keys(TEST_PINS.guardian);
  await expect(phone.button('Block the card')).toBeVisible();
});
