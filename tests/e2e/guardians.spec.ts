import { expect } from '@playwright/test';

import { addChild, askForCode, caller, enrolGuardian, newFamily, newId, newPinHash } from '../support/api';
import { test } from '../support/phones';
import { addGuardian } from '../support/second-guardian';

test('a second guardian joins by code, and what they do is signed on every phone', async ({
  server,
  phones,
}) => {
  const [{ guardian, child }, paulo] = await Promise.all([newFamily(server), enrolGuardian(server)]);
  const { request } = await child.ask(3000);
  const sibling = await addChild(server, guardian, { firstName: 'Téo' });
  const [holders, seconds] = await Promise.all([
    phones.guardian(guardian, { path: `/child/${child.id}` }),
    phones.guardian(paulo),
  ]);
  await holders.tap('Guardians');
  await holders.tap('Invite a guardian');
  await holders.field('Their e-mail').fill(paulo.email);
  await holders.tap('Make a code');
  await holders.confirm();
  const shared = holders.page
    .waitForEvent('dialog')
    .then((sheet) => sheet.accept().then(() => sheet.message()));
  await holders.tap('Share the code');

  await seconds.tap('Accept an invitation');
  await seconds.field('Invitation code').fill(await shared);
  await seconds.choose('Dad');
  await seconds.tap('Accept the invitation');
  await seconds.confirm();
  await holders.sees('Dad has joined');

  await holders.tap('Invite them for Téo too');
  await holders.tap('Make a code');
  await holders.confirm();
  await seconds.open('Settings');
  await seconds.tap('Accept an invitation');
  await seconds.field('Invitation code').fill(await holders.text(/^\w{4}-\w{4}$/).innerText());
  await seconds.tap('Accept the invitation');
  await seconds.confirm();
  await expect.poll(async () => (await sibling.state()).guardians.at(-1).nickname).toBe('Dad');

  await holders.launch('/requests');
  await holders.sees('Livro');
  await seconds.tap(/^Luna R\$/);
  await expect(seconds.button('Take back')).toBeDisabled();
  await seconds.sees("Only Marina, the account's holder, can do this.");
  await paulo.post(`/requests/${request.id}/decision`, { decision: 'approve' });
  await holders.sees("Dad approved Luna's request");
  await holders.sees('No requests waiting');
  await holders.launch(`/entry/${(await child.entries())[0].id}`);
  await holders.sees('Dad answered');
  await (await phones.child(child, { path: `/request/${request.id}` })).sees('Dad said yes!');
});

test('removal says first what ends, and leaves nothing on the removed phone', async ({ server, phones }) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  const second = await addGuardian(server, child);
  await second.post('/allowances', {
    id: newId(),
    childId: child.id,
    amountCents: 1500,
    every: 'week',
    day: 1,
  });
  const { pairingCode } = await second.post(`/children/${child.id}/pairing-code`);
  await caller(server.url).post('/pair', { ...pairingCode, deviceLabel: 'iPad', pinHash: newPinHash() });
  const [holders, seconds] = await Promise.all([
    phones.guardian(guardian, { path: `/child/${child.id}/guardians` }),
    phones.guardian(second),
  ]);
  await seconds.tap(/^Luna R\$/);
  await seconds.tap('Statement');
  await expect(seconds.rows).toHaveCount(1);

  await holders.tap('Remove: Papai');
  await holders.sees('The allowance of R$15.00');
  await expect(holders.page.getByText(/^The pairing/)).toHaveText(["The pairing of the child's iPad"]);
  await holders.tap('Remove');
  await holders.confirm();
  await holders.sees('This person is no longer a guardian');
  await seconds.sees('An account left your list');
  await expect
    .poll(() => seconds.page.evaluate(() => JSON.stringify(localStorage) + document.body.textContent))
    .not.toContain('Luna');
});

test('a new sign-in needs the guardian, who ends it from My phones', async ({ server, phones }) => {
  const guardian = await enrolGuardian(server);
  const phone = await phones.guardian(guardian);
  await phone.sees('No child accounts yet');
  const { email } = guardian;
  const intruder = await caller(server.url).post('/auth/verify', {
    email,
    code: await askForCode(server, email),
    deviceLabel: 'Galaxy A15',
  });

  await phone.tap(/^New sign-in to your account Galaxy A15/);
  const card = phone.page.getByRole('group', { name: 'Galaxy A15' });
  await card.getByRole('button', { name: 'End this sign-in' }).click();
  await phone.confirm();
  await expect(card).toBeHidden();
  expect((await guardian.with({ token: intruder.token }).get('/me')).http).toBe(401);
  await phone.tap('Back');
  await expect(phone.text('Needs you')).toBeHidden();

  await phone.setOffline(true);
  await phone.open('Settings');
  await phone.tap('Help');
  await phone.tap('The card is lost');
  await phone.sees(/tap Report lost/);
  await phone.sees(/^0800/);
});

test('a guardian sees who blocked the card, changed its rules and disputed a charge', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await newFamily(server, { childCents: 5000 });
  const paulo = await addGuardian(server, child, 'Dad');
  await child.buy(800);
  const [entry] = await child.entries();
  await paulo.post('/disputes', { id: newId(), entryId: entry.id, reason: 'not_recognised' });
  await paulo.post('/card/block', { cardId: child.cardId });
  await guardian.put('/restrictions', { childId: child.id, allowAbroad: true });

  const phone = await phones.guardian(guardian, { path: `/child/${child.id}/card` });
  await phone.sees('Last changed by Dad.');
  await phone.launch(`/child/${child.id}/restrictions`);
  await phone.sees('Marina made the last change to the card or its rules.');
  await phone.launch(`/entry/${entry.id}`);
  await phone.sees('Disputed by');
  await phone.sees('Dad');
});
