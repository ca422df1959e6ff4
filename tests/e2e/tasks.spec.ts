import { periodAround } from '@pataca/domain';
import { expect } from '@playwright/test';

import { newFamily } from '../support/api';
import { takePhoto } from '../support/child-forms';
import { heard, tapPicture, WITHOUT_WORDS } from '../support/early-reader';
import { blockSocket, test } from '../support/phones';
import { refusal } from '../support/relay';
import { familyWithTasks } from '../support/task-family';

const tile = ({ page }, name) =>
  page
    .getByRole('button')
    .filter({ has: page.getByTestId(`picture-${name}`) })
    .first();
const signOn = (phone, name) =>
  tile(phone, name)
    .getByTestId(/^picture-/)
    .last();

test('a guardian picks a task, writes another, changes one and deletes it', async ({ server, phones }) => {
  const { guardian, child } = await newFamily(server);
  const phone = await phones.guardian(guardian, { path: `/child/${child.id}` });
  for (const name of ['Tasks', 'Make the bed', 'Add task']) await phone.tap(name);
  await phone.confirm();
  await phone.sees('The tasks that repeat pay up to R$7.00 a week.');

  for (const name of ['Write a task', 'Add task']) await phone.tap(name);
  await phone.sees('Fill this in.');
  await phone.field('What to do').fill(' Wash the car ');
  await phone.field('Reward').fill('12,50');
  await phone.open('Every week');
  await phone.tap('Add task');
  await phone.confirm();

  await phone.tap(/^Make the bed/);
  await phone.choose('R$2');
  await phone.tap('Save');
  await phone.confirm();
  await phone.sees('The tasks that repeat pay up to R$26.50 a week.');
  for (const name of [/^Make the bed/, 'Delete task']) await phone.tap(name);
  await phone.confirm();
  await phone.sees('The tasks that repeat pay up to R$12.50 a week.');
  expect((await child.state()).tasks).toMatchObject([
    { title: 'Wash the car', rewardCents: 1250, repeat: 'week', picture: null },
  ]);
});

test('with no words, a task is done offline, waits, is paid, and is back after midnight in São Paulo', async ({
  server,
  phones,
}) => {
  const { guardian, child } = await familyWithTasks(server);
  await guardian.patch(`/children/${child.id}`, { earlyReader: true });
  const phone = await phones.child(child, {
    ...WITHOUT_WORDS,
    timezoneId: 'America/Rio_Branco',
    before: (page) => Promise.all([WITHOUT_WORDS.before(page), page.clock.install()]),
  });
  const showsSign = (sign) => expect(signOn(phone, 'bed')).toHaveAttribute('data-testid', `picture-${sign}`);
  await showsSign('bed');
  await phone.setOffline(true);
  await tapPicture(phone, 'bed');
  await heard(phone).toBe('Arrumar a cama. Vale um real.');
  await tapPicture(phone, 'task');
  await phone.page.waitForURL(/request/);
  await phone.page.goBack();
  await showsSign('send');

  await phone.setOffline(false);
  await showsSign('waiting');
  const [claim] = (await guardian.get('/requests')).requests;
  await guardian.post(`/requests/${claim.id}/decision`, { decision: 'approve', kind: 'task' });
  await showsSign('yes');

  await phone.setOffline(true);
  await phone.page.clock.setSystemTime(periodAround('day', new Date()).to);
  await phone.page.clock.fastForward(30_000);
  await showsSign('bed');
});

test('one confirmation pays several tasks, and each says how it ended', async ({ server, phones }) => {
  const { guardian, child, claimAll } = await familyWithTasks(server);
  const [, cancelled, unticked, tooDear, cutOff] = await claimAll();
  await guardian.deposit(1000 - (await guardian.balance()));
  const phone = await phones.guardian(guardian);
  const card = ({ reason }) => phone.page.getByRole('group', { name: reason });
  await phone.tap(/^Luna did 5 tasks/);
  await expect(phone.page.getByRole('img', { name: 'Photo' })).toBeVisible();
  await card(unticked).getByRole('checkbox').click();
  await phone.page.route(`**/requests/${cutOff.id}/decision`, (route) => route.abort());
  await phone.tap('Approve 4 and send R$29.00');
  await phone.sees('Send R$29.00 for 4 tasks?');
  await child.post(`/requests/${cancelled.id}/cancel`, {});
  await phone.confirm();

  await phone.sees('1 paid: R$1.00 · 1 not confirmed yet · 2 not paid by you');
  await expect(card(cancelled)).toContainText('Cancelled');
  await expect(card(tooDear)).toContainText('Not paidInsufficient balance');
  await expect(card(cutOff)).toContainText("We're checking");
  await phone.page.unrouteAll();
  await expect(card(cutOff)).toContainText('You paid R$5.00');

  await guardian.deposit(2000);
  await phone.tap('Approve and send R$20.00');
  await phone.confirm();
  await phone.sees('3 paid: R$26.00 · 1 not paid by you');
  await phone.tap('Close');
  await phone.sees('Luna did a task');
  expect((await child.state()).balanceCents).toBe(2600);
});

test('a decline does not come up over a child who is photographing a task', async ({ server, phones }) => {
  const { child, tasks } = await familyWithTasks(server, { childCents: 100 });
  const phone = await phones.child(child, { path: `/task/${tasks[0].id}` });
  await phone.tap('Take photo');
  await phone.seesViewfinder();
  await child.buy(900);

  await phone.sees("It didn't work this time");
  await expect(phone.page).toHaveURL(/task/);
});

test('a claim goes on without a photo that is refused, and is let go when its task was deleted', async ({
  server,
  phones,
}) => {
  const { guardian, child, tasks } = await familyWithTasks(server);
  const phone = await phones.child(child, { path: `/task/${tasks[0].id}`, before: blockSocket });
  const { status, body } = refusal(413, 'too_large');
  await phone.page.route('**/uploads', (route) => route.fulfill({ status, json: JSON.parse(body) }));
  await takePhoto(phone);
  for (const name of ['Done!', 'Change and send', 'Done!']) await phone.tap(name);
  await phone.sees('Waiting for an answer');
  expect((await guardian.get('/requests')).requests).toMatchObject([
    { taskId: tasks[0].id, justification: null },
  ]);

  await phone.tap('Done');
  await phone.setOffline(true);
  for (const name of ['2 more', /^Varrer/, 'Done!']) await phone.tap(name);
  await phone.sees('Waiting to send');
  await guardian.delete(`/tasks/${tasks[4].id}`);
  await phone.setOffline(false);
  await phone.sees("This task isn't on your list any more.");
  await phone.tap('OK');
  await phone.sees("Today's tasks");
  await expect(phone.button(/^Varrer/)).toHaveCount(0);
});
